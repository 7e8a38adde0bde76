import { MatchQuality } from './matchWord'

/**
 * @typedef {import('./createSearchIndex').Name} Name
 * @typedef {import('./query/tokenizeQuery').Token} Token
 */

/** @returns {number} The highest MatchQuality between token and any of words. */
export function getTokenQuality(token, words) {
  return words.reduce((best, word) => Math.max(best, token.qualityByWord.get(word) ?? best), MatchQuality.NONE)
}

/**
 * @param {Map<string, Name[]>} namesByWord
 * @param {Token[]} tokens At least one token.
 * @returns {Map<Name, number>} The names that hold every token, in any order, each with its weakest token's MatchQuality.
 */
export function matchNames(namesByWord, [firstToken, ...otherTokens]) {
  const qualityByName = new Map()
  firstToken.qualityByWord.forEach((quality, word) => {
    namesByWord.get(word)?.forEach(name => qualityByName.set(name, Math.max(quality, qualityByName.get(name) ?? 0)))
  })

  for (const token of otherTokens) {
    qualityByName.forEach((quality, name) => {
      const tokenQuality = getTokenQuality(token, name.words)
      if (tokenQuality === MatchQuality.NONE) {
        qualityByName.delete(name)
      } else if (tokenQuality < quality) {
        qualityByName.set(name, tokenQuality)
      }
    })
  }
  return qualityByName
}

/** @returns {boolean} Whether tokens, which match name with that quality, spell all of it rather than a part. */
export function isWholeName(name, tokens, quality) {
  return name.words.length === tokens.length && quality !== MatchQuality.PREFIX
}

/** @returns {boolean} Whether the last of tokens spells the last word of name, as "noodles" does in "egg noodles". */
export function hasSameLastWord({ words }, tokens) {
  return tokens.at(-1).qualityByWord.get(words.at(-1)) > MatchQuality.PREFIX
}

/** @returns {boolean} Whether every word of name is among the tokens of segments. */
export function isFullyTyped({ words }, segments) {
  const tokens = segments.flatMap(segment => segment.tokens)
  return words.every(word => tokens.some(token => token.qualityByWord.has(word)))
}

/** @returns {Name[]} The recipe names and aliases that hold every token as a whole word. */
export function findRecipeNames({ recipeNamesByWord }, tokens) {
  const qualityByName = matchNames(recipeNamesByWord, tokens)
  return [...qualityByName.keys()].filter(name => qualityByName.get(name) !== MatchQuality.PREFIX)
}

/** @returns {Name[]} The ingredient and allergen names that hold every token. */
export function findFoodNames({ vocabularyByWord }, tokens) {
  return [...matchNames(vocabularyByWord, tokens).keys()].filter(name => name.ingredient || name.allergenId)
}
