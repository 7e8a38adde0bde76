import { convertTemperatures } from '../quantity/convertTemperatures'
import { formatIngredientRow } from '../quantity/formatIngredientRow'
import { formatList } from '../text'
import { findDurations } from './durations'
import { splitSentences } from './sentences'
import { findStepIngredients } from './stepIngredients'
import { buildTimerPresets } from './timers'

/**
 * @typedef {object} CookingStep
 * @property {string[]} sentences
 * @property {{ rowIndex: number, amount: string, name: string }[]} ingredients amount is empty at a later mention.
 * @property {import('./timers').TimerPreset[]} timerPresets
 */

function formatIngredientUse(row, { share, isRemainder }, amountOptions) {
  const scaleFactor = amountOptions.scaleFactor * (share || 1)
  const { amount, name } = formatIngredientRow(row, { ...amountOptions, scaleFactor })
  if (share === 0 || amount === '') {
    return { amount: '', name }
  }
  if (share === null) {
    return { amount: `${isRemainder ? 'the rest' : 'part'} of ${amount}`, name }
  }
  return { amount, name }
}

/**
 * @param {import('../catalog').Recipe} recipe
 * @param {{ catalog: import('../catalog').IndexedCatalog, unitSystem: 'metric' | 'us', servings: number }} options
 * @returns {{ steps: CookingStep[], ingredients: { amount: string, name: string, note: string | null }[] }}
 */
export function buildCookingGuide(recipe, { catalog, unitSystem, servings }) {
  const amountOptions = { catalog, unitSystem, scaleFactor: servings / recipe.servings }
  const usesByStep = findStepIngredients(recipe, catalog.ingredientsById)

  const steps = recipe.steps.map((text, stepIndex) => ({
    sentences: splitSentences(convertTemperatures(text, unitSystem)),
    ingredients: usesByStep[stepIndex].map(use => ({
      rowIndex: use.rowIndex,
      ...formatIngredientUse(recipe.ingredients[use.rowIndex], use, amountOptions),
    })),
    timerPresets: buildTimerPresets(recipe, stepIndex, findDurations(text)),
  }))
  return { steps, ingredients: recipe.ingredients.map(row => formatIngredientRow(row, amountOptions)) }
}

/** @returns {string} For example "You need 6 cloves of garlic, 2 onions and the flank steak." */
export function describeIngredients(ingredients) {
  if (ingredients.length === 0) {
    return 'This step needs no ingredients.'
  }
  const phrases = ingredients.map(({ amount, name }) => {
    const hasUnit = /\p{L}$/u.test(amount)
    return `${amount || 'the'} ${hasUnit ? 'of ' : ''}${name}`
  })
  return `You need ${formatList(phrases)}.`
}
