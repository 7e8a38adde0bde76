import { capitalize } from './text'

/**
 * @param {import('./catalog').Ingredient} ingredient
 * @returns {string} The name as written with no amount beside it: "flank steak", but "peanuts".
 */
export function getGenericName({ name, pluralName, isPluralByMeasure }) {
  return isPluralByMeasure ? pluralName : name
}

/** @returns {string} The generic name as a title or a chip shows it: "Peanuts". */
export function getIngredientTitle(ingredient) {
  return capitalize(getGenericName(ingredient))
}
