import { useCallback } from 'react'
import { Keyboard } from 'react-native'
import { useRecentSearches } from '../../hooks/search/useRecentSearches'
import { useShowRecipe } from '../../hooks/useShowRecipe'
import { CompletionChips } from './CompletionChips'
import { ResultList } from './ResultList'
import { ResultRow } from './ResultRow'

/** @param {{ search: import('../../hooks/search/useSearch').Search }} props */
export function SearchResults({ search, onSubmit }) {
  const { criteria, result } = search
  const { saveRecentSearch } = useRecentSearches()
  const showRecipe = useShowRecipe()

  // A stable renderItem keeps the rows from rendering again on the keystrokes between two searches.
  const renderItem = useCallback(
    ({ item: recipe }) => {
      function handlePress() {
        Keyboard.dismiss()
        if (search.isTyping) {
          saveRecentSearch(criteria)
        }
        showRecipe(recipe)
      }
      return <ResultRow recipe={recipe} result={result} onPress={handlePress} />
    },
    [criteria, result, search.isTyping, saveRecentSearch, showRecipe],
  )
  const suggestions = search.isTyping && <CompletionChips result={result} onSelect={query => onSubmit({ query })} />

  return <ResultList search={search} suggestions={suggestions} renderItem={renderItem} />
}
