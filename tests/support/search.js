import { createSearchIndex, searchRecipes } from '../../app/domain'
import { bundledCatalog } from './catalog'

export const searchIndex = createSearchIndex(bundledCatalog)

export function searchRecipeIds(criteria) {
  return searchRecipes(searchIndex, criteria).recipes.map(recipe => recipe.id)
}

/** An index of recipes with the bundled catalog's ingredients, tags and appliances. */
export function buildSearchIndex(recipes) {
  return createSearchIndex({ ...bundledCatalog, recipes })
}

export function excludeIngredient(ingredientId) {
  return { kind: 'ingredient', value: ingredientId }
}

export function excludeTag(tagId) {
  return { kind: 'tag', value: tagId }
}
