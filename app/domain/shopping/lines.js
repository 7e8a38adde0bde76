import { memoizeByCatalog } from '../memoizeByCatalog'
import { WHOLE_UNIT_ID } from '../quantity/formatAmount'
import { formatIngredientRow } from '../quantity/formatIngredientRow'
import { removeAmount } from '../removeAmount'
import { normalizeText } from '../search/words'

/**
 * @typedef {object} RecipeQuantity What one recipe contributes to a line.
 * @property {string} recipeId
 * @property {string} recipeName
 * @property {string | null} planDate The date of the plan entry; null when the recipe was added directly.
 * @property {number | null} quantity Not rounded, in the unit of the line.
 * @property {boolean} isScaled
 *
 * @typedef {object} ShoppingLine The position of a line is its index in the list.
 * @property {string} id Lines with equal ids merge.
 * @property {string | null} ingredientId
 * @property {string} label Shown when ingredientId is null or no longer in the catalog.
 * @property {string} aisle
 * @property {string | null} unit Null when the line has no quantity.
 * @property {boolean} checked
 * @property {RecipeQuantity[]} recipeQuantities Empty for a free-text line.
 */

export const DEFAULT_AISLE_ID = 'other'
/** Holds the recipe rows whose ingredient has isStaple, such as salt and pepper. */
export const STAPLES_AISLE = { id: 'staples', name: 'Probably at home' }
export const MAX_LABEL_LENGTH = 100
const WATER_INGREDIENT_ID = 'water'

/** @returns {import('../catalog').RecipeIngredient[]} recipe.ingredients without water. */
export function getPurchasableRows(recipe) {
  return recipe.ingredients.filter(row => row.ingredientId !== WATER_INGREDIENT_ID)
}

export function isTextLine(line) {
  return line.recipeQuantities.length === 0
}

export function getRecipeLines(lines, recipeId) {
  return lines.filter(line => line.recipeQuantities.some(source => source.recipeId === recipeId))
}

/** @returns {number | null} Null when no element of recipeQuantities has a quantity. */
export function sumQuantities(recipeQuantities) {
  return recipeQuantities.reduce((total, { quantity }) => (quantity === null ? total : (total ?? 0) + quantity), null)
}

function getAisleId(ingredient) {
  return ingredient?.isStaple ? STAPLES_AISLE.id : (ingredient?.aisle ?? DEFAULT_AISLE_ID)
}

/** A community row with no ingredientId is free text, so its id is unique to its recipe. */
function getLineId(recipe, row) {
  return `${row.ingredientId ?? `${recipe.id}:${row.name}`}:${row.unit ?? ''}`
}

/**
 * Sets the unit that a line stores. A count with a pieceUnit takes that unit if the catalog has it ("3 cloves garlic"),
 * and otherwise becomes free text ("4 lime wedges").
 */
function resolveUnit(row, { ingredientsById, unitsById }) {
  const unit = row.quantity === null ? null : (row.unit ?? WHOLE_UNIT_ID)
  if (unit !== WHOLE_UNIT_ID || !row.pieceUnit) {
    return { ...row, unit }
  }
  const ingredient = ingredientsById.get(row.ingredientId)
  return ingredient && unitsById.has(row.pieceUnit)
    ? { ...row, unit: row.pieceUnit, name: ingredient.name }
    : { ...row, unit, ingredientId: null }
}

/**
 * @param {import('../catalog').Recipe} recipe
 * @param {object} options
 * @param {import('../catalog').IndexedCatalog} options.catalog
 * @param {import('../catalog').RecipeIngredient[]} [options.rows] A subset of getPurchasableRows(recipe).
 * @param {number} [options.servings]
 * @param {string | null} [options.planDate]
 * @returns {ShoppingLine[]} One line per row, not merged.
 */
export function createRecipeLines(
  recipe,
  { catalog, rows = getPurchasableRows(recipe), servings = recipe.servings, planDate = null },
) {
  const source = { recipeId: recipe.id, recipeName: recipe.name, planDate, isScaled: servings !== recipe.servings }

  return rows.map(recipeRow => {
    const row = resolveUnit(recipeRow, catalog)
    const quantity = row.quantity === null ? null : (row.quantity * servings) / recipe.servings
    return {
      id: getLineId(recipe, row),
      ingredientId: row.ingredientId,
      label: formatIngredientRow({ ...row, quantity }, { catalog, unitSystem: 'metric' }).name,
      aisle: getAisleId(catalog.ingredientsById.get(recipeRow.ingredientId)),
      unit: row.unit,
      checked: false,
      recipeQuantities: [{ ...source, quantity }],
    }
  })
}

const getAisleIdsByName = memoizeByCatalog(({ ingredients }) => {
  const entries = ingredients.flatMap(({ name, pluralName, aliases, aisle }) =>
    [name, pluralName, ...aliases].map(knownName => [normalizeText(knownName), aisle]),
  )
  return new Map(entries)
})

/**
 * @param {string} text Not blank.
 * @returns {ShoppingLine} In the aisle of the ingredient that text names, as in "2 lemons", if there is one.
 */
export function createTextLine(text, { id, catalog }) {
  const label = text.trim().replace(/\s+/g, ' ')
  const aisle = getAisleIdsByName(catalog).get(normalizeText(removeAmount(label))) ?? DEFAULT_AISLE_ID
  return { id, ingredientId: null, label, aisle, unit: null, checked: false, recipeQuantities: [] }
}

export function toggleLine(lines, lineId) {
  return lines.map(line => (line.id === lineId ? { ...line, checked: !line.checked } : line))
}

/** Moves the line with lineId to the index of the line with targetLineId. */
export function moveLine(lines, lineId, targetLineId) {
  const movedLine = lines.find(line => line.id === lineId)
  const targetIndex = lines.findIndex(line => line.id === targetLineId)
  if (!movedLine || targetIndex === -1) {
    return lines
  }
  const otherLines = lines.filter(line => line !== movedLine)
  return [...otherLines.slice(0, targetIndex), movedLine, ...otherLines.slice(targetIndex)]
}
