import { readFileSync } from 'node:fs'
import { ALL_COLLECTIONS } from '../../app/store/collections'
import { createTestServices } from '../support/services'

function readFixture(name, version) {
  return readFileSync(require.resolve(`../fixtures/collections/${name}.v${version}.json`), 'utf8')
}

// The fixtures of one collection hold the same data, each in the format of its version.
const STORED_FORMATS = ALL_COLLECTIONS.flatMap(collection =>
  Array.from({ length: collection.version }, (_, index) => [collection.name, index + 1, collection]),
)

test.each(STORED_FORMATS)('%s stored as version %d opens whole', async (name, version, collection) => {
  const { adapters, collections } = createTestServices()
  adapters.storage.rows.set(`collection:${name}`, readFixture(name, version))

  const value = await collections.read(collection)

  expect(value).toEqual(JSON.parse(readFixture(name, collection.version)).data)
})

test('a downloaded catalog opens from its chunks', async () => {
  const { adapters, catalogStore } = createTestServices()
  Object.entries(require('../fixtures/storedCatalog.json')).forEach(row => adapters.storage.rows.set(...row))

  const catalog = await catalogStore.read()

  expect(catalog).toMatchObject({ catalogVersion: 9000, aisles: [{ id: 'meat', name: 'Meat' }] })
})
