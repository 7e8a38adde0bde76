import { useMemo } from 'react'
import { searchRecipes } from '../../domain/search/searchRecipes'
import { useExclusions } from '../exclusions/useExclusions'
import { useSearchIndex } from './useSearchIndex'

/**
 * Searches the catalog with the saved exclusions applied.
 *
 * @param {Omit<import('../../domain/search/searchRecipes').SearchCriteria, 'exclusions'>} criteria
 */
export function useRecipeSearch({ query, searchMode, filters, sortOrder }) {
  const searchIndex = useSearchIndex()
  const { exclusions } = useExclusions()

  return useMemo(
    () => searchRecipes(searchIndex, { query, searchMode, filters, sortOrder, exclusions }),
    [searchIndex, query, searchMode, filters, sortOrder, exclusions],
  )
}
