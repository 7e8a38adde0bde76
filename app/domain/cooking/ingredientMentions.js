import { getIngredientTerms, tokenizeText } from './ingredientTerms'

// These are verbs unless an article precedes them.
const VERB_TERMS = tokenizeText('chop roll roast fry mince')
const ENDS_WITH_ARTICLE = /\b(the|a|each)$/

function isIngredientMention({ term, precedingText }, nextWord) {
  return nextWord !== 'mixture' && (!VERB_TERMS.includes(term) || ENDS_WITH_ARTICLE.test(precedingText))
}

/** @returns {{ term: string, precedingText: string }[]} Whole-word matches; of overlapping terms, the longest wins. */
function findTerms(text, termsLongestFirst) {
  const words = tokenizeText(text)
  const wordSet = new Set(words)
  const candidateTerms = termsLongestFirst.filter(term => term.every(word => wordSet.has(word)))
  const matches = []
  let previousEndIndex = 0
  for (const startIndex of words.keys()) {
    const termWords = candidateTerms.find(term => term.every((word, offset) => word === words[startIndex + offset]))
    if (termWords && startIndex >= previousEndIndex) {
      const match = { term: termWords.join(' '), precedingText: words.slice(previousEndIndex, startIndex).join(' ') }
      previousEndIndex = startIndex + termWords.length
      if (isIngredientMention(match, words[previousEndIndex])) {
        matches.push(match)
      }
    }
  }
  return matches
}

/**
 * Rows with the same name are taken one at a time, in order. A short name that fits several rows means those that no
 * step names in full, and otherwise those already in use.
 */
function resolveTerm(term, { rows, usedTerms, mentionedRows }) {
  const namedRows = rows.filter(row => row.fullTerms.includes(term))
  if (namedRows.length > 0) {
    return [namedRows.find(row => !mentionedRows.has(row)) ?? namedRows.at(-1)]
  }
  const fittingRows = rows.filter(row => row.shortTerms.includes(term))
  return [
    fittingRows.filter(row => !row.fullTerms.some(fullTerm => usedTerms.has(fullTerm))),
    fittingRows.filter(row => mentionedRows.has(row)),
    fittingRows,
  ].find(candidates => candidates.length > 0)
}

/**
 * @param {import('../catalog').Recipe} recipe
 * @param {Map<string, import('../catalog').Ingredient>} ingredientsById
 * @returns {{ rowIndex: number, precedingText: string }[][]} For each step, the rows that it mentions, in text order.
 *   precedingText is the words since the previous mention, as tokenizeText returns them, joined by spaces.
 */
export function findIngredientMentions(recipe, ingredientsById) {
  const rows = recipe.ingredients.map((row, rowIndex) => ({ rowIndex, ...getIngredientTerms(row, ingredientsById) }))
  const termsLongestFirst = rows
    .flatMap(row => [...row.fullTerms, ...row.shortTerms])
    .map(term => term.split(' '))
    .sort((first, second) => second.length - first.length)

  const matchesByStep = recipe.steps.map(step => findTerms(step, termsLongestFirst))
  const usedTerms = new Set(matchesByStep.flat().map(match => match.term))
  const mentionedRows = new Set()

  return matchesByStep.map(matches =>
    matches.flatMap(({ term, precedingText }) => {
      const resolvedRows = resolveTerm(term, { rows, usedTerms, mentionedRows })
      resolvedRows.forEach(row => mentionedRows.add(row))
      return resolvedRows.map(({ rowIndex }) => ({ rowIndex, precedingText }))
    }),
  )
}
