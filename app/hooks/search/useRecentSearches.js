import { useCallback } from 'react'
import { useToast } from '../../context/ToastContext'
import { addRecentSearch } from '../../domain/search/addRecentSearch'
import { recentSearchesCollection } from '../../store/collections/recentSearches'
import { useCollection } from '../useCollection'

export function useRecentSearches() {
  const [recentSearches, updateRecentSearches] = useCollection(recentSearchesCollection)
  const showToast = useToast()

  const saveRecentSearch = useCallback(
    search => updateRecentSearches(stored => addRecentSearch(stored, search)),
    [updateRecentSearches],
  )

  async function clearRecentSearches() {
    if (await updateRecentSearches(() => [])) {
      showToast('Recent searches cleared', { label: 'Undo', onPress: () => updateRecentSearches(() => recentSearches) })
    }
  }

  return { recentSearches, saveRecentSearch, clearRecentSearches }
}
