/**
 * @typedef {object} PantryItem
 * @property {string} ingredientId
 * @property {string} name Displayed even after the ingredient is removed from the catalog.
 * @property {string} addedAt An ISO 8601 timestamp.
 */

const COMMON_INGREDIENT_IDS = [
  'beef',
  'onion',
  'garlic',
  'oil',
  'rice',
  'egg',
  'potato',
  'tomato',
  'soy-sauce',
  'butter',
  'flour',
  'sugar',
]

function hasPantryItem(items, ingredientId) {
  return items.some(item => item.ingredientId === ingredientId)
}

/** Adds the newItems that are absent. Items are sorted by addedAt, so a restored item returns to its index. */
export function addPantryItems(items, newItems) {
  const absentItems = newItems.filter(item => !hasPantryItem(items, item.ingredientId))
  return [...items, ...absentItems].sort((first, second) => Date.parse(first.addedAt) - Date.parse(second.addedAt))
}

export function removePantryItems(items, removedItems) {
  return items.filter(item => !hasPantryItem(removedItems, item.ingredientId))
}

/** @returns {import('../catalog').Ingredient[]} Common ingredients that are not in items. */
export function getQuickSuggestions(items, ingredientsById) {
  return COMMON_INGREDIENT_IDS.filter(id => !hasPantryItem(items, id)).flatMap(id => ingredientsById.get(id) ?? [])
}
