import { numericQuantity } from 'numeric-quantity'

const MAX_TEXT_LENGTH = 20
// "1,000" is one thousand in the United States and one in most of Europe.
const AMBIGUOUS_SEPARATOR = /^[1-9]\d{0,2}(,\d{3})+$|^[1-9]\d{0,2}(\.000)+$/
const HYPHENATED_MIXED_NUMBER = /^(\d+)-(\d\/\d|\p{No})$/u
const RANGE = /\p{N}\s*(-|–|—|to|or)\s*\p{N}/iu
// A whole number, a decimal, or a fraction with an optional whole part.
const SINGLE_AMOUNT = /^-?(\d*\.?\d+|(\d+ )?\d+ ?[/⁄] ?\d+|\d* ?\p{No})$/u

/**
 * @param {string} text An amount as a cook types it, such as "1,5", "1 1/2" or "1½".
 * @returns {{ quantity: number | null }
 *   | { errorCode: 'ambiguousSeparator' | 'range' | 'notANumber' | 'zeroDenominator' | 'notPositive' }}
 *   quantity is null when text is blank.
 */
export function parseQuantity(text) {
  const trimmedText = text.trim()
  if (trimmedText === '') {
    return { quantity: null }
  }
  if (trimmedText.length > MAX_TEXT_LENGTH) {
    return { errorCode: 'notANumber' }
  }
  if (AMBIGUOUS_SEPARATOR.test(trimmedText)) {
    return { errorCode: 'ambiguousSeparator' }
  }

  const amountText = trimmedText.replace(/\s+/g, ' ').replace(',', '.').replace(HYPHENATED_MIXED_NUMBER, '$1 $2')
  if (RANGE.test(amountText)) {
    return { errorCode: 'range' }
  }

  const quantity = SINGLE_AMOUNT.test(amountText) ? numericQuantity(amountText, { round: false }) : NaN
  if (Number.isNaN(quantity)) {
    return { errorCode: 'notANumber' }
  }
  if (!Number.isFinite(quantity)) {
    return { errorCode: 'zeroDenominator' }
  }
  return quantity > 0 ? { quantity } : { errorCode: 'notPositive' }
}
