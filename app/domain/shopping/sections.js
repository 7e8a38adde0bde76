import { groupByKeys } from '../groupByKeys'
import { DEFAULT_AISLE_ID, isTextLine, STAPLES_AISLE } from './lines'

/**
 * @typedef {object} ShoppingSection
 * @property {string} id
 * @property {string} title
 * @property {string | null} recipeId When set, the section shows only that recipe's quantity of each line.
 * @property {import('./lines').ShoppingLine[]} lines
 *
 * @typedef {object} ShoppingRow A line as one section shows it.
 * @property {import('./lines').ShoppingLine} line
 * @property {string | null} recipeId
 * @property {string | undefined} previousLineId
 * @property {string | undefined} nextLineId
 *
 * @typedef {object} ShoppingListItem
 * @property {string} id
 * @property {'heading' | 'row'} type
 * @property {ShoppingSection} section
 * @property {ShoppingRow} [row]
 * @property {number} [rowIndex] The index of row.line in section.lines.
 */

function hasLines(section) {
  return section.lines.length > 0
}

/** @returns {ShoppingSection[]} In the order of catalogAisles, then the staples. */
export function groupByAisle(lines, catalogAisles) {
  const aisles = [...catalogAisles, STAPLES_AISLE]
  const aisleIds = new Set(aisles.map(aisle => aisle.id))
  const linesByAisleId = groupByKeys(lines, line => [aisleIds.has(line.aisle) ? line.aisle : DEFAULT_AISLE_ID])
  return aisles
    .map(({ id, name }) => ({ id, title: name, recipeId: null, lines: linesByAisleId.get(id) ?? [] }))
    .filter(hasLines)
}

function createRecipeSection([recipeId, lines]) {
  const { recipeName } = lines[0].recipeQuantities.find(source => source.recipeId === recipeId)
  return { id: recipeId, title: recipeName, recipeId, lines }
}

/** @returns {ShoppingSection[]} In alphabetical order, which moving a line cannot change; free-text lines last. */
export function groupByRecipe(lines) {
  const linesByRecipeId = groupByKeys(lines, line => line.recipeQuantities.map(source => source.recipeId))
  const recipeSections = [...linesByRecipeId]
    .map(createRecipeSection)
    .sort((first, second) => first.title.localeCompare(second.title))
  const textSection = { id: 'free-text', title: 'Your own items', recipeId: null, lines: lines.filter(isTextLine) }
  return [...recipeSections, textSection].filter(hasLines)
}

function createRowItem(section, line, rowIndex) {
  const { recipeId, lines } = section
  const row = { line, recipeId, previousLineId: lines[rowIndex - 1]?.id, nextLineId: lines[rowIndex + 1]?.id }
  return { id: `${section.id}/${line.id}`, type: 'row', section, row, rowIndex }
}

/** @returns {ShoppingListItem[]} The heading of each section followed by its rows. */
export function flattenSections(sections) {
  return sections.flatMap(section => [
    { id: section.id, type: 'heading', section },
    ...section.lines.map((line, rowIndex) => createRowItem(section, line, rowIndex)),
  ])
}
