import { getLineageIds } from '../catalog'
import { getRecipeLines } from '../shopping/lines'

/**
 * @typedef {object} PantryMatch
 * @property {import('../catalog').Recipe} recipe
 * @property {number} score Matched ingredients divided by all ingredients, without staples; above 0, at most 1.
 * @property {string[]} missingIngredientIds In the order of the recipe.
 */

/** A pantry item covers its ingredient and the descendants of that ingredient. */
function getCoveredIds(pantryItems, { ingredients, ingredientsById }) {
  const pantryIds = new Set(pantryItems.map(item => item.ingredientId))
  const isCovered = id => getLineageIds(id, ingredientsById).some(lineageId => pantryIds.has(lineageId))
  return new Set(ingredients.map(ingredient => ingredient.id).filter(isCovered))
}

function matchRecipe(recipe, coveredIds, ingredientsById) {
  const distinctIds = new Set(recipe.ingredients.map(row => row.ingredientId))
  const countedIds = [...distinctIds].filter(id => !ingredientsById.get(id).isStaple)
  const missingIngredientIds = countedIds.filter(id => !coveredIds.has(id))
  const matchedCount = countedIds.length - missingIngredientIds.length
  return { recipe, score: matchedCount === 0 ? 0 : matchedCount / countedIds.length, missingIngredientIds }
}

function compareMatches(first, second) {
  return second.score - first.score || first.missingIngredientIds.length - second.missingIngredientIds.length
}

/**
 * @param {import('../catalog').Recipe[]} recipes Recipes of catalog.
 * @param {import('./items').PantryItem[]} pantryItems
 * @param {import('../catalog').IndexedCatalog} catalog
 * @returns {PantryMatch[]} By descending score, then by ascending count of missing ingredients.
 */
export function rankRecipes(recipes, pantryItems, catalog) {
  const coveredIds = getCoveredIds(pantryItems, catalog)
  return recipes
    .map(recipe => matchRecipe(recipe, coveredIds, catalog.ingredientsById))
    .filter(match => match.score > 0)
    .sort(compareMatches)
}

/**
 * @param {PantryMatch} match
 * @param {import('../shopping/lines').ShoppingLine[]} shoppingLines
 * @returns {import('../catalog').RecipeIngredient[]} The missing rows that shoppingLines lacks for this recipe.
 */
export function getUnlistedRows({ recipe, missingIngredientIds }, shoppingLines) {
  const listedIds = getRecipeLines(shoppingLines, recipe.id).map(line => line.ingredientId)
  return recipe.ingredients.filter(
    ({ ingredientId }) => missingIngredientIds.includes(ingredientId) && !listedIds.includes(ingredientId),
  )
}
