import { getGenericName } from '../ingredientNames'
import { formatList } from '../text'
import { getCorrectedWord, joinTokens } from './query/tokenizeQuery'

/** @typedef {import('./searchRecipes').SearchResult} SearchResult */

/**
 * @param {SearchResult} result
 * @param {import('../catalog').Recipe} recipe One of result.recipes.
 * @param {import('../catalog').IndexedCatalog} catalog
 * @returns {string | null} Why the recipe matches, such as "With flank steak"; null when its name or tags show why.
 */
export function describeMatch({ termMatches }, recipe, catalog) {
  const matches = termMatches.map(matchByRecipe => matchByRecipe.get(recipe))
  const ingredientIds = new Set(matches.map(match => match.ingredientId).filter(Boolean))
  if (ingredientIds.size > 0) {
    return `With ${formatList([...ingredientIds].map(id => getGenericName(catalog.ingredientsById.get(id))))}`
  }
  const alias = matches.find(match => match.alias)?.alias
  return alias ? `Also called ${alias}` : null
}

/**
 * @param {SearchResult} result
 * @returns {string | null} The query with its typos corrected, or null when it has none.
 */
export function getCorrectedQuery({ segments }) {
  const tokens = segments.flatMap(segment => segment.tokens)
  if (!tokens.some(getCorrectedWord)) {
    return null
  }
  return joinTokens(tokens.map(token => ({ ...token, text: getCorrectedWord(token) ?? token.text })))
}
