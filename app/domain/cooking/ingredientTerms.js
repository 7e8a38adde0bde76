import { getLineageIds } from '../catalog'
import { splitWords } from '../search/words'

const PUNCTUATION = /([,.;:()])/
// Steps often omit such a last word: "the sirloin" for sirloin steak, "the cinnamon" for cinnamon stick.
const OPTIONAL_LAST_WORDS = tokenizeText('steak sauce paste extract pod stick mushroom cheese seed sheet')
// Alone, such a last word more often means something else in a step: "the sauce", "the juices".
const AMBIGUOUS_LAST_WORDS = tokenizeText(
  'sauce paste powder juice fat white green leaf seed stick sheet round slice piece mix',
)

function stemWord(word) {
  return word
    .replace(/leaves$/, 'leaf')
    .replace(/(?<=..[^aeiou])(ies|y)$/, 'i')
    .replace(/(?<=o|ch|sh)es$|(?<!s)s$/, '')
}

/** @returns {string[]} The words of text without case, accents or plurals, and the punctuation between them. */
export function tokenizeText(text) {
  return text.split(PUNCTUATION).flatMap(part => (PUNCTUATION.test(part) ? part : splitWords(part).map(stemWord)))
}

function formatTerm(name) {
  return tokenizeText(name).join(' ')
}

/** @returns {string[]} "dried red chili" gives "red chili" and "chili"; "sirloin steak" gives "steak" and "sirloin". */
function getShortTerms(term) {
  const words = term.split(' ')
  const suffixes = words.slice(1).map((word, index) => words.slice(index + 1).join(' '))
  const prefixes = OPTIONAL_LAST_WORDS.includes(words.at(-1)) ? [words.slice(0, -1).join(' ')] : []
  return [...suffixes.filter(suffix => !AMBIGUOUS_LAST_WORDS.includes(suffix)), ...prefixes]
}

/**
 * @param {import('../catalog').RecipeIngredient & { name?: string }} row
 * @param {Map<string, import('../catalog').Ingredient>} ingredientsById
 * @returns {{ fullTerms: string[], shortTerms: string[] }} What a step may call row, as words joined by spaces.
 */
export function getIngredientTerms(row, ingredientsById) {
  const lineageIds = getLineageIds(row.ingredientId, ingredientsById)
  const [ingredient, ...ancestors] = lineageIds.map(id => ingredientsById.get(id))
  const typedName = row.name?.replace(/[,(].*| (for|to) .*/i, '')
  const fullTerms = [typedName, ingredient?.name].filter(Boolean).map(formatTerm)
  const otherNames = [...(ingredient?.aliases ?? []), ...ancestors.map(ancestor => ancestor.name)]
  const genericTerms = lineageIds.includes('beef') ? ['meat'] : []
  return {
    fullTerms,
    shortTerms: [...fullTerms.flatMap(getShortTerms), ...otherNames.map(formatTerm), ...genericTerms],
  }
}
