import { CommunityCard, CommunitySkeleton } from '../components/community/CommunityCard'
import { ContributeButton } from '../components/community/ContributeButton'
import { ServerList } from '../components/community/ServerList'
import { Header } from '../components/core/Header'
import { Screen } from '../components/core/Screen'
import { HiddenRecipesNotice } from '../components/exclusions/HiddenRecipesNotice'
import { useCommunityRecipes } from '../hooks/community/useCommunityRecipes'
import * as artwork from '../style/artwork'

const NO_RECIPES = {
  photos: [artwork.satay, artwork.empanadas, artwork.curry],
  title: 'Be the first to contribute',
  message: 'Recipes from home cooks appear here once they’re approved.',
}
const ALL_HIDDEN = {
  icon: 'eye-off-outline',
  title: 'Nothing to show',
  message: 'Every recipe here is hidden by your exclusions or comes from a cook you blocked.',
}

export function CommunityScreen({ navigation }) {
  const { query, recipes, hiddenCount } = useCommunityRecipes()
  const action = { label: 'Contribute a recipe', onPress: () => navigation.navigate('Contribute') }

  return (
    <Screen>
      <Header title='Community' actions={<ContributeButton />} hasBareIcon />
      <HiddenRecipesNotice hiddenCount={hiddenCount} isBanner />
      <ServerList
        query={query}
        items={recipes}
        skeleton={<CommunitySkeleton />}
        offlineMessage='You’re offline. These are from your last visit.'
        emptyState={{ ...(query.data?.length > 0 ? ALL_HIDDEN : NO_RECIPES), action }}
        renderItem={({ item }) => <CommunityCard recipe={item} />}
      />
    </Screen>
  )
}
