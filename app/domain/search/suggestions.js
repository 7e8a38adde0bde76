import { getGenericName } from '../ingredientNames'
import { isWholeName, matchNames } from './matchNames'
import { joinTokens, tokenizeQuery } from './query/tokenizeQuery'

/**
 * @typedef {import('./createSearchIndex').SearchIndex} SearchIndex
 * @typedef {import('../catalog').Ingredient} Ingredient
 */

const MAX_SUGGESTION_COUNT = 8

/** @returns {import('../catalog').Recipe[][]} The recipes that use the ingredient, and those that use each descendant. */
function listRecipeGroups({ ingredientsByAncestorId, recipesByIngredientId }, ingredient) {
  return ingredientsByAncestorId.get(ingredient.id).map(({ id }) => recipesByIngredientId.get(id) ?? [])
}

function countUses(searchIndex, { ingredient }) {
  return ingredient ? listRecipeGroups(searchIndex, ingredient).reduce((sum, { length }) => sum + length, 0) : 0
}

/** Staples are mass nouns, so "peppers" does not mean black pepper. */
function isPluralizedStaple({ ingredient, words }, tokens) {
  return Boolean(ingredient?.isStaple) && tokens.at(-1).text.toLowerCase() === `${words.at(-1)}s`
}

/** A whole name outranks a part of one; then an own name an alias, a first word a later one, and an allergen the rest. */
function getNameScore(name, tokens, quality) {
  const criteria = [
    !isPluralizedStaple(name, tokens),
    isWholeName(name, tokens, quality),
    !name.isAlias,
    tokens[0].qualityByWord.has(name.words[0]),
    Boolean(name.allergenId),
  ]
  return criteria.reduce((score, isMet) => 2 * score + Number(isMet), 0)
}

/** @returns {import('./createSearchIndex').Name[]} The best name for each key, best first. A falsy key drops the name. */
function rankNames(searchIndex, tokens, getKey) {
  if (tokens.length === 0) {
    return []
  }
  const candidatesByKey = new Map()
  const compareCandidates = (first, second) => second.score - first.score || second.useCount - first.useCount

  matchNames(searchIndex.vocabularyByWord, tokens).forEach((quality, name) => {
    const key = getKey(name)
    if (!key) {
      return
    }
    const candidate = { name, score: getNameScore(name, tokens, quality), useCount: countUses(searchIndex, name) }
    if (!candidatesByKey.has(key) || compareCandidates(candidate, candidatesByKey.get(key)) < 0) {
      candidatesByKey.set(key, candidate)
    }
  })
  return [...candidatesByKey.values()].sort(compareCandidates).map(({ name }) => name)
}

function getMatchedAlias({ isAlias, text }) {
  return isAlias ? text : null
}

/**
 * Autocomplete for an ingredient field. It tolerates prefixes, aliases, accents, plurals and typos.
 *
 * @param {SearchIndex} searchIndex
 * @param {string} text
 * @returns {(Ingredient & { matchedAlias: string | null })[]} Best first.
 */
export function suggestIngredients(searchIndex, text) {
  return rankNames(searchIndex, tokenizeQuery(searchIndex, text), name => name.ingredient)
    .slice(0, MAX_SUGGESTION_COUNT)
    .map(name => ({ ...name.ingredient, matchedAlias: getMatchedAlias(name) }))
}

/**
 * Autocomplete over ingredients and tags. An allergen replaces the ingredient with the same id, which it covers.
 *
 * @param {SearchIndex} searchIndex
 * @param {string} text
 * @returns {{ exclusion: import('../exclusions/applyExclusions').Exclusion, matchedAlias: string | null }[]} Best first.
 */
export function suggestExclusions(searchIndex, text) {
  return rankNames(searchIndex, tokenizeQuery(searchIndex, text), name => name.exclusion?.value)
    .slice(0, MAX_SUGGESTION_COUNT)
    .map(name => ({ exclusion: name.exclusion, matchedAlias: getMatchedAlias(name) }))
}

/**
 * Completes the term being typed with ingredients of the listed recipes, so a completion never leads to no results.
 *
 * @param {SearchIndex} searchIndex
 * @param {import('./searchRecipes').SearchResult} result
 * @returns {{ name: string, query: string }[]} Best first. query is the completed query.
 */
export function suggestCompletions(searchIndex, { segments, recipes }) {
  const lastSegment = segments.at(-1)
  if (lastSegment?.role !== 'term') {
    return []
  }
  const listedRecipes = new Set(recipes)
  const isListed = recipe => listedRecipes.has(recipe)
  const typedText = joinTokens(lastSegment.tokens).toLowerCase()
  const precedingTokens = segments.slice(0, -1).flatMap(({ tokens }) => tokens)
  // The comma keeps "beef" and a completion such as "stock" from being read as one ingredient.
  const startsListItem = lastSegment.tokens[0].startsListItem || segments.at(-2)?.role === 'term'

  return rankNames(searchIndex, lastSegment.tokens, name => name.ingredient)
    .map(({ ingredient }) => ingredient)
    .filter(({ name, pluralName }) => name.toLowerCase() !== typedText && pluralName.toLowerCase() !== typedText)
    .filter(ingredient => listRecipeGroups(searchIndex, ingredient).some(group => group.some(isListed)))
    .slice(0, MAX_SUGGESTION_COUNT)
    .map(getGenericName)
    .map(name => ({ name, query: joinTokens([...precedingTokens, { text: name, startsListItem }]) }))
}
