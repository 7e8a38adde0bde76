import { convertAmount, needsConversion } from '../quantity/convertAmount'
import { formatIngredientRow } from '../quantity/formatIngredientRow'
import { sumQuantities } from './lines'

/** A metric total moves to the larger unit without rounding, so 500 g and 750 g make 1.25 kg. */
function getTotalAmount(sources, unit) {
  const amount = { quantity: sumQuantities(sources), unit }
  return needsConversion(unit, 'metric') ? amount : convertAmount(amount, 'metric')
}

function formatCaption(line, recipeId) {
  const otherSources = line.recipeQuantities.filter(source => source.recipeId !== recipeId)
  const names = [...new Set(otherSources.map(source => source.recipeName))].sort().join(', ')
  return recipeId !== null && names ? `Also in ${names}` : names
}

/**
 * @param {import('./lines').ShoppingLine} line
 * @param {object} options
 * @param {import('../catalog').IndexedCatalog} options.catalog
 * @param {'metric' | 'us'} options.unitSystem
 * @param {string | null} [options.recipeId] Limits the amount to the quantity of one recipe.
 * @returns {{ amount: string, name: string, text: string, caption: string }} caption names the source recipes other
 *   than recipeId.
 */
export function formatLine(line, { catalog, unitSystem, recipeId = null }) {
  const sources = line.recipeQuantities.filter(source => recipeId === null || source.recipeId === recipeId)
  const row = {
    ingredientId: line.ingredientId,
    name: catalog.ingredientsById.get(line.ingredientId)?.name ?? line.label,
    ...getTotalAmount(sources, line.unit),
  }
  const isScaled = sources.some(source => source.isScaled)
  const { amount, name } = formatIngredientRow(row, { catalog, unitSystem, isScaled })

  return { amount, name, text: `${amount} ${name}`.trim(), caption: formatCaption(line, recipeId) }
}

/**
 * @param {import('./sections').ShoppingSection[]} sections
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
