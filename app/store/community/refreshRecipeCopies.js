import { indexById } from '../../domain/catalog'
import { recipeCopiesCollection } from '../collections/recipeCopies'

/** Replaces the saved copies of fetchedRecipes, and downloads their photos if they are not on the device. */
export async function refreshRecipeCopies({ collections, images }, fetchedRecipes) {
  const recipesById = indexById(fetchedRecipes)
  const isFetched = copy => recipesById.has(copy.id)

  const copies = await collections.update(recipeCopiesCollection, stored =>
    stored.some(isFetched) ? stored.map(copy => recipesById.get(copy.id) ?? copy) : stored,
  )
  await Promise.all(copies.filter(isFetched).map(copy => images.download(copy.photoUri)))
}
