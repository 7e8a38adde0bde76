import { StyleSheet } from 'react-native'
import { Header } from '../components/core/Header'
import { Screen } from '../components/core/Screen'
import { RecipeCard } from '../components/recipe/RecipeCard'
import { RefineButton } from '../components/search/RefineButton'
import { RefineSheet } from '../components/search/RefineSheet'
import { ResultList } from '../components/search/ResultList'
import { getCategoryTitle } from '../domain/recipeLabels'
import { useSearch } from '../hooks/search/useSearch'
import { useCatalog } from '../hooks/useCatalog'
import * as spacing from '../style/spacing'

const COLUMN_COUNT = 2

function getTitle({ criteria, isInCategory, activeFilters }, tag) {
  if (criteria.query !== '') {
    return `“${criteria.query}”`
  }
  if (isInCategory) {
    return getCategoryTitle(tag)
  }
  return activeFilters.length > 0 ? 'Recipes' : 'All recipes'
}

function renderCard({ item: recipe, index }) {
  return (
    <RecipeCard
      recipe={recipe}
      style={[styles.card, index % COLUMN_COUNT === 0 ? styles.leftCard : styles.rightCard]}
    />
  )
}

/** Route params: `{ tagId }` for a category, `{ query }` for a search, or neither for all recipes. */
export function RecipeListScreen({ route }) {
  const tag = useCatalog().tagsById.get(route.params.tagId)
  const search = useSearch({ initialQuery: route.params.query, category: tag && { facet: tag.group, value: tag.id } })

  return (
    <Screen>
      <Header title={getTitle(search, tag)} actions={<RefineButton search={search} style={styles.refineButton} />} />
      <ResultList search={search} numColumns={COLUMN_COUNT} ItemSeparatorComponent={null} renderItem={renderCard} />
      {search.refineTab && <RefineSheet search={search} />}
    </Screen>
  )
}

const styles = StyleSheet.create({
  refineButton: { marginRight: -spacing.sm },
  card: { paddingBottom: spacing.gutter },
  leftCard: { marginRight: spacing.md / 2 },
  rightCard: { marginLeft: spacing.md / 2 },
})
