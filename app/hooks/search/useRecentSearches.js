import { useCallback } from 'react'
import { addRecentSearch, restoreRecentSearches } from '../../domain/search/addRecentSearch'
import { recentSearchesCollection } from '../../store/collections/recentSearches'
import { useCollection } from '../useCollection'
import { useUndoToast } from '../useUndoToast'

export function useRecentSearches() {
  const [recentSearches, updateRecentSearches] = useCollection(recentSearchesCollection)
  const showUndoToast = useUndoToast()

  const saveRecentSearch = useCallback(
    search => updateRecentSearches(stored => addRecentSearch(stored, search)),
    [updateRecentSearches],
  )

  async function clearRecentSearches() {
    if (await updateRecentSearches(() => [])) {
      showUndoToast('Recent searches cleared', () =>
        updateRecentSearches(stored => restoreRecentSearches(stored, recentSearches)),
      )
    }
  }

  return { recentSearches, saveRecentSearch, clearRecentSearches }
}
