/**
 * @typedef {import('../catalog').Recipe} Recipe
 * @typedef {Record<string, Record<string, number>>} FacetCounts Recipe count by facet and value; a zero is omitted.
 */

const MAX_TIME_OPTIONS_MIN = [30, 45, 60, 120]

const VALUE_GETTERS = {
  diet: recipe => recipe.dietTags,
  taste: recipe => recipe.tasteTags,
  course: recipe => recipe.courseTags,
  mealTime: recipe => recipe.mealTimes,
  method: recipe => recipe.methodTags,
  appliance: recipe => recipe.applianceIds,
  cuisine: recipe => [recipe.cuisine],
}

const LIMIT_PREDICATES = {
  maxTime: (recipe, minutes) => recipe.timeMin <= minutes,
  minTime: (recipe, minutes) => recipe.timeMin >= minutes,
  maxKcal: (recipe, kcal) => Math.round(recipe.nutritionPerServing.kcal) <= kcal,
  minKcal: (recipe, kcal) => Math.round(recipe.nutritionPerServing.kcal) >= kcal,
  maxFat: (recipe, grams) => recipe.nutritionPerServing.fatG <= grams,
}

const COUNTED_FACETS = [...Object.keys(VALUE_GETTERS), 'maxTime']

export function isLimitFacet(facet) {
  return facet in LIMIT_PREDICATES
}

/** @returns {number[]} The standard limits in minutes, with a typed one such as 25 in its sorted position. */
export function listMaxTimeOptions({ maxTime = [] }) {
  return [...new Set([...MAX_TIME_OPTIONS_MIN, ...maxTime])].sort((first, second) => first - second)
}

/** Diets combine with AND, and the values of any other facet with OR. */
function createFacetPredicate(facet, values) {
  if (isLimitFacet(facet)) {
    return recipe => LIMIT_PREDICATES[facet](recipe, values[0])
  }
  const getValues = VALUE_GETTERS[facet]
  if (!getValues) {
    throw new Error(`filters: unknown facet "${facet}"`)
  }
  if (facet === 'diet') {
    return recipe => values.every(value => getValues(recipe).includes(value))
  }
  const isSelected = value => values.includes(value)
  return recipe => getValues(recipe).some(isSelected)
}

/**
 * @param {import('./filters').Filter} filter Of any facet but 'without'.
 * @returns {(recipe: Recipe) => boolean}
 */
export function createFilterPredicate({ facet, value }) {
  return createFacetPredicate(facet, [value])
}

/** A near miss fails exactly one facet, so another value of that facet would return it. */
function partitionRecipes(recipes, filters) {
  let matchingRecipes = recipes
  const nearMissesByFacet = {}
  for (const [facet, values] of Object.entries(filters).filter(([, { length }]) => length > 0)) {
    const isMatch = createFacetPredicate(facet, values)
    for (const [failedFacet, nearMisses] of Object.entries(nearMissesByFacet)) {
      nearMissesByFacet[failedFacet] = nearMisses.filter(isMatch)
    }
    nearMissesByFacet[facet] = matchingRecipes.filter(recipe => !isMatch(recipe))
    matchingRecipes = matchingRecipes.filter(isMatch)
  }
  return { matchingRecipes, nearMissesByFacet }
}

function countValues(recipes, getValues) {
  const countByValue = {}
  const countValue = value => {
    countByValue[value] = (countByValue[value] ?? 0) + 1
  }
  recipes.forEach(recipe => getValues(recipe).forEach(countValue))
  return countByValue
}

/**
 * @param {Recipe[]} recipes
 * @param {import('./filters').Filters} filters Of any facet but 'without'.
 */
export function countMatchingRecipes(recipes, filters) {
  return partitionRecipes(recipes, filters).matchingRecipes.length
}

/**
 * @param {Recipe[]} recipes
 * @param {import('./filters').Filters} filters Of any facet but 'without'.
 * @returns {{ recipes: Recipe[], facetCounts: FacetCounts }} A value's count is its result size with the other facets'
 *   filters applied; for a diet, with the selected diets too.
 */
export function applyFilters(recipes, filters) {
  const { matchingRecipes, nearMissesByFacet } = partitionRecipes(recipes, filters)
  const maxTimeOptions = listMaxTimeOptions(filters)
  const getMaxTimes = recipe => maxTimeOptions.filter(minutes => LIMIT_PREDICATES.maxTime(recipe, minutes))

  const facetCountEntries = COUNTED_FACETS.map(facet => {
    const nearMisses = facet === 'diet' ? [] : (nearMissesByFacet[facet] ?? [])
    return [facet, countValues(matchingRecipes.concat(nearMisses), VALUE_GETTERS[facet] ?? getMaxTimes)]
  })
  return { recipes: matchingRecipes, facetCounts: Object.fromEntries(facetCountEntries) }
}
