import { setImmediate } from 'node:timers/promises'
import { recipeCopiesCollection } from '../../app/store/collections/recipeCopies'
import { removeUnusedDownloads } from '../../app/store/removeUnusedDownloads'
import { bundledCatalog } from '../support/catalog'
import { buildBookmarks, buildCommunityRecipe, buildRecipe } from '../support/factories'
import { buildShoppingList } from '../support/planning'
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
  ['listed', { shoppingList: buildShoppingList(recipe) }],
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

test('keeps the images of a catalog update that is in progress', async () => {
  const services = createTestServices()
  const { adapters, apiMock, catalogStore, images } = services
  const newRecipe = buildRecipe()
  const catalogVersion = bundledCatalog.catalogVersion + 1
  apiMock.onGet('/catalog/version').reply(200, { catalogVersion })
  apiMock.onGet('/catalog').reply(200, { ...bundledCatalog, catalogVersion, recipes: [newRecipe] })
  let cleanup
  adapters.imageFiles.downloadFile.mockImplementationOnce(async (url, fileName) => {
    adapters.imageFiles.files.set(fileName, url)
    cleanup = removeUnusedDownloads(services)
    await setImmediate()
  })

  await catalogStore.update()
  await cleanup

  expect(images.getSource(newRecipe.photoUri).uri).toMatch(/^file:/)
})
