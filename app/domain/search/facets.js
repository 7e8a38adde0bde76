/**
 * @typedef {import('../catalog').Recipe} Recipe
 * @typedef {Record<string, Record<string, number>>} FacetCounts Recipe count by facet and value; a zero is omitted.
 */

const MAX_TIME_OPTIONS_MIN = [20, 30, 45, 60, 120]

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
}

const COUNTED_FACETS = [...Object.keys(VALUE_GETTERS), 'maxTime']

export function isLimitFacet(facet) {
  return facet in LIMIT_PREDICATES
}

/** @returns {number[]} The standard limits in minutes, with a typed one such as 25 in its sorted position. */
export function listMaxTimeOptions({ maxTime = [] }) {
  return [...new Set([...MAX_TIME_OPTIONS_MIN, ...maxTime])].sort((first, second) => first - second)
}

/**
 * @param {Recipe} recipe
 * @param {import('./filters').Filter} filter Of any facet but 'without'.
 */
export function matchesFilter(recipe, { facet, value }) {
  return createFacetPredicate(facet, [value])(recipe)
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
 * @param {Recipe[]} recipes
 * @param {import('./filters').Filters} filters Of any facet but 'without'.
 */
export function filterRecipes(recipes, filters) {
  return Object.entries(filters)
    .filter(([, values]) => values.length > 0)
    .reduce((remaining, [facet, values]) => remaining.filter(createFacetPredicate(facet, values)), recipes)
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
 * A value's count is its result size with the other facets' filters applied; for a diet, with the selected diets too.
 *
 * @param {Recipe[]} recipes
 * @param {import('./filters').Filters} filters Of any facet but 'without'.
 * @returns {FacetCounts}
 */
export function countFacetValues(recipes, filters) {
  const maxTimeOptions = listMaxTimeOptions(filters)
  const getMaxTimes = recipe => maxTimeOptions.filter(minutes => LIMIT_PREDICATES.maxTime(recipe, minutes))

  return Object.fromEntries(
    COUNTED_FACETS.map(facet => {
      const otherFilters = facet === 'diet' ? filters : { ...filters, [facet]: [] }
      return [facet, countValues(filterRecipes(recipes, otherFilters), VALUE_GETTERS[facet] ?? getMaxTimes)]
    }),
  )
}
