import { recipeCopiesCollection } from '../../app/store/collections/recipeCopies'
import { removeUnusedDownloads } from '../../app/store/removeUnusedDownloads'
import { buildBookmarks, buildCommunityRecipe } from '../support/factories'
import { createTestServices } from '../support/services'

const recipe = buildCommunityRecipe()
const bookmarks = buildBookmarks([recipe.id])
const planEntry = { id: '1', date: '2027-01-11', slot: 'dinner', recipeId: recipe.id, recipeName: 'Steak', servings: 2 }

async function createServicesWithCopy(stored) {
  const services = createTestServices({ stored: { recipeCopies: [recipe], ...stored } })
  await services.images.download(recipe.photoUri)
  return services
}

test.each([
  ['bookmarked', { bookmarks }],
  ['planned', { menuPlan: [planEntry] }],
])('keeps the copy and photo of a %s recipe', async (_, stored) => {
  const services = await createServicesWithCopy(stored)

  await removeUnusedDownloads(services)

  expect(await services.collections.read(recipeCopiesCollection)).toEqual([recipe])
  expect(services.images.getSource(recipe.photoUri).uri).toMatch(/^file:/)
})

test('removes the copy and photo of a recipe that no list refers to', async () => {
  const services = await createServicesWithCopy({})

  await removeUnusedDownloads(services)

  expect(await services.collections.read(recipeCopiesCollection)).toEqual([])
  expect(services.adapters.imageFiles.listFileNames()).toEqual([])
})

test('removes nothing when a list cannot be read', async () => {
  const services = await createServicesWithCopy({ bookmarks })
  services.adapters.storage.getItem.mockRejectedValueOnce(new Error('database locked'))

  await expect(removeUnusedDownloads(services)).rejects.toThrow('database locked')

  expect(await services.collections.read(recipeCopiesCollection)).toEqual([recipe])
})
