import { createFilterPredicate } from '../facets'
import { addFilters } from '../filters'
import { findRecipeNames, getTokenQuality, isFullyTyped } from '../matchNames'
import { markNegations } from './markNegations'
import { readPhrase } from './readPhrase'
import { segmentQuery } from './segmentQuery'
import { getCorrectedWord, joinTokens, tokenizeQuery } from './tokenizeQuery'

/** @typedef {import('./segmentQuery').Segment} Segment */

const CONNECTING_ROLES = ['conjunction', 'disjunction', 'preposition', 'stopWord']

/**
 * A recipe name overrides a filter phrase when the query holds the whole name ("thai beef salad"), or when the filter
 * would drop a recipe that the words name ("roast" and Pot Roast, which is braised).
 */
function isPartOfRecipeName(searchIndex, filterSegment, segments) {
  const termTokens = segments.filter(({ role }) => role === 'term').flatMap(({ tokens }) => tokens)
  const filterPredicates = filterSegment.filters.map(createFilterPredicate)

  const isDroppedByFilter = ({ words, recipe }) =>
    termTokens.every(token => getTokenQuality(token, words)) && !filterPredicates.some(isMatch => isMatch(recipe))

  return findRecipeNames(searchIndex, filterSegment.tokens).some(
    name => isFullyTyped(name, segments) || isDroppedByFilter(name),
  )
}

function preferRecipeNames(searchIndex, segments) {
  return segments.map(segment => {
    const isNamedFilter = segment.role === 'filter' && segment.names.some(name => !name.isKeyword)
    return isNamedFilter && isPartOfRecipeName(searchIndex, segment, segments) ? { ...segment, role: 'term' } : segment
  })
}

/** "No meat" names no ingredient, but "meat free" names a diet. */
function findDietFilter(searchIndex, text) {
  const tokens = tokenizeQuery(searchIndex, `${text} free`)
  const phrase = tokens.length > 0 && readPhrase(searchIndex, tokens)
  return phrase.tokenCount === tokens.length ? phrase.names.find(name => name.filter)?.filter : undefined
}

function getNegationFilter(searchIndex, { tokens, names, isComplete }) {
  const value = tokens.map(token => getCorrectedWord(token) ?? token.text.toLowerCase()).join(' ')
  const isExcludable = isComplete && names.some(name => name.exclusion)
  const dietFilter = isExcludable ? undefined : findDietFilter(searchIndex, value)
  return dietFilter ?? { facet: 'without', value }
}

function getSegmentFilters(searchIndex, segment) {
  if (segment.role === 'negated') {
    return [getNegationFilter(searchIndex, segment)]
  }
  return segment.role === 'filter' ? segment.filters : []
}

/** "Lamb or pork rice" becomes [[lamb, pork], [rice]]. */
function groupAlternatives(segments) {
  const terms = []
  segments.forEach((segment, index) => {
    if (segment.role !== 'term') {
      return
    }
    const isAlternative = segments[index - 1]?.role === 'disjunction' && segments[index - 2]?.role === 'term'
    terms.push(isAlternative ? [...terms.pop(), segment] : [segment])
  })
  return terms
}

/** Keeps the terms, and the connecting words between two terms, as in "steak and eggs". */
function getRemainingText(segments) {
  const isSignificant = ({ role }) => !CONNECTING_ROLES.includes(role)
  const remainingSegments = segments.filter(
    (_, index) =>
      segments.slice(0, index + 1).findLast(isSignificant)?.role === 'term' &&
      segments.slice(index).find(isSignificant)?.role === 'term',
  )
  return joinTokens(remainingSegments.flatMap(({ tokens }) => tokens))
}

/**
 * @param {import('../createSearchIndex').SearchIndex} searchIndex
 * @param {string} query
 * @returns {{ segments: Segment[], terms: Segment[][], phraseFilters: import('../filters').Filter[] }} A result must
 *   match one alternative of every term. phraseFilters are what the recognized phrases select.
 */
export function parseQuery(searchIndex, query) {
  const plainSegments = segmentQuery(searchIndex, tokenizeQuery(searchIndex, query))
  const segments = preferRecipeNames(searchIndex, markNegations(searchIndex, plainSegments))
  return {
    segments,
    terms: groupAlternatives(segments),
    phraseFilters: segments.flatMap(segment => getSegmentFilters(searchIndex, segment)),
  }
}

/**
 * @template {{ query: string, filters: import('../filters').Filters }} Criteria
 * @param {import('../createSearchIndex').SearchIndex} searchIndex
 * @param {Criteria} criteria
 * @returns {Criteria} The same search, with the recognized phrases moved from query to filters.
 */
export function movePhrasesToFilters(searchIndex, criteria) {
  const { segments, phraseFilters } = parseQuery(searchIndex, criteria.query)
  if (phraseFilters.length === 0) {
    return criteria
  }
  return { ...criteria, query: getRemainingText(segments), filters: addFilters(criteria.filters, phraseFilters) }
}
