import { groupByKeys } from '../groupByKeys'
import { memoizeByCatalog } from '../memoizeByCatalog'

const getIngredientGraph = memoizeByCatalog(({ ingredients }) => ({
  dependentsById: groupByKeys(ingredients, ({ parentId, componentIds }) => [parentId, ...componentIds].filter(Boolean)),
  ingredientsByAllergen: groupByKeys(ingredients, ingredient => ingredient.allergens),
}))

/**
 * @param {import('./applyExclusions').Exclusion} exclusion
 * @param {import('../catalog').Catalog} catalog
 * @returns {Set<string>} The excluded ingredient, or the carriers of the excluded allergen, with their descendants and
 *   whatever contains one, transitively. Empty for any other tag.
 */
export function getCoveredIngredientIds({ kind, value }, catalog) {
  const { dependentsById, ingredientsByAllergen } = getIngredientGraph(catalog)
  const rootIds = kind === 'ingredient' ? [value] : ingredientsByAllergen.get(value)?.map(({ id }) => id)
  const coveredIds = new Set(rootIds)

  // A Set iterator also visits the ids added during iteration, which makes this a breadth-first traversal.
  for (const coveredId of coveredIds) {
    dependentsById.get(coveredId)?.forEach(dependent => coveredIds.add(dependent.id))
  }
  return coveredIds
}
