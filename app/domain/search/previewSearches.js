import { searchRecipes } from './searchRecipes'

/**
 * @param {import('./createSearchIndex').SearchIndex} searchIndex
 * @param {string[]} queries
 * @param {import('./searchRecipes').SearchCriteria} criteria Shared by all queries.
 * @returns {{ query: string, recipeCount: number, coverRecipe: import('../catalog').Recipe }[]} The queries that have
 *   results. No two share a coverRecipe unless one has no other result.
 */
export function previewSearches(searchIndex, queries, criteria) {
  const previews = []
  for (const query of queries) {
    const { recipes } = searchRecipes(searchIndex, { ...criteria, query })
    const unusedRecipe = recipes.find(recipe => previews.every(({ coverRecipe }) => coverRecipe !== recipe))
    previews.push({ query, recipeCount: recipes.length, coverRecipe: unusedRecipe ?? recipes[0] })
  }
  return previews.filter(({ recipeCount }) => recipeCount > 0)
}
