import { getPhotoUris } from '../domain/catalog'
import { bookmarksCollection } from './collections/bookmarks'
import { cookingProgressCollection } from './collections/cookingProgress'
import { menuPlanCollection } from './collections/menuPlan'
import { recipeCopiesCollection } from './collections/recipeCopies'
import { timersCollection } from './collections/timers'

const COLLECTIONS_WITH_RECIPE_IDS = [
  bookmarksCollection,
  cookingProgressCollection,
  menuPlanCollection,
  timersCollection,
]

/** Removes the recipe copies and images that nothing refers to. Runs at launch, when no Undo can need them. */
export async function removeUnusedDownloads({ collections, catalogStore, images }) {
  const lists = await Promise.all(COLLECTIONS_WITH_RECIPE_IDS.map(collections.read))
  const usedRecipeIds = new Set(lists.flat().map(item => item.recipeId))
  const isUsed = recipe => usedRecipeIds.has(recipe.id)

  const usedCopies = await collections.update(recipeCopiesCollection, copies =>
    copies.every(isUsed) ? copies : copies.filter(isUsed),
  )
  images.removeAllExcept([...getPhotoUris(await catalogStore.read()), ...usedCopies.map(recipe => recipe.photoUri)])
}
