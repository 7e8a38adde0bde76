import { findFoodNames, matchNames } from '../matchNames'
import { MatchQuality } from '../matchWord'
import { readLimit } from './readLimit'
import { readPhrase } from './readPhrase'

/**
 * Consecutive tokens with one meaning.
 *
 * @typedef {object} Segment
 * @property {string} role 'term' for text to search for, 'filter', or the role of a keyword.
 * @property {import('./tokenizeQuery').Token[]} tokens
 * @property {import('../createSearchIndex').Name[]} names The vocabulary names that the tokens spell or begin.
 * @property {boolean} isComplete False when the tokens only begin those names.
 * @property {import('../filters').Filter[]} filters What the segment selects when its role is 'filter'.
 */

/** A keyword on its own may be the start of a longer word: "to" of "tomato", "no" of "noodles". */
function isStartOfTerm(searchIndex, { role, tokens }) {
  if (role === 'term' || role === 'filter') {
    return false
  }
  const names = [...matchNames(searchIndex.recipeNamesByWord, tokens).keys(), ...findFoodNames(searchIndex, tokens)]
  return names.some(name => name.recipe || !name.isAlias)
}

function getRole({ names, quality }) {
  if (quality === MatchQuality.PREFIX) {
    return names.every(name => name.isKeyword) ? 'stopWord' : 'term'
  }
  return names.find(name => name.role)?.role ?? (names.some(name => name.filter) ? 'filter' : 'term')
}

/** "Grill" names both a method and an appliance, and selects only the method. */
function getFilters({ names }) {
  const filters = names.filter(name => name.filter).map(name => name.filter)
  return filters.length > 1 ? filters.filter(({ facet }) => facet !== 'appliance') : filters
}

function readSegment(searchIndex, tokens) {
  const limit = readLimit(tokens)
  if (limit) {
    // The words of a limit match nothing else: "mins" is not a typo of "mint".
    const limitTokens = tokens.slice(0, limit.tokenCount).map(token => ({ ...token, qualityByWord: new Map() }))
    return { role: 'filter', tokens: limitTokens, names: [], isComplete: true, filters: [limit.filter] }
  }

  const phrase = readPhrase(searchIndex, tokens)
  const isBareNumber = phrase.tokenCount === 1 && /^\d/.test(tokens[0].word)
  const role = isBareNumber ? 'stopWord' : getRole(phrase)
  return {
    role,
    tokens: tokens.slice(0, phrase.tokenCount),
    names: phrase.names,
    isComplete: phrase.quality !== MatchQuality.PREFIX,
    filters: getFilters(phrase),
  }
}

/**
 * @param {import('../createSearchIndex').SearchIndex} searchIndex
 * @param {import('./tokenizeQuery').Token[]} tokens
 * @returns {Segment[]}
 */
export function segmentQuery(searchIndex, tokens) {
  const segments = []
  for (let index = 0; index < tokens.length; index += segments.at(-1).tokens.length) {
    segments.push(readSegment(searchIndex, tokens.slice(index)))
  }

  return segments.length === 1 && isStartOfTerm(searchIndex, segments[0])
    ? [{ ...segments[0], role: 'term' }]
    : segments
}
