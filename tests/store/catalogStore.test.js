import { bookmarksCollection } from '../../app/store/collections/bookmarks'
import { bundledCatalog } from '../support/catalog'
import { buildBookmarks, buildRecipe } from '../support/factories'
import { createTestServices } from '../support/services'

const localCatalog = { ...bundledCatalog, catalogVersion: 5 }
const newerCatalog = { ...bundledCatalog, catalogVersion: 6, recipes: [buildRecipe()] }

function createServicesWithServerCatalog(serverCatalog, options) {
  const services = createTestServices({ catalog: localCatalog, ...options })
  services.apiMock.onGet('/catalog/version').reply(200, { catalogVersion: serverCatalog.catalogVersion })
  services.apiMock.onGet('/catalog').reply(200, serverCatalog)
  return services
}

async function readVersionAfterRestart(adapters, catalog = localCatalog) {
  return (await createTestServices({ adapters, catalog }).catalogStore.read()).catalogVersion
}

test('shows a higher server version at once', async () => {
  const { catalogStore } = createServicesWithServerCatalog(newerCatalog)

  await catalogStore.update()

  expect((await catalogStore.read()).recipes).toEqual([buildRecipe()])
})

test('keeps a downloaded catalog across a restart', async () => {
  const { adapters, catalogStore } = createServicesWithServerCatalog(newerCatalog)

  await catalogStore.update()

  expect(await readVersionAfterRestart(adapters)).toBe(6)
})

test.each([4, 5])('does not download server version %d over local version 5', async catalogVersion => {
  const { apiMock, catalogStore } = createServicesWithServerCatalog({ ...newerCatalog, catalogVersion })

  await catalogStore.update()

  expect(apiMock.history.get.map(request => request.url)).toEqual(['/catalog/version'])
})

test('gives the version check 10 seconds', async () => {
  const { apiMock, catalogStore } = createServicesWithServerCatalog(localCatalog)

  await catalogStore.update()

  expect(apiMock.history.get[0].timeout).toBe(10_000)
})

test('shares one download between concurrent updates', async () => {
  const { apiMock, catalogStore } = createServicesWithServerCatalog(newerCatalog)

  await Promise.all([catalogStore.update(), catalogStore.update()])

  expect(apiMock.history.get.map(request => request.url)).toEqual(['/catalog/version', '/catalog'])
})

test('downloads only the images that are not bundled', async () => {
  const { adapters, catalogStore } = createServicesWithServerCatalog(newerCatalog)

  await catalogStore.update()

  expect([...adapters.imageFiles.files.values()]).toEqual(['https://braise.test/catalog/images/seared-steak.webp?v=1'])
})

test('keeps the local catalog when an image fails to download', async () => {
  const { adapters, catalogStore } = createServicesWithServerCatalog(newerCatalog)
  adapters.imageFiles.downloadFile.mockRejectedValue(new Error('connection lost'))

  await expect(catalogStore.update()).rejects.toThrow('connection lost')

  expect(await readVersionAfterRestart(adapters)).toBe(5)
})

test.each([
  ['truncated', JSON.stringify(newerCatalog).slice(0, 5000)],
  ['invalid', { ...newerCatalog, recipes: [{ id: 'no-other-fields' }] }],
])('keeps the local catalog when the download is %s', async (_, responseBody) => {
  const { adapters, apiMock, catalogStore } = createServicesWithServerCatalog(newerCatalog)
  apiMock.onGet('/catalog').reply(200, responseBody)

  await expect(catalogStore.update()).rejects.toThrow('invalid_type')

  expect(await readVersionAfterRestart(adapters)).toBe(5)
})

test('keeps the previous download when writing the next one fails', async () => {
  const { adapters, catalogStore } = createServicesWithServerCatalog(newerCatalog)
  await catalogStore.update()
  const nextLaunch = createServicesWithServerCatalog({ ...newerCatalog, catalogVersion: 7 }, { adapters })
  adapters.storage.setItem.mockRejectedValueOnce(new Error('disk full'))

  await expect(nextLaunch.catalogStore.update()).rejects.toThrow('disk full')

  expect(await readVersionAfterRestart(adapters)).toBe(6)
})

test('removes the chunks of the previous download', async () => {
  const { adapters, catalogStore } = createServicesWithServerCatalog(newerCatalog)
  await catalogStore.update()

  await createServicesWithServerCatalog({ ...newerCatalog, catalogVersion: 7 }, { adapters }).catalogStore.update()

  expect(adapters.storage.rows.has('catalog:6:0')).toBe(false)
})

test('reads back a catalog that is larger than one storage row', async () => {
  const recipes = [buildRecipe({ description: '🥩'.repeat(600_000) })]
  const { adapters, catalogStore } = createServicesWithServerCatalog({ ...newerCatalog, recipes })

  await catalogStore.update()

  expect(await readVersionAfterRestart(adapters)).toBe(6)
})

test('prefers a bundled catalog that is newer than the downloaded one', async () => {
  const { adapters, catalogStore } = createServicesWithServerCatalog(newerCatalog)

  await catalogStore.update()

  expect(await readVersionAfterRestart(adapters, { ...bundledCatalog, catalogVersion: 8 })).toBe(8)
})

test('falls back to the bundled catalog, with personal lists intact, when the stored one is corrupt', async () => {
  const bookmarks = buildBookmarks(['beef-pho'])
  const { adapters, catalogStore } = createServicesWithServerCatalog(newerCatalog, { stored: { bookmarks } })
  await catalogStore.update()

  adapters.storage.rows.set('catalog:6:0', 'corrupt')

  expect(await readVersionAfterRestart(adapters)).toBe(5)
  expect(await createTestServices({ adapters }).collections.read(bookmarksCollection)).toEqual(bookmarks)
})
