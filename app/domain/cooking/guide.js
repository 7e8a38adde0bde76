import { convertMeasurements } from '../quantity/convertMeasurements'
import { formatIngredientRow } from '../quantity/formatIngredientRow'
import { formatList } from '../text'
import { findDurations } from './durations'
import { splitSentences } from './sentences'
import { formatSpokenText } from './spokenText'
import { findStepIngredients } from './stepIngredients'
import { buildTimerPresets } from './timers'

const OVERLAPPING_STEP = /^(meanwhile|while|in the meantime)\b/i

/**
 * @typedef {object} CookingStep
 * @property {string[]} sentences
 * @property {string[]} spokenSentences The same sentences in words. The first begins with the step's number.
 * @property {{ rowIndex: number, amount: string, name: string }[]} ingredients amount is empty at a later mention.
 * @property {import('./timers').TimerPreset[]} timerPresets
 * @property {boolean} overlapsNextStep Whether the next step is done during this one.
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

  const steps = recipe.steps.map((text, stepIndex) => {
    const sentences = splitSentences(convertMeasurements(text, unitSystem))
    const numberedSentences = [`Step ${stepIndex + 1}. ${sentences[0]}`, ...sentences.slice(1)]
    return {
      sentences,
      spokenSentences: numberedSentences.map(sentence => formatSpokenText(sentence, catalog.units)),
      ingredients: usesByStep[stepIndex].map(use => ({
        rowIndex: use.rowIndex,
        ...formatIngredientUse(recipe.ingredients[use.rowIndex], use, amountOptions),
      })),
      timerPresets: buildTimerPresets(recipe, stepIndex, findDurations(text)),
      overlapsNextStep: OVERLAPPING_STEP.test(recipe.steps[stepIndex + 1] ?? ''),
    }
  })
  return { steps, ingredients: recipe.ingredients.map(row => formatIngredientRow(row, amountOptions)) }
}

/** @returns {string} For example "You need 6 cloves of garlic, 2 onions and the flank steak." */
export function describeIngredients(ingredients, units) {
  if (ingredients.length === 0) {
    return 'This step needs no ingredients.'
  }
  const phrases = ingredients.map(({ amount, name }) => {
    const hasUnit = /\p{L}$/u.test(amount)
    return `${amount || 'the'} ${hasUnit ? 'of ' : ''}${name}`
  })
  return formatSpokenText(`You need ${formatList(phrases)}.`, units)
}
