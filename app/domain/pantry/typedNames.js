import { indexById } from '../catalog'
import { removeAmount } from '../removeAmount'
import { suggestIngredients } from '../search/suggestions'

/** @typedef {{ text: string, suggestions: ReturnType<typeof suggestIngredients> }} TypedName */

// A comma between two digits is a decimal mark.
const NAME_SEPARATOR = /(?<!\d),|,(?!\d)|[;&]| and /i

/**
 * @param {string} text One name, or several, as in "beef, onion and garlic".
 * @returns {TypedName[]} A single name has all its suggestions; each of several has only its best.
 */
export function parseTypedNames(searchIndex, text) {
  const names = text.split(NAME_SEPARATOR).flatMap(name => name.trim() || [])
  return names.map(name => {
    const suggestions = suggestIngredients(searchIndex, removeAmount(name))
    return { text: name, suggestions: names.length === 1 ? suggestions : suggestions.slice(0, 1) }
  })
}

/** @returns The distinct suggestions of typedNames, up to maxPerName from each. */
export function listSuggestions(typedNames, maxPerName = Infinity) {
  return [...indexById(typedNames.flatMap(name => name.suggestions.slice(0, maxPerName))).values()]
}

/** @returns {string} The names that none of addedIngredients accounts for. */
export function getRemainingText(typedNames, addedIngredients) {
  const addedById = indexById(addedIngredients)
  const remainingNames = typedNames.filter(name => !name.suggestions.some(({ id }) => addedById.has(id)))
  return remainingNames.map(name => name.text).join(', ')
}
