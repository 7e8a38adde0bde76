import { MatchQuality } from '../matchWord'

/**
 * @typedef {object} Phrase
 * @property {import('../createSearchIndex').Name[]} names The vocabulary names that match equally well.
 * @property {number} tokenCount
 * @property {number} quality A MatchQuality. PREFIX means that the phrase is unfinished.
 */

function getPhraseQuality(name, tokens) {
  const tokenCount = Math.min(name.words.length, tokens.length)
  let phraseQuality = MatchQuality.EXACT
  let isUnfinished = tokenCount < name.words.length

  for (let index = 0; index < tokenCount; index++) {
    const quality = tokens[index].qualityByWord.get(name.words[index])
    const isPrefix = quality === MatchQuality.PREFIX
    // Only the word being typed may be unfinished, or "rice no chili" would start with "rice noodles".
    const isInnerPrefix = isPrefix && tokenCount > 1 && index < tokens.length - 1
    if (!quality || isInnerPrefix || (index > 0 && tokens[index].startsListItem)) {
      return MatchQuality.NONE
    }
    isUnfinished ||= isPrefix
    phraseQuality = Math.min(phraseQuality, quality)
  }
  return isUnfinished ? MatchQuality.PREFIX : phraseQuality
}

/**
 * @param {import('../createSearchIndex').SearchIndex} searchIndex
 * @param {import('./tokenizeQuery').Token[]} tokens At least one token.
 * @returns {Phrase} The longest, then closest, vocabulary match at the start of tokens: "sour cream" rather than "sour".
 *   Without a match it spans one token and has no names.
 */
export function readPhrase({ vocabularyByWord }, tokens) {
  let phrase = { names: [], tokenCount: 1, quality: MatchQuality.NONE }

  for (const word of tokens[0].qualityByWord.keys()) {
    for (const name of vocabularyByWord.get(word) ?? []) {
      const quality = name.words[0] === word ? getPhraseQuality(name, tokens) : MatchQuality.NONE
      if (quality === MatchQuality.NONE) {
        continue
      }
      const tokenCount = Math.min(name.words.length, tokens.length)
      const comparison = tokenCount - phrase.tokenCount || quality - phrase.quality
      if (comparison > 0) {
        phrase = { names: [name], tokenCount, quality }
      } else if (comparison === 0) {
        phrase.names.push(name)
      }
    }
  }
  return phrase
}
