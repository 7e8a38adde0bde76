import { getByteLength } from './getByteLength'

// Android cannot read a row over about 2 MB, and a collection that outgrew that would be lost whole.
const MAX_COLLECTION_BYTES = 1_000_000

/**
 * One AsyncStorage key, holding `{ version, data }` as JSON.
 *
 * @template Value
 * @typedef {object} Collection
 * @property {string} name
 * @property {number} version
 * @property {import('zod').ZodType<Value>} schema
 * @property {Value} defaultValue The value while the key is missing.
 * @property {((data: any) => any)[]} [migrations] The first upgrades data from version 1 to 2, and so on.
 */

/** The stored text comes from a later release. It is intact, so it must be neither reset nor overwritten. */
export class NewerFormatError extends Error {}

class CollectionSizeError extends Error {
  userMessage = 'There’s no room for more. Remove something you saved and try again.'
}

export function getStorageKey(collection) {
  return `collection:${collection.name}`
}

export function serializeCollection(collection, value) {
  const text = JSON.stringify({ version: collection.version, data: collection.schema.parse(value) })
  if (getByteLength(text) > MAX_COLLECTION_BYTES) {
    throw new CollectionSizeError(`collection "${collection.name}": value is over ${MAX_COLLECTION_BYTES} bytes`)
  }
  return text
}

export function parseCollection({ name, version, schema, migrations = [] }, text) {
  const stored = JSON.parse(text)
  if (stored.version > version) {
    throw new NewerFormatError(`collection "${name}": stored version ${stored.version} is above ${version}`)
  }
  const pendingMigrations = migrations.slice(stored.version - 1)
  return schema.parse(pendingMigrations.reduce((data, migrate) => migrate(data), stored.data))
}
