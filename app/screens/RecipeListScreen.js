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

function getTitle({ criteria, isInCategory, filterChips }, tag) {
  if (criteria.query !== '') {
    return `“${criteria.query}”`
  }
  if (isInCategory) {
    return getCategoryTitle(tag)
  }
  return filterChips.length > 0 ? 'Recipes' : 'All recipes'
}

/** Route params: `{ tagId }` for a category, `{ query }` for a search, or neither for all recipes. */
export function RecipeListScreen({ route }) {
  const tag = useCatalog().tagsById.get(route.params.tagId)
  const search = useSearch({ initialQuery: route.params.query, category: tag && { facet: tag.group, value: tag.id } })

  function renderCard({ item: recipe, index }) {
    const style = index % COLUMN_COUNT === 0 ? styles.leftCard : styles.rightCard
    return <RecipeCard recipe={recipe} filters={search.result.filters} style={style} />
  }

  return (
    <Screen>
      <Header title={getTitle(search, tag)} actions={<RefineButton search={search} />} hasBareIcon />
      <ResultList search={search} numColumns={COLUMN_COUNT} ItemSeparatorComponent={null} renderItem={renderCard} />
      {search.refineTab && <RefineSheet search={search} />}
    </Screen>
  )
}

const styles = StyleSheet.create({
  leftCard: { marginRight: spacing.md / 2, paddingBottom: spacing.gutter },
  rightCard: { marginLeft: spacing.md / 2, paddingBottom: spacing.gutter },
})
