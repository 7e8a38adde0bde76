import { createRecipeLines, createTextLine } from '../../app/domain/shopping/lines'
import { addLines } from '../../app/domain/shopping/merge'
import { formatLine } from '../../app/domain/shopping/sections'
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

export function buildTextLine(text, overrides) {
  return { ...createTextLine(text, { id: text, catalog }), ...overrides }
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

export function buildPantry(...ingredientIds) {
  return ingredientIds.map((ingredientId, index) => ({
    ingredientId,
    name: catalog.ingredientsById.get(ingredientId)?.name ?? ingredientId,
    addedAt: new Date(Date.UTC(2027, 0, 1, 0, index)).toISOString(),
  }))
}
