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

function listConditions(filters) {
  return Object.entries(filters)
    .filter(([, values]) => values.length > 0)
    .map(([facet, values]) => ({ facet, isMatch: createFacetPredicate(facet, values) }))
}

function createCounter(getValues) {
  const countByValue = {}
  const addValue = value => {
    countByValue[value] = (countByValue[value] ?? 0) + 1
  }
  return { countByValue, addRecipe: recipe => getValues(recipe).forEach(addValue) }
}

function createCountersByFacet(filters) {
  const maxTimeOptions = listMaxTimeOptions(filters)
  const getMaxTimes = recipe => maxTimeOptions.filter(minutes => LIMIT_PREDICATES.maxTime(recipe, minutes))
  const valueGetters = Object.entries({ ...VALUE_GETTERS, maxTime: getMaxTimes })
  return new Map(valueGetters.map(([facet, getValues]) => [facet, createCounter(getValues)]))
}

/**
 * @param {Recipe[]} recipes
 * @param {import('./filters').Filters} filters Of any facet but 'without'.
 */
export function countMatchingRecipes(recipes, filters) {
  return listConditions(filters).reduce((remaining, { isMatch }) => remaining.filter(isMatch), recipes).length
}

/**
 * @param {Recipe[]} recipes
 * @param {import('./filters').Filters} filters Of any facet but 'without'.
 * @returns {{ recipes: Recipe[], facetCounts: FacetCounts }} A value's count is its result size with the other facets'
 *   filters applied; for a diet, with the selected diets too.
 */
export function applyFilters(recipes, filters) {
  const conditions = listConditions(filters)
  const countersByFacet = createCountersByFacet(filters)
  const matchingRecipes = []

  recipes.forEach(recipe => {
    const failedConditions = conditions.filter(({ isMatch }) => !isMatch(recipe))
    if (failedConditions.length === 0) {
      matchingRecipes.push(recipe)
      countersByFacet.forEach(counter => counter.addRecipe(recipe))
    } else if (failedConditions.length === 1 && failedConditions[0].facet !== 'diet') {
      // Only this facet keeps the recipe out, so choosing one of the recipe's own values for it would return it.
      countersByFacet.get(failedConditions[0].facet)?.addRecipe(recipe)
    }
  })

  const facetCountEntries = [...countersByFacet].map(([facet, { countByValue }]) => [facet, countByValue])
  return { recipes: matchingRecipes, facetCounts: Object.fromEntries(facetCountEntries) }
}
