import { getStorageKey, serializeCollection } from '../../app/store/collectionFormat'
import { ALL_COLLECTIONS } from '../../app/store/collections'

/**
 * @param {Record<string, any>} valuesByCollectionName
 * @returns {[key: string, text: string][]}
 */
export function buildStorageRows(valuesByCollectionName) {
  return Object.entries(valuesByCollectionName).map(([name, value]) => {
    const collection = ALL_COLLECTIONS.find(candidate => candidate.name === name)
    return [getStorageKey(collection), serializeCollection(collection, value)]
  })
}
