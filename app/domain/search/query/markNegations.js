import { getLineageIds } from '../../catalog'
import { findFoodNames, findRecipeNames, hasSameLastWord, isFullyTyped } from '../matchNames'

/** @typedef {import('./segmentQuery').Segment} Segment */

const FOOD_ADJECTIVE = /^([a-z]+ed|fresh|raw|hot|sweet|ground|whole|frozen|green|black|white)$/
const BEEF_ID = 'beef'

function isContent(segment) {
  return segment?.role === 'term' || segment?.role === 'filter'
}

function isFood(searchIndex, segment) {
  return segment?.role === 'term' && findFoodNames(searchIndex, segment.tokens).length > 0
}

function isNegatedFood({ role, filters }) {
  return role === 'negated' && filters.length === 0
}

function isAllergenOrDiet({ names }) {
  return names.some(name => name.allergenId || name.filter?.facet === 'diet')
}

/** Beside a negated food, beef or a dish is still a search term: "no chili steak", "no onion burger". */
function isSearchSubject(searchIndex, { tokens, names, isComplete }, segments) {
  const { ingredientsById } = searchIndex.catalog
  const isBeef = ({ ingredient }) => ingredient && getLineageIds(ingredient.id, ingredientsById).includes(BEEF_ID)
  const isIngredientName = isComplete || findFoodNames(searchIndex, tokens).some(name => hasSameLastWord(name, tokens))
  const isDish = name => !isIngredientName || isFullyTyped(name, segments)
  return names.some(isBeef) || findRecipeNames(searchIndex, tokens).some(isDish)
}

/** "Without fried onions" negates the onions, not frying. An unknown word counts as an adjective too. */
function isFoodAdjective(searchIndex, { tokens }, nextSegment) {
  const [{ word, qualityByWord }] = tokens
  const isAdjective = tokens.length === 1 && (FOOD_ADJECTIVE.test(word) || qualityByWord.size === 0)
  return isAdjective && isFood(searchIndex, nextSegment) && !nextSegment.tokens[0].startsListItem
}

/** Marks the list after a negation keyword: "without any onion, garlic or chili". */
function markFollowingList(searchIndex, segments, keywordIndex) {
  const followsTerm = segments.slice(0, keywordIndex).some(({ role }) => role === 'term')
  const isMinus = segments[keywordIndex].tokens[0].word === 'minus'
  // A list of foods needs no separators, as in "no onion garlic", but "-onion garlic" negates only the first.
  const continuesList = index =>
    !isMinus &&
    isNegatedFood(segments[index - 1]) &&
    (followsTerm || !isSearchSubject(searchIndex, segments[index], segments))
  let separator = 'negation'

  for (let index = keywordIndex + 1; index < segments.length; index++) {
    const segment = segments[index]
    if (segment.tokens[0].startsListItem) {
      separator ??= 'conjunction'
    }
    const acceptsAnything = separator === 'negation' || separator === 'disjunction'
    const acceptsFood = separator !== null || continuesList(index)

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

/** Marks the list before a negation suffix: "onion and garlic free", "gluten dairy free". */
function markPrecedingList(searchIndex, segments, suffixIndex) {
  for (let index = suffixIndex - 1; index >= 0; index--) {
    const segment = segments[index]
    const nextSegment = segments[index + 1]
    // Only an allergen is listed directly before another: "pasta egg free" looks for pasta.
    const isListed =
      isFood(searchIndex, segment) &&
      !isSearchSubject(searchIndex, segment, segments) &&
      (isAllergenOrDiet(segment) || !isAllergenOrDiet(nextSegment))

    if (isListed || (segment.role === 'term' && nextSegment.role === 'negationSuffix')) {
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
      markPrecedingList(searchIndex, markedSegments, index)
    }
  })
  return markedSegments
}
