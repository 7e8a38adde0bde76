import { formatIngredientRow } from '../quantity/formatIngredientRow'
import { DEFAULT_AISLE_ID, isTextLine, sumQuantities } from './lines'

/**
 * @typedef {object} ShoppingSection
 * @property {string} id
 * @property {string} title
 * @property {string | null} recipeId When set, the section shows only that recipe's quantity of each line.
 * @property {import('./lines').ShoppingLine[]} lines
 */

function hasLines(section) {
  return section.lines.length > 0
}

/** @returns {ShoppingSection[]} In the order of aisles. */
export function groupByAisle(lines, aisles) {
  const sectionsById = new Map(aisles.map(({ id, name }) => [id, { id, title: name, recipeId: null, lines: [] }]))
  for (const line of lines) {
    const section = sectionsById.get(line.aisle) ?? sectionsById.get(DEFAULT_AISLE_ID)
    section.lines.push(line)
  }
  return [...sectionsById.values()].filter(hasLines)
}

/** @returns {ShoppingSection[]} In alphabetical order, which moving a line cannot change; free-text lines last. */
export function groupByRecipe(lines) {
  const sectionsById = new Map()
  for (const line of lines) {
    for (const { recipeId, recipeName } of line.recipeQuantities) {
      const section = sectionsById.get(recipeId) ?? { id: recipeId, title: recipeName, recipeId, lines: [] }
      if (section.lines.at(-1) !== line) {
        section.lines.push(line)
      }
      sectionsById.set(recipeId, section)
    }
  }
  const recipeSections = [...sectionsById.values()].sort((first, second) => first.title.localeCompare(second.title))
  const textSection = { id: 'free-text', title: 'Your own items', recipeId: null, lines: lines.filter(isTextLine) }
  return [...recipeSections, textSection].filter(hasLines)
}

/**
 * @param {import('./lines').ShoppingLine} line
 * @param {object} options
 * @param {import('../catalog').IndexedCatalog} options.catalog
 * @param {'metric' | 'us'} options.unitSystem
 * @param {string | null} [options.recipeId] Limits the amount to the quantity of one recipe.
 * @returns {{ amount: string, name: string, text: string, otherRecipeNames: string[] }} otherRecipeNames lists the
 *   source recipes other than recipeId.
 */
export function formatLine(line, { catalog, unitSystem, recipeId = null }) {
  const sources = line.recipeQuantities.filter(source => recipeId === null || source.recipeId === recipeId)
  const otherSources = line.recipeQuantities.filter(source => source.recipeId !== recipeId)
  const row = {
    ingredientId: line.ingredientId,
    name: catalog.ingredientsById.get(line.ingredientId)?.name ?? line.label,
    quantity: sumQuantities(sources),
    unit: line.unit,
  }
  const isScaled = sources.some(source => source.isScaled)
  const { amount, name } = formatIngredientRow(row, { catalog, unitSystem, isScaled })

  return {
    amount,
    name,
    text: `${amount} ${name}`.trim(),
    otherRecipeNames: [...new Set(otherSources.map(source => source.recipeName))].sort(),
  }
}

/**
 * @param {ShoppingSection[]} sections
 * @param {{ catalog: import('../catalog').IndexedCatalog, unitSystem: 'metric' | 'us' }} formatOptions
 */
export function formatShareText(sections, formatOptions) {
  const paragraphs = sections.map(({ title, recipeId, lines }) => {
    const rows = lines.map(
      line => `${line.checked ? '✓' : '•'} ${formatLine(line, { ...formatOptions, recipeId }).text}`,
    )
    return [title, ...rows].join('\n')
  })
  return ['Shopping list', ...paragraphs].join('\n\n')
}
