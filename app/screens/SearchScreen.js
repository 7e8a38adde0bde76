import { Keyboard } from 'react-native'
import { Screen } from '../components/core/Screen'
import { RefineSheet } from '../components/search/RefineSheet'
import { SearchHeader } from '../components/search/SearchHeader'
import { SearchResults } from '../components/search/SearchResults'
import { StartingPoints } from '../components/search/StartingPoints'
import { useRecentSearches } from '../hooks/search/useRecentSearches'
import { useSearch } from '../hooks/search/useSearch'

export function SearchScreen() {
  const search = useSearch()
  const { saveRecentSearch } = useRecentSearches()
  const hasCriteria = search.criteria.query.trim() !== '' || search.filterChips.length > 0
  const Body = hasCriteria ? SearchResults : StartingPoints

  function handleSubmit(changes) {
    Keyboard.dismiss()
    search.submitSearch(changes)
    saveRecentSearch({ ...search.criteria, ...changes })
  }

  return (
    <Screen>
      <SearchHeader search={search} onSubmit={handleSubmit} />
      <Body search={search} onSubmit={handleSubmit} />
      {search.refineTab && <RefineSheet search={search} />}
    </Screen>
  )
}
