/** Regular expression source for "2", "1.5", "1,5", "1/2", "1 1/2", "1-1/2", "½" and "1½". */
export const NUMERAL = String.raw`(?:\d+[ -])?\d+/\d+|(?:\d+ ?)?[⅛¼⅓⅜½⅝⅔¾⅞]|\d+,\d+|\d*\.?\d+`

/** The index of a word is its value. */
export const SMALL_NUMBER_WORDS = `zero one two three four five six seven eight nine ten eleven twelve thirteen fourteen
  fifteen sixteen seventeen eighteen nineteen`.split(/\s+/)
const TENS_WORDS = ['twenty', 'thirty', 'forty', 'fifty', 'sixty', 'seventy', 'eighty', 'ninety']

const VALUE_BY_WORD = new Map([
  ...SMALL_NUMBER_WORDS.map((word, index) => [word, index]),
  ...TENS_WORDS.map((word, index) => [word, (index + 2) * 10]),
])

const SMALL_NUMBER = SMALL_NUMBER_WORDS.join('|')
/** Regular expression source for "zero" to "ninety-nine". */
export const NUMBER_WORDS = `(?:${TENS_WORDS.join('|')})(?:[ -](?:${SMALL_NUMBER}))?|${SMALL_NUMBER}`

/** @returns {number} NaN unless text matches NUMBER_WORDS. */
export function parseNumberWords(text) {
  return text.split(/[ -]/).reduce((total, word) => total + VALUE_BY_WORD.get(word), 0)
}

/** @returns {string} text with a no-break space after each number, so that "15 minutes" stays on one line. */
export function bindNumbersToUnits(text) {
  return text.replace(/(?<=\p{N}) (?=[\p{L}°])/gu, '\u00a0')
}
