/**
 * @param {import('./catalog').Ingredient} ingredient
 * @returns {string} The name as written with no amount beside it: "flank steak", but "peanuts".
 */
export function getGenericName({ name, pluralName, isPluralByMeasure }) {
  return isPluralByMeasure ? pluralName : name
}
