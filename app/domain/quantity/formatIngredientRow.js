import { convertMeasurements } from './convertMeasurements'
import { formatAmount, WHOLE_UNIT_ID } from './formatAmount'

function getIngredientName(ingredient, amount) {
  const isCounted = amount?.unit.id === WHOLE_UNIT_ID
  const isPlural = isCounted ? amount.isPlural : ingredient.isPluralByMeasure
  return isPlural ? ingredient.pluralName : ingredient.name
}

/** A community row keeps its author's wording, unless that is the catalog's own name for the ingredient. */
function hasCatalogName(row, ingredient) {
  const catalogNames = [ingredient.name.toLowerCase(), ingredient.pluralName.toLowerCase()]
  return !row.name || catalogNames.includes(row.name.toLowerCase())
}

/**
 * @param {import('../catalog').RecipeIngredient & { name?: string }} row
 * @param {object} options Also takes the scaleFactor and isScaled options of formatAmount.
 * @param {import('../catalog').IndexedCatalog} options.catalog
 * @param {'metric' | 'us'} options.unitSystem
 * @returns {{ amount: string, name: string, note: string | null }} amount is empty for a row with no quantity.
 */
export function formatIngredientRow(row, { catalog, ...amountOptions }) {
  const amount = row.quantity === null ? null : formatAmount(row, { unitsById: catalog.unitsById, ...amountOptions })
  const ingredient = catalog.ingredientsById.get(row.ingredientId)

  return {
    amount: amount?.text ?? '',
    name: ingredient && hasCatalogName(row, ingredient) ? getIngredientName(ingredient, amount) : row.name,
    note: row.note && convertMeasurements(row.note, amountOptions.unitSystem),
  }
}
