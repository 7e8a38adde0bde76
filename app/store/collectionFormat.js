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

export function getStorageKey(collection) {
  return `collection:${collection.name}`
}

export function serializeCollection(collection, value) {
  return JSON.stringify({ version: collection.version, data: collection.schema.parse(value) })
}

export function parseCollection({ name, version, schema, migrations = [] }, text) {
  const stored = JSON.parse(text)
  if (stored.version > version) {
    throw new NewerFormatError(`collection "${name}": stored version ${stored.version} is above ${version}`)
  }
  const pendingMigrations = migrations.slice(stored.version - 1)
  return schema.parse(pendingMigrations.reduce((data, migrate) => migrate(data), stored.data))
}
