import { useCallback } from 'react'
import { recipeCopiesCollection } from '../store/collections/recipeCopies'
import { useCatalog } from './useCatalog'
import { useCollection } from './useCollection'

/**
 * @returns {(recipeId: string) => import('../domain/catalog').Recipe | undefined} Finds a catalog recipe or the copy of
 *   a community recipe. The result is undefined for a recipe that a catalog update removed.
 */
export function useRecipeLookup() {
  const { recipesById } = useCatalog()
  const [recipeCopies] = useCollection(recipeCopiesCollection)

  return useCallback(
    recipeId => recipesById.get(recipeId) ?? recipeCopies.find(recipe => recipe.id === recipeId),
    [recipesById, recipeCopies],
  )
}
