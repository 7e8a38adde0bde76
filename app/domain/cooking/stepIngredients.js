import { findIngredientMentions } from './ingredientMentions'

// Shares are counted in twelfths, so that thirds and quarters add up exactly.
const WHOLE = 12
// NaN, so that any sum or remainder that involves an unmeasured share is unmeasured too.
const UNMEASURED = NaN
const TWELFTHS_BY_PHRASE = { 'three quarter': 9, 'two third': 8, half: 6, third: 4, quarter: 3 }

const FRACTION_PREFIX = new RegExp(`\\b(${Object.keys(TWELFTHS_BY_PHRASE).join('|')})( each)?( of)? the$`)
const REMAINDER_PREFIX = /\b(rest of the|remaining)$/
const UNMEASURED_PREFIX =
  /\b(little|few|(some|most|little|splash|ladle|pinch|handful|slice|white|\w*spoon\w*|tbsp|tsp|cup) of the)$/
// These cover a whole list, as in "the rest of the butter, sugar and salt". A plain "half the" covers one ingredient.
const LIST_PREFIX = /\b(rest|each|some|most) of the$|\bremaining$/
const LIST_SEPARATOR = /^(,|and|, and)$/

/**
 * @typedef {object} IngredientUse
 * @property {number} rowIndex
 * @property {number | null} share The fraction of the row's amount that the step adds: 0 if earlier steps added it, and
 *   null if the step does not say.
 * @property {boolean} isRemainder Whether the step adds what earlier steps left.
 */

function distributeListPrefixes(mentions) {
  let previousPrefix = ''
  return mentions.map(({ rowIndex, precedingText }) => {
    const continuesList = LIST_SEPARATOR.test(precedingText) && LIST_PREFIX.test(previousPrefix)
    previousPrefix = continuesList ? previousPrefix : precedingText
    return { rowIndex, prefix: previousPrefix }
  })
}

function getTwelfths(prefix, usedTwelfths) {
  if (usedTwelfths >= WHOLE) {
    return 0
  }
  if (REMAINDER_PREFIX.test(prefix)) {
    return WHOLE - usedTwelfths
  }
  if (UNMEASURED_PREFIX.test(prefix)) {
    return UNMEASURED
  }
  return TWELFTHS_BY_PHRASE[prefix.match(FRACTION_PREFIX)?.[1]] ?? (usedTwelfths === 0 ? WHOLE : 0)
}

/**
 * A row's amount belongs to its first mention, unless words such as "half the" or "the rest of the" divide it.
 *
 * @param {import('../catalog').Recipe} recipe
 * @param {Map<string, import('../catalog').Ingredient>} ingredientsById
 * @returns {IngredientUse[][]} For each step, its ingredients in text order.
 */
export function findStepIngredients(recipe, ingredientsById) {
  const usedTwelfths = recipe.ingredients.map(() => 0)

  return findIngredientMentions(recipe, ingredientsById).map(mentions => {
    const usesByRowIndex = new Map()
    for (const { rowIndex, prefix } of distributeListPrefixes(mentions)) {
      const twelfths = getTwelfths(prefix, usedTwelfths[rowIndex])
      const use = usesByRowIndex.get(rowIndex) ?? { twelfths: 0, isRemainder: REMAINDER_PREFIX.test(prefix) }
      usedTwelfths[rowIndex] += twelfths
      usesByRowIndex.set(rowIndex, { ...use, twelfths: use.twelfths + twelfths })
    }
    return [...usesByRowIndex].map(([rowIndex, { twelfths, isRemainder }]) => ({
      rowIndex,
      share: Number.isNaN(twelfths) ? null : twelfths / WHOLE,
      isRemainder,
    }))
  })
}
