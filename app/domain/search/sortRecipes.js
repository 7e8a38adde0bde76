/** @typedef {keyof typeof SORT_KEY_GETTERS} SortOrder */

// Recipes sort by ascending key.
const SORT_KEY_GETTERS = {
  bestMatch: getRelevanceKey,
  quickest: recipe => recipe.timeMin,
  fewestKcal: recipe => recipe.nutritionPerServing.kcal,
  mostProtein: recipe => -recipe.nutritionPerServing.proteinG,
}

/** Without a term every recipe matches equally well, so the name decides. */
function getRelevanceKey(recipe, termMatches) {
  if (termMatches.length === 0) {
    return recipe.name.toLowerCase()
  }
  return termMatches.reduce((key, matches) => key - matches.get(recipe).score, 0)
}

function compareKeys(firstKey, secondKey) {
  return Number(firstKey > secondKey) - Number(firstKey < secondKey)
}

/**
 * @param {import('../catalog').Recipe[]} recipes
 * @param {SortOrder} sortOrder
 * @param {import('./matchTerm').TermMatches[]} termMatches One entry per term of the query.
 * @returns {import('../catalog').Recipe[]} A sorted copy. Ties keep their order.
 */
export function sortRecipes(recipes, sortOrder, termMatches) {
  const getSortKey = SORT_KEY_GETTERS[sortOrder]
  return recipes
    .map(recipe => ({ recipe, sortKey: getSortKey(recipe, termMatches) }))
    .sort((first, second) => compareKeys(first.sortKey, second.sortKey))
    .map(({ recipe }) => recipe)
}
