import { groupByKeys } from './groupByKeys'
import { memoizeByCatalog } from './memoizeByCatalog'

/** Returns a Map from an ingredient id to the catalog recipes that have a row for exactly that ingredient. */
export const getRecipesByIngredientId = memoizeByCatalog(({ recipes }) =>
  groupByKeys(recipes, recipe => recipe.ingredients.map(row => row.ingredientId)),
)
