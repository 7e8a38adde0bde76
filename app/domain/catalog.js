/**
 * @typedef {import('../generated/apiTypes').components['schemas']} ApiSchemas
 * @typedef {ApiSchemas['Catalog']} Catalog
 * @typedef {ApiSchemas['Recipe']} Recipe
 * @typedef {ApiSchemas['RecipeIngredient']} RecipeIngredient
 * @typedef {ApiSchemas['Ingredient']} Ingredient
 * @typedef {ApiSchemas['Unit']} Unit
 * @typedef {Catalog & {
 *   recipesById: Map<string, Recipe>,
 *   ingredientsById: Map<string, Ingredient>,
 *   appliancesById: Map<string, ApiSchemas['Appliance']>,
 *   articlesById: Map<string, ApiSchemas['Article']>,
 *   tagsById: Map<string, ApiSchemas['Tag']>,
 *   unitsById: Map<string, Unit>,
 * }} IndexedCatalog
 */

/**
 * @template {{ id: string }} Item
 * @param {Item[]} items
 * @returns {Map<string, Item>}
 */
export function indexById(items) {
  return new Map(items.map(item => [item.id, item]))
}

/**
 * @param {Catalog} catalog
 * @returns {IndexedCatalog}
 */
export function indexCatalog(catalog) {
  return {
    ...catalog,
    recipesById: indexById(catalog.recipes),
    ingredientsById: indexById(catalog.ingredients),
    appliancesById: indexById(catalog.appliances),
    articlesById: indexById(catalog.articles),
    tagsById: indexById(catalog.tags),
    unitsById: indexById(catalog.units),
  }
}

/**
 * @param {string} ingredientId
 * @param {Map<string, Ingredient>} ingredientsById
 * @returns {string[]} ingredientId, then the id of its parent, of that parent's parent, and so on.
 */
export function getLineageIds(ingredientId, ingredientsById) {
  const parentId = ingredientsById.get(ingredientId)?.parentId
  return parentId ? [ingredientId, ...getLineageIds(parentId, ingredientsById)] : [ingredientId]
}

export function getTagsInGroup(tags, group) {
  return tags.filter(tag => tag.group === group)
}

/** @returns {Set<string>} The photoUri of every image that catalog shows. */
export function getPhotoUris({ recipes, appliances, articles, tags }) {
  return new Set([...recipes, ...appliances, ...articles, ...tags].flatMap(item => item.photoUri ?? []))
}
