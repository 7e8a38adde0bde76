import { getPhotoUris } from '../domain/catalog'
import { bookmarksCollection } from './collections/bookmarks'
import { cookingProgressCollection } from './collections/cookingProgress'
import { menuPlanCollection } from './collections/menuPlan'
import { recipeCopiesCollection } from './collections/recipeCopies'
import { shoppingListCollection } from './collections/shoppingList'
import { timersCollection } from './collections/timers'

const COLLECTIONS_WITH_RECIPE_IDS = [
  bookmarksCollection,
  cookingProgressCollection,
  menuPlanCollection,
  timersCollection,
]

async function readUsedRecipeIds(collections) {
  const lists = await Promise.all(COLLECTIONS_WITH_RECIPE_IDS.map(collections.read))
  const shoppingLines = await collections.read(shoppingListCollection)
  const recipeQuantities = shoppingLines.flatMap(line => line.recipeQuantities)
  return new Set([...lists.flat(), ...recipeQuantities].map(item => item.recipeId))
}

/** Removes unreferenced recipe copies and images. Runs at launch and on erasure, when no Undo can need them. */
export async function removeUnusedDownloads({ collections, catalogStore, images }) {
  // The images of an update are unreferenced until its catalog is installed.
  await catalogStore.waitForUpdate()
  const usedRecipeIds = await readUsedRecipeIds(collections)
  const isUsed = recipe => usedRecipeIds.has(recipe.id)

  const usedCopies = await collections.update(recipeCopiesCollection, copies =>
    copies.every(isUsed) ? copies : copies.filter(isUsed),
  )
  images.removeAllExcept([...getPhotoUris(await catalogStore.read()), ...usedCopies.map(recipe => recipe.photoUri)])
}
