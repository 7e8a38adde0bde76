import SearchableMap from 'minisearch/SearchableMap'
import { listInflections } from './words'

/** How closely a typed word matches an indexed word. Higher is closer. */
export const MatchQuality = { NONE: 0, TYPO: 1, PREFIX: 2, INFLECTION: 3, EXACT: 4 }

const MAX_EDIT_DISTANCE = 2
const MIN_TYPO_LENGTH = 3
const MIN_LENGTH_FOR_ONE_EDIT = 4
const MIN_LENGTH_FOR_INITIAL_EDIT = 5
const MIN_LENGTH_FOR_TWO_EDITS = 7

function hasSameLetters(firstWord, secondWord) {
  return [...firstWord, ...secondWord].every(letter => firstWord.includes(letter) && secondWord.includes(letter))
}

/** @returns {number} Lower for a likelier typo; Infinity when word is too short for that many edits. */
function getTypoCost(word, indexedWord, editDistance) {
  const hasSameInitial = word[0] === indexedWord[0]
  // Transposed, doubled and undoubled letters are the commonest typos: "stake", "brocolli", "bef".
  if (hasSameInitial && hasSameLetters(word, indexedWord)) {
    return editDistance / (MAX_EDIT_DISTANCE + 1)
  }
  if (!hasSameInitial) {
    return editDistance === 1 && word.length >= MIN_LENGTH_FOR_INITIAL_EDIT ? editDistance : Infinity
  }
  const minLength = editDistance === 1 ? MIN_LENGTH_FOR_ONE_EDIT : MIN_LENGTH_FOR_TWO_EDITS
  return word.length >= minLength ? editDistance : Infinity
}

/** Two edits are accepted only with the same initial, so the costly search for them covers just those words. */
function findNearbyWords(wordTree, word) {
  const hasSimilarLength = ([indexedWord]) => Math.abs(indexedWord.length - word.length) <= MAX_EDIT_DISTANCE
  const sameInitialTree = SearchableMap.from([...wordTree.atPrefix(word[0])].filter(hasSimilarLength))
  return new Map([...sameInitialTree.fuzzyGet(word, MAX_EDIT_DISTANCE), ...wordTree.fuzzyGet(word, 1)])
}

function findTypoCorrections(wordTree, word) {
  const candidates = [...findNearbyWords(wordTree, word)]
    .map(([indexedWord, [, editDistance]]) => ({ indexedWord, cost: getTypoCost(word, indexedWord, editDistance) }))
    .filter(({ cost }) => cost < Infinity)
  const lowestCost = Math.min(...candidates.map(({ cost }) => cost))
  return candidates.filter(({ cost }) => cost === lowestCost).map(({ indexedWord }) => indexedWord)
}

/**
 * @param {SearchableMap} wordTree Every indexed word.
 * @param {string} word A typed word, normalized by splitWords.
 * @returns {Map<string, number>} The MatchQuality of each matching indexed word. Typos are considered only when nothing
 *   else matches.
 */
export function matchWord(wordTree, word) {
  const qualityByWord = new Map()
  const addMatches = (words, quality) => words.forEach(indexedWord => qualityByWord.set(indexedWord, quality))
  const isIndexed = candidate => wordTree.has(candidate)

  addMatches([...wordTree.atPrefix(word).keys()], MatchQuality.PREFIX)
  addMatches(listInflections(word).filter(isIndexed), MatchQuality.INFLECTION)
  addMatches([word].filter(isIndexed), MatchQuality.EXACT)

  if (qualityByWord.size === 0 && word.length >= MIN_TYPO_LENGTH) {
    const corrections = findTypoCorrections(wordTree, word)
    addMatches([...corrections, ...corrections.flatMap(listInflections).filter(isIndexed)], MatchQuality.TYPO)
  }
  return qualityByWord
}
