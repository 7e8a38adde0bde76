const NON_ASCII = /[^ -~]/
const MARKS_AND_APOSTROPHES = /[\p{M}‘’ʼ]/gu
// Unicode decomposition leaves these letters whole.
const ASCII_BY_LETTER = { đ: 'd', ı: 'i', ł: 'l', ø: 'o', æ: 'ae', œ: 'oe', ß: 'ss' }
const UNDECOMPOSED_LETTERS = new RegExp(`[${Object.keys(ASCII_BY_LETTER).join('')}]`, 'g')
const WORD = /\d+(?:\.\d+)?|\p{L}+/gu

const SINGULAR_AND_PLURAL_SUFFIXES = [
  ['', 's'],
  ['o', 'oes'],
  ['i', 'ies'],
  ['y', 'ies'],
  ['h', 'hes'],
  ['f', 'ves'],
]
const MIN_SINGULAR_LENGTH = 3

function removeAccents(text) {
  return text
    .normalize('NFKD')
    .replace(MARKS_AND_APOSTROPHES, '')
    .replace(UNDECOMPOSED_LETTERS, letter => ASCII_BY_LETTER[letter])
}

/** @returns {string[]} The words and numbers of text, in lower case and without accents or apostrophes. */
export function splitWords(text) {
  const lowerCaseText = text.toLowerCase().replaceAll("'", '')
  const plainText = NON_ASCII.test(lowerCaseText) ? removeAccents(lowerCaseText) : lowerCaseText
  return plainText.match(WORD) ?? []
}

/** @returns {string} The result of splitWords, joined by single spaces. */
export function normalizeText(text) {
  return splitWords(text).join(' ')
}

/**
 * Inflecting the typed word, rather than stemming it, keeps prefixes intact: "peas" finds "pea" but not "peanuts".
 *
 * @returns {string[]} Candidate singular and plural forms of word, some of which are not real words.
 */
export function listInflections(word) {
  const inflections = []
  for (const [singularSuffix, pluralSuffix] of SINGULAR_AND_PLURAL_SUFFIXES) {
    if (word.endsWith(pluralSuffix)) {
      inflections.push(word.slice(0, -pluralSuffix.length) + singularSuffix)
    } else if (word.endsWith(singularSuffix) && word.length >= MIN_SINGULAR_LENGTH) {
      inflections.push(word.slice(0, word.length - singularSuffix.length) + pluralSuffix)
    }
  }
  return inflections.filter(inflection => inflection.length >= MIN_SINGULAR_LENGTH)
}
