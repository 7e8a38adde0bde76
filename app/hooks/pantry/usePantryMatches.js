import { useMemo } from 'react'
import { indexById } from '../../domain/catalog'
import { rankRecipes } from '../../domain/pantry/rankRecipes'
import { useVisibleRecipes } from '../exclusions/useVisibleRecipes'
import { useCatalog } from '../useCatalog'

/** @returns hiddenCount is the number of matching recipes that the exclusions hide. */
export function usePantryMatches(pantryItems) {
  const catalog = useCatalog()
  const { recipes: visibleRecipes } = useVisibleRecipes(catalog.recipes)

  return useMemo(() => {
    const visibleRecipesById = indexById(visibleRecipes)
    const allMatches = rankRecipes(catalog.recipes, pantryItems, catalog)
    const matches = allMatches.filter(({ recipe }) => visibleRecipesById.has(recipe.id))
    return { matches, hiddenCount: allMatches.length - matches.length }
  }, [catalog, pantryItems, visibleRecipes])
}
