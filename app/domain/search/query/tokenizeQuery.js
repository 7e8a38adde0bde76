import { MatchQuality, matchWord } from '../matchWord'
import { splitWords } from '../words'

/**
 * @typedef {object} Token
 * @property {string} text The word as typed.
 * @property {string} word text, normalized by splitWords.
 * @property {boolean} startsListItem Whether a comma or similar separator precedes it.
 * @property {Map<string, number>} qualityByWord The result of matchWord.
 */

const MAX_QUERY_LENGTH = 200
const MAX_QUERY_WORD_COUNT = 25

const SHORTHAND_EXPANSIONS = [
  [/\bw\/o(ut)?\b/gi, 'without'],
  [/(^|\s)-(?=\p{L})/gu, ' minus '],
  [/[&+]/g, ' and '],
  [/<=?(?=\s*\d)/g, ' under '],
  [/>=?(?=\s*\d)/g, ' over '],
  [/(\d),(?=\d{3}\b)/g, '$1'],
  [/(\d),(?=\d)/g, '$1.'],
  [/(\d)(?: 1\/2| ?½)/g, '$1.5'],
  [/\b1\/2|½/g, '0.5'],
]
const MIN_COMPOUND_PART_LENGTH = 3
const LIST_SEPARATOR = /[,;/\n]/
const TYPED_WORD = /\d+(?:\.\d+)?|[\p{L}\p{M}'’]+/gu

export function isQueryTooLong(query) {
  return query.trim().length > MAX_QUERY_LENGTH || splitWords(query).length > MAX_QUERY_WORD_COUNT
}

function expandShorthand(query) {
  return SHORTHAND_EXPANSIONS.reduce((text, [pattern, expansion]) => text.replace(pattern, expansion), query)
}

function isRecognized(token) {
  return token.qualityByWord.size > 0 && !getCorrectedWord(token)
}

/** @returns {string[] | undefined} The two indexed words that word runs together, as in "shortribs". */
function splitCompound(wordTree, word) {
  const splits = Array.from(word, (_, index) => [word.slice(0, index), word.slice(index)])
  return splits.find(parts => parts.every(part => part.length >= MIN_COMPOUND_PART_LENGTH && wordTree.has(part)))
}

function createTokens(wordTree, text) {
  const word = splitWords(text).join('')
  if (word === '') {
    return []
  }
  const token = { text, word, qualityByWord: matchWord(wordTree, word) }
  const parts = token.qualityByWord.size === 0 ? splitCompound(wordTree, word) : undefined
  return parts ? parts.flatMap(part => createTokens(wordTree, part)) : [token]
}

/** Joins "meat balls" into "meatballs" when one half means nothing alone. */
function joinCompounds(wordTree, tokens) {
  const joinedTokens = []
  for (const token of tokens) {
    const previousToken = joinedTokens.at(-1)
    const hasUnknownHalf = previousToken && !(isRecognized(previousToken) && isRecognized(token))
    const isCompound = hasUnknownHalf && wordTree.has(previousToken.word + token.word)
    joinedTokens.push(...(isCompound ? createTokens(wordTree, joinedTokens.pop().text + token.text) : [token]))
  }
  return joinedTokens
}

/**
 * @param {import('../createSearchIndex').SearchIndex} searchIndex
 * @param {string} query
 * @returns {Token[]} Empty when isQueryTooLong(query).
 */
export function tokenizeQuery({ wordTree }, query) {
  if (isQueryTooLong(query)) {
    return []
  }
  const listItems = expandShorthand(query.trim()).split(LIST_SEPARATOR)
  return listItems.flatMap((listItem, itemIndex) => {
    const tokens = (listItem.match(TYPED_WORD) ?? []).flatMap(text => createTokens(wordTree, text))
    return joinCompounds(wordTree, tokens).map((token, index) => ({
      ...token,
      startsListItem: itemIndex > 0 && index === 0,
    }))
  })
}

/** @returns {string} Text that tokenizeQuery would turn into tokens again. */
export function joinTokens(tokens) {
  return tokens
    .map(({ text, startsListItem }) => `${startsListItem ? ',' : ''} ${text}`)
    .join('')
    .replace(/^,? /, '')
}

/** @returns {string | null} The indexed word that token misspells, or null when it is not a typo. */
export function getCorrectedWord({ qualityByWord }) {
  const [[word, quality] = []] = qualityByWord
  return quality === MatchQuality.TYPO ? word : null
}
