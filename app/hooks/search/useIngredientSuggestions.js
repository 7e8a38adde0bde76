import { useMemo } from 'react'
import { suggestIngredients } from '../../domain/search/suggestions'
import { useSearchIndex } from './useSearchIndex'

/** @returns {ReturnType<typeof suggestIngredients>} */
export function useIngredientSuggestions(text) {
  const searchIndex = useSearchIndex()
  return useMemo(() => suggestIngredients(searchIndex, text), [searchIndex, text])
}
