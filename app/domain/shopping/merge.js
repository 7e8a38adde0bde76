import { indexById } from '../catalog'
import { createRecipeLines, isTextLine, sumQuantities } from './lines'

// The same quantities summed in another order can differ by a floating-point error.
const QUANTITY_TOLERANCE = 1e-6

export function hasSameSource(first, second) {
  return first.recipeId === second.recipeId && first.planDate === second.planDate
}

export function hasLargerTotal(line, otherLine) {
  const [total, otherTotal] = [line, otherLine].map(({ recipeQuantities }) => sumQuantities(recipeQuantities) ?? 0)
  return total > otherTotal + QUANTITY_TOLERANCE
}

function addRecipeQuantity(recipeQuantities, addition) {
  const existing = recipeQuantities.find(recipeQuantity => hasSameSource(recipeQuantity, addition))
  if (!existing) {
    return [...recipeQuantities, addition]
  }
  const sum = {
    ...addition,
    quantity: sumQuantities([existing, addition]),
    isScaled: existing.isScaled || addition.isScaled,
  }
  return recipeQuantities.map(recipeQuantity => (recipeQuantity === existing ? sum : recipeQuantity))
}

/** A line goes after the last line of its ingredient, so that "40 g ginger" and "1 tbsp ginger" are adjacent. */
function getInsertionIndex(lines, { ingredientId }) {
  const siblingIndex = ingredientId === null ? -1 : lines.findLastIndex(line => line.ingredientId === ingredientId)
  return siblingIndex === -1 ? lines.length : siblingIndex + 1
}

function mergeLines(lines, newLines) {
  const orderedLines = [...lines]
  const linesById = indexById(lines)
  for (const newLine of newLines) {
    const line = linesById.get(newLine.id)
    if (line) {
      const recipeQuantities = newLine.recipeQuantities.reduce(addRecipeQuantity, line.recipeQuantities)
      linesById.set(line.id, { ...line, recipeQuantities })
    } else {
      linesById.set(newLine.id, newLine)
      orderedLines.splice(getInsertionIndex(orderedLines, newLine), 0, newLine)
    }
  }
  return orderedLines.map(({ id }) => linesById.get(id))
}

function uncheckIncreasedLines(lines, previousLines) {
  const previousLinesById = indexById(previousLines)
  return lines.map(line =>
    line.checked && hasLargerTotal(line, previousLinesById.get(line.id)) ? { ...line, checked: false } : line,
  )
}

/**
 * Inserts newLines, adding the quantities of lines with equal ids. A checked line whose total increases is unchecked.
 *
 * @param {import('./lines').ShoppingLine[]} lines
 * @param {import('./lines').ShoppingLine[]} newLines Unchecked.
 */
export function addLines(lines, newLines) {
  return uncheckIncreasedLines(mergeLines(lines, newLines), lines)
}

/**
 * Replaces the quantities that were added for dates by those of meals. A line that is still needed keeps its index,
 * and stays checked unless its total increases. A meal whose recipe left the catalog keeps its listed quantities.
 *
 * @param {import('./lines').ShoppingLine[]} lines
 * @param {object} options
 * @param {string[]} options.dates
 * @param {import('../plan/entries').Meal[]} options.meals
 * @param {import('../catalog').IndexedCatalog} options.catalog
 */
export function replacePlannedLines(lines, { dates, meals, catalog }) {
  const plannedLines = meals.flatMap(({ entry, recipe }) =>
    recipe ? createRecipeLines(recipe, { catalog, servings: entry.servings, planDate: entry.date }) : [],
  )
  const plannedLineIds = new Set(plannedLines.map(line => line.id))
  const unavailableEntries = meals.filter(meal => !meal.recipe).map(meal => meal.entry)
  const isKept = ({ planDate, recipeId }) =>
    !dates.includes(planDate) ||
    unavailableEntries.some(entry => entry.date === planDate && entry.recipeId === recipeId)

  const remainingLines = lines.flatMap(line => {
    const recipeQuantities = line.recipeQuantities.filter(isKept)
    const isNeeded = recipeQuantities.length > 0 || isTextLine(line) || plannedLineIds.has(line.id)
    return isNeeded ? [{ ...line, recipeQuantities }] : []
  })
  return uncheckIncreasedLines(mergeLines(remainingLines, plannedLines), lines)
}
