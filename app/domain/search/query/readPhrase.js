import { MatchQuality } from '../matchWord'

/**
 * @typedef {object} Phrase
 * @property {import('../createSearchIndex').Name[]} names The vocabulary names that match equally well.
 * @property {number} tokenCount
 * @property {number} quality A MatchQuality. PREFIX means that the tokens only begin the names.
 */

/** @returns {number[]} The MatchQuality of each leading token that matches the word of name at the same index. */
function listLeadingQualities({ words }, tokens) {
  const qualities = []
  for (let index = 0; index < Math.min(words.length, tokens.length); index++) {
    const quality = tokens[index].qualityByWord.get(words[index])
    if (!quality || (index > 0 && tokens[index].startsListItem)) {
      break
    }
    qualities.push(quality)
  }
  return qualities
}

function matchLeadingTokens(name, tokens) {
  const qualities = listLeadingQualities(name, tokens)
  const tokenCount = qualities.length
  if (tokenCount === name.words.length && !qualities.includes(MatchQuality.PREFIX)) {
    return { tokenCount, quality: Math.min(...qualities) }
  }
  // Several tokens may be unfinished only at the end of the query, or "rice no chili" would begin with "rice noodles".
  if (tokenCount > 1 && tokenCount === tokens.length && !qualities.slice(0, -1).includes(MatchQuality.PREFIX)) {
    return { tokenCount, quality: MatchQuality.PREFIX }
  }
  // "Rib" begins "rib eye", but "ribs" does not.
  return qualities[0] === MatchQuality.INFLECTION ? null : { tokenCount: 1, quality: MatchQuality.PREFIX }
}

/** A whole name with a typo is closer than the start of a longer name: "garlik" is garlic, not garlic powder. */
function getCloseness({ quality }) {
  return quality === MatchQuality.PREFIX ? MatchQuality.TYPO / 2 : quality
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
      const match = name.words[0] === word && matchLeadingTokens(name, tokens)
      if (!match) {
        continue
      }
      const comparison = match.tokenCount - phrase.tokenCount || getCloseness(match) - getCloseness(phrase)
      if (comparison > 0) {
        phrase = { ...match, names: [name] }
      } else if (comparison === 0) {
        phrase.names.push(name)
      }
    }
  }
  return phrase
}
