import { getGenericName } from '../getGenericName'
import { capitalize } from '../text'
import { applyExclusions, createExclusionMatcher } from './applyExclusions'
import { getCoveredIngredientIds } from './getCoveredIngredientIds'

/**
 * @typedef {import('./applyExclusions').Exclusion} Exclusion
 * @typedef {import('../catalog').IndexedCatalog} IndexedCatalog
 */

/**
 * @param {Exclusion} exclusion
 * @param {IndexedCatalog} catalog
 * @returns {string} The name as written within a sentence. An id that a catalog update removed is spelled as words.
 */
export function getExclusionName({ kind, value }, catalog) {
  const item = kind === 'tag' ? catalog.tagsById.get(value) : catalog.ingredientsById.get(value)
  if (!item) {
    return value.replaceAll('-', ' ')
  }
  if (kind === 'ingredient') {
    return getGenericName(item)
  }
  return item.group === 'cuisine' ? item.name : item.name.toLowerCase()
}

export function getExclusionLabel(exclusion, catalog) {
  return capitalize(getExclusionName(exclusion, catalog))
}

/**
 * @param {Exclusion} exclusion
 * @param {IndexedCatalog} catalog
 * @returns {{ recipeCount: number, coveredNames: string[] }} How many catalog recipes the exclusion hides, and the other
 *   ingredients that it covers, those that a recipe uses first.
 */
export function describeCoverage(exclusion, catalog) {
  const ownName = getExclusionName(exclusion, catalog)
  const usedIds = new Set(catalog.recipes.flatMap(recipe => recipe.ingredients.map(row => row.ingredientId)))
  const coveredNames = [...getCoveredIngredientIds(exclusion, catalog)]
    .sort((firstId, secondId) => usedIds.has(secondId) - usedIds.has(firstId))
    .map(value => getExclusionName({ kind: 'ingredient', value }, catalog))
    .filter(name => name !== ownName)

  return { recipeCount: applyExclusions(catalog.recipes, [exclusion], catalog).hiddenCount, coveredNames }
}

/**
 * @param {import('../catalog').Recipe} recipe
 * @param {Exclusion[]} exclusions
 * @param {IndexedCatalog} catalog
 * @returns {{
 *   ingredientConflicts: { exclusionName: string, ingredientNames: string[] }[],
 *   tagNames: string[],
 *   unverifiedNames: string[],
 * }} Why lists hide the recipe. All three arrays are empty for a visible recipe.
 */
export function findConflicts(recipe, exclusions, catalog) {
  const { findExcludedTagIds, isRowUnverified } = createExclusionMatcher(exclusions, catalog)
  const getRowName = row => row.name ?? getExclusionName({ kind: 'ingredient', value: row.ingredientId }, catalog)
  const findRowNames = predicate => [...new Set(recipe.ingredients.filter(predicate).map(getRowName))]

  return {
    ingredientConflicts: exclusions
      .map(exclusion => ({
        exclusionName: getExclusionName(exclusion, catalog),
        ingredientNames: findRowNames(createExclusionMatcher([exclusion], catalog).isRowCovered),
      }))
      .filter(({ ingredientNames }) => ingredientNames.length > 0),
    tagNames: findExcludedTagIds(recipe).map(value => getExclusionName({ kind: 'tag', value }, catalog)),
    unverifiedNames: findRowNames(isRowUnverified),
  }
}
