import { StyleSheet } from 'react-native'
import { Header } from '../components/core/Header'
import { Screen } from '../components/core/Screen'
import { ScrollContent } from '../components/core/ScrollContent'
import { Section } from '../components/core/Section'
import { Tile, TileGrid } from '../components/core/Tile'
import { CatalogPhoto } from '../components/recipe/CatalogPhoto'
import { findRecipesWithAppliance, groupAppliancesByType } from '../domain/appliances'
import { formatCount } from '../domain/text'
import { useCatalog } from '../hooks/useCatalog'

export function AppliancesScreen({ navigation }) {
  const catalog = useCatalog()

  return (
    <Screen>
      <Header title='Appliances' />
      <ScrollContent>
        {groupAppliancesByType(catalog.appliances).map(({ title, appliances }) => (
          <Section key={title} title={title}>
            <TileGrid>
              {appliances.map(appliance => (
                <Tile
                  key={appliance.id}
                  title={appliance.name}
                  subtitle={formatCount(findRecipesWithAppliance(appliance.id, catalog.recipes).length, 'recipe')}
                  onPress={() => navigation.navigate('ApplianceDetail', { applianceId: appliance.id })}
                >
                  <CatalogPhoto item={appliance} style={styles.photo} />
                </Tile>
              ))}
            </TileGrid>
          </Section>
        ))}
      </ScrollContent>
    </Screen>
  )
}

const styles = StyleSheet.create({
  photo: { aspectRatio: 4 / 3 },
})
