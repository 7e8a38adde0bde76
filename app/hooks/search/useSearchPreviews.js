import { useMemo } from 'react'
import { previewSearches } from '../../domain/search/previewSearches'
import { useExclusions } from '../exclusions/useExclusions'
import { useSearchIndex } from './useSearchIndex'

/** @returns {ReturnType<typeof previewSearches>} */
export function useSearchPreviews(queries, searchMode) {
  const searchIndex = useSearchIndex()
  const { exclusions } = useExclusions()

  return useMemo(
    () => previewSearches(searchIndex, queries, { searchMode, exclusions }),
    [searchIndex, queries, searchMode, exclusions],
  )
}
