import { getStorageKey, NewerFormatError, parseCollection, serializeCollection } from './collectionFormat'
import { createDeviceQuery } from './deviceQuery'

/**
 * Reads and writes collections. Every operation runs in one queue, and a change reaches React Query only after it is
 * in storage, so the screen never shows an edit that a restart would lose.
 *
 * @param {{ storage: import('../adapters/storage').Storage, queryClient: import('@tanstack/react-query').QueryClient }} dependencies
 */
export function createCollectionStore({ storage, queryClient }) {
  // The last text of each collection with its parsed value, so that unchanged text is not parsed again.
  const snapshots = new Map()
  const resetCollectionNames = []
  let queueTail = Promise.resolve()

  function enqueueOperation(operation) {
    const result = queueTail.then(operation)
    queueTail = Promise.allSettled([result])
    return result
  }

  async function resetUnparsableCollection(collection, text) {
    await storage.setItem(`${getStorageKey(collection)}:unparsable:${Date.now()}`, text)
    await storage.removeItem(getStorageKey(collection))
    resetCollectionNames.push(collection.name)
    return collection.defaultValue
  }

  async function readValue(collection) {
    const text = await storage.getItem(getStorageKey(collection))
    if (text === null) {
      return collection.defaultValue
    }
    try {
      if (snapshots.get(collection)?.text !== text) {
        snapshots.set(collection, { text, value: parseCollection(collection, text) })
      }
      return snapshots.get(collection).value
    } catch (error) {
      if (error instanceof NewerFormatError) {
        throw error
      }
      return resetUnparsableCollection(collection, text)
    }
  }

  function getQuery(collection) {
    return createDeviceQuery(collection.name, () => enqueueOperation(() => readValue(collection)))
  }

  function publishValue(collection, value) {
    queryClient.setQueryData(getQuery(collection).queryKey, value)
  }

  async function writeChange(collection, applyChange) {
    const currentValue = await readValue(collection)
    const value = applyChange(currentValue)
    if (value !== currentValue) {
      const text = serializeCollection(collection, value)
      await storage.setItem(getStorageKey(collection), text)
      snapshots.set(collection, { text, value })
    }
    publishValue(collection, value)
    return value
  }

  async function eraseCollections(collections) {
    const isErased = key => collections.some(collection => `${key}:`.startsWith(`${getStorageKey(collection)}:`))
    await storage.multiRemove((await storage.getAllKeys()).filter(isErased))
    collections.forEach(collection => publishValue(collection, collection.defaultValue))
  }

  return {
    getQuery,
    read: collection => queryClient.fetchQuery(getQuery(collection)),

    /** Resolves with the new value. Rejects, with storage unchanged, when the read or the write fails. */
    update: (collection, applyChange) => enqueueOperation(() => writeChange(collection, applyChange)),

    /** Removes the keys of collections, with any unparsable text that was set aside. */
    erase: collections => enqueueOperation(() => eraseCollections(collections)),

    /** @returns {string[]} The collections that were reset since launch because their text was unparsable. */
    getResetCollectionNames: () => resetCollectionNames,
  }
}
