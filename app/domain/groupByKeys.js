/**
 * @template Item, Key
 * @param {Item[]} items
 * @param {(item: Item) => Key[]} getKeys
 * @returns {Map<Key, Item[]>} An inverted index that lists each item once under each of its keys.
 */
export function groupByKeys(items, getKeys) {
  const itemsByKey = new Map()
  for (const item of items) {
    for (const key of getKeys(item)) {
      const group = itemsByKey.get(key)
      if (!group) {
        itemsByKey.set(key, [item])
      } else if (group.at(-1) !== item) {
        group.push(item)
      }
    }
  }
  return itemsByKey
}
