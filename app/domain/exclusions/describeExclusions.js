import { getRecipesByIngredientId } from '../getRecipesByIngredientId'
import { getGenericName } from '../ingredientNames'
import { capitalize, formatList } from '../text'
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
 *   ingredients that it covers, the most used first.
 */
export function describeCoverage(exclusion, catalog) {
  const countUses = ingredientId => getRecipesByIngredientId(catalog).get(ingredientId)?.length ?? 0
  const coveredNames = [...getCoveredIngredientIds(exclusion, catalog)]
    .filter(ingredientId => ingredientId !== exclusion.value)
    .sort((firstId, secondId) => countUses(secondId) - countUses(firstId))
    .map(value => getExclusionName({ kind: 'ingredient', value }, catalog))

  return { recipeCount: applyExclusions(catalog.recipes, [exclusion], catalog).hiddenCount, coveredNames }
}

function formatSentence(opening, names, ending = '') {
  return names.length > 0 ? [`${opening} ${formatList(names)}${ending}.`] : []
}

/**
 * @param {import('../catalog').Recipe} recipe
 * @param {Exclusion[]} exclusions
 * @param {IndexedCatalog} catalog
 * @returns {string} Why lists hide the recipe, naming its ingredients. Empty for a visible recipe.
 */
export function getExclusionWarning(recipe, exclusions, catalog) {
  const { isRowCovered, isRowUnverified, findExcludedTagIds } = createExclusionMatcher(exclusions, catalog)
  const getName = exclusion => getExclusionName(exclusion, catalog)
  const getRowName = row => row.name ?? getName({ kind: 'ingredient', value: row.ingredientId })
  const findRowNames = predicate => [...new Set(recipe.ingredients.filter(predicate).map(getRowName))]
  const coversRow = exclusion => recipe.ingredients.some(createExclusionMatcher([exclusion], catalog).isRowCovered)

  const excludedNames = [
    ...exclusions.filter(coversRow).map(getName),
    ...findExcludedTagIds(recipe).map(value => `${getName({ kind: 'tag', value })} recipes`),
  ]
  const unverifiedNames = findRowNames(row => isRowUnverified(row) && !isRowCovered(row)).map(name => `“${name}”`)

  return [
    ...formatSentence('You excluded', excludedNames),
    ...formatSentence('This recipe has', findRowNames(isRowCovered)),
    ...formatSentence('We can’t check', unverifiedNames, ' for allergens'),
  ].join(' ')
}
