import { Header } from '../components/core/Header'
import { Screen } from '../components/core/Screen'
import { ScrollContent } from '../components/core/ScrollContent'
import { ApplianceGroup } from '../components/library/ApplianceGroup'
import { groupAppliancesByType } from '../domain/appliances'
import { useCatalog } from '../hooks/useCatalog'

export function AppliancesScreen() {
  const { appliances } = useCatalog()

  return (
    <Screen>
      <Header title='Appliances' />
      <ScrollContent>
        {groupAppliancesByType(appliances).map(group => (
          <ApplianceGroup key={group.title} {...group} />
        ))}
      </ScrollContent>
    </Screen>
  )
}
