import { useMemo } from 'react'
import { applyExclusions } from '../../domain/exclusions/applyExclusions'
import { useCatalog } from '../useCatalog'
import { useExclusions } from './useExclusions'

/**
 * @param {import('../../domain/catalog').Recipe[]} recipes Catalog or community recipes.
 * @returns {ReturnType<typeof applyExclusions>} Those that the saved exclusions allow, and how many they hide.
 */
export function useVisibleRecipes(recipes) {
  const { exclusions } = useExclusions()
  const catalog = useCatalog()
  return useMemo(() => applyExclusions(recipes, exclusions, catalog), [recipes, exclusions, catalog])
}
