import { useCallback } from 'react'
import { useServices } from '../context/ServicesContext'
import { recipeCopiesCollection } from '../store/collections/recipeCopies'
import { useCollectionUpdate } from './useCollection'

/**
 * @returns {(recipe: import('../domain/catalog').Recipe) => Promise<boolean>} Call it before storing a recipe's id. It
 *   copies a community recipe to the device and resolves false when that fails.
 */
export function useSaveRecipeCopy() {
  const { images } = useServices()
  const updateRecipeCopies = useCollectionUpdate(recipeCopiesCollection)

  return useCallback(
    async recipe => {
      if (recipe.source === 'catalog') {
        return true
      }
      // Not awaited: refreshRecipeCopies repeats a failed download.
      Promise.allSettled([images.download(recipe.photoUri)])
      return updateRecipeCopies(copies => [...copies.filter(copy => copy.id !== recipe.id), recipe])
    },
    [images, updateRecipeCopies],
  )
}
