import { findFoodNames } from '../matchNames'

/** @typedef {import('./segmentQuery').Segment} Segment */

const FOOD_ADJECTIVE = /^([a-z]+ed|fresh|raw|hot|sweet|ground|whole|frozen|green|black|white)$/

function isContent(segment) {
  return segment?.role === 'term' || segment?.role === 'filter'
}

function isFood(searchIndex, segment) {
  return segment?.role === 'term' && findFoodNames(searchIndex, segment.tokens).length > 0
}

/** "Without fried onions" negates the onions, not frying. An unknown word counts as an adjective too. */
function isFoodAdjective(searchIndex, { tokens }, nextSegment) {
  const [{ word, qualityByWord }] = tokens
  const isAdjective = tokens.length === 1 && (FOOD_ADJECTIVE.test(word) || qualityByWord.size === 0)
  return isAdjective && isFood(searchIndex, nextSegment) && !nextSegment.tokens[0].startsListItem
}

/** Marks the list after a negation keyword: "without any onion, garlic or chili". */
function markFollowingList(searchIndex, segments, keywordIndex) {
  // "Beef no onion garlic" lists two things to leave out, whereas "no chili beef" ends with the thing to find.
  const followsTerm = segments.slice(0, keywordIndex).some(({ role }) => role === 'term')
  let separator = 'negation'

  for (let index = keywordIndex + 1; index < segments.length; index++) {
    const segment = segments[index]
    if (segment.tokens[0].startsListItem) {
      separator ??= 'conjunction'
    }
    const acceptsAnything = separator === 'negation' || separator === 'disjunction'
    const acceptsFood = separator !== null || (followsTerm && segments[index - 1].role === 'negated')

    if (segment.role === 'conjunction' || segment.role === 'disjunction') {
      separator = segment.role
    } else if (acceptsFood && isFoodAdjective(searchIndex, segment, segments[index + 1])) {
      segment.role = 'stopWord'
      separator ??= 'conjunction'
    } else if ((acceptsAnything && isContent(segment)) || (acceptsFood && isFood(searchIndex, segment))) {
      segment.role = 'negated'
      separator = null
    } else if (segment.role !== 'stopWord' && separator !== 'negation') {
      return
    }
  }
}

/** Marks the food before a negation suffix, and the allergens listed before that: "gluten, soy and egg free". */
function markPrecedingList(segments, suffixIndex) {
  for (let index = suffixIndex - 1; index >= 0; index--) {
    const segment = segments[index]
    const nextSegment = segments[index + 1]
    const isListed = nextSegment.role === 'conjunction' || nextSegment.tokens[0].startsListItem
    const isListedAllergen = isListed && segment.names.some(name => name.allergenId)

    if (segment.role === 'term' && (nextSegment.role === 'negationSuffix' || isListedAllergen)) {
      segment.role = 'negated'
    } else if (segment.role !== 'conjunction') {
      return
    }
  }
}

/**
 * @param {import('../createSearchIndex').SearchIndex} searchIndex
 * @param {Segment[]} segments
 * @returns {Segment[]} A copy of segments in which whatever the query leaves out has the role 'negated'.
 */
export function markNegations(searchIndex, segments) {
  const markedSegments = segments.map(segment => ({ ...segment }))
  markedSegments.forEach(({ role, tokens }, index) => {
    if (role === 'negation') {
      markFollowingList(searchIndex, markedSegments, index)
    } else if (role === 'negationSuffix' || tokens.at(-1).word === 'free') {
      markPrecedingList(markedSegments, index)
    }
  })
  return markedSegments
}
