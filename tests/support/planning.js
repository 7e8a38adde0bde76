import { getGenericName } from '../../app/domain/ingredientNames'
import { shiftDate } from '../../app/domain/plan/dates'
import { MEAL_SLOTS } from '../../app/domain/plan/entries'
import { formatLine } from '../../app/domain/shopping/format'
import { createRecipeLines, createTextLine } from '../../app/domain/shopping/lines'
import { addLines } from '../../app/domain/shopping/merge'
import { catalog } from './catalog'
import { buildIngredientRow, buildRecipe } from './factories'

/** @param {[quantity: number | null, unit: string | null, ingredientId: string][]} amounts */
export function buildRecipeWith(name, ...amounts) {
  const ingredients = amounts.map(([quantity, unit, ingredientId]) =>
    buildIngredientRow({ ingredientId, quantity, unit }),
  )
  return buildRecipe({ id: name.toLowerCase(), name, ingredients })
}

export function addRecipe(lines, recipe, options) {
  return addLines(lines, createRecipeLines(recipe, { catalog, ...options }))
}

export function buildShoppingList(...recipes) {
  return recipes.reduce((lines, recipe) => addRecipe(lines, recipe), [])
}

export function buildCatalogList(...recipeIds) {
  return buildShoppingList(...recipeIds.map(recipeId => catalog.recipesById.get(recipeId)))
}

export function buildTextLine(text, overrides) {
  return { ...createTextLine(text, { id: text, catalog }), ...overrides }
}

/** @returns Free-text lines labelled "Item 1", "Item 2" and so on. */
export function buildNumberedLines(lineCount) {
  return Array.from({ length: lineCount }, (_, index) => buildTextLine(`Item ${index + 1}`))
}

export function formatLines(lines, options) {
  return lines.map(line => formatLine(line, { catalog, unitSystem: 'metric', ...options }).text)
}

export function buildPlanEntry(overrides) {
  return {
    id: 'entry-1',
    date: '2027-01-11',
    slot: 'dinner',
    recipeId: 'mongolian-beef',
    recipeName: 'Mongolian Beef',
    servings: 4,
    ...overrides,
  }
}

/** @param {[date: string, slot: string, recipeId: string, servings?: number][]} meals */
export function buildMenuPlan(...meals) {
  return meals.map(([date, slot, recipeId, servings]) => {
    const recipe = catalog.recipesById.get(recipeId)
    return {
      id: `${date}-${slot}`,
      date,
      slot,
      recipeId,
      recipeName: recipe.name,
      servings: servings ?? recipe.servings,
    }
  })
}

/** @returns A plan with every slot filled, cycling through the catalog. */
export function buildFullPlan(firstDate, dayCount) {
  const dates = Array.from({ length: dayCount }, (_, dayIndex) => shiftDate(firstDate, dayIndex))
  const slots = dates.flatMap(date => MEAL_SLOTS.map(slot => [date, slot]))
  return slots.flatMap((slot, index) => buildMenuPlan([...slot, catalog.recipes[index % catalog.recipes.length].id]))
}

export function buildPantry(...ingredientIds) {
  return ingredientIds.map((ingredientId, index) => ({
    ingredientId,
    name: getGenericName(catalog.ingredientsById.get(ingredientId) ?? { name: ingredientId }),
    addedAt: new Date(Date.UTC(2027, 0, 1, 0, index)).toISOString(),
  }))
}
