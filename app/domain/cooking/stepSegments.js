import { convertMeasurements } from '../quantity/convertMeasurements'
import { bindNumbersToUnits } from '../quantity/numbers'
import { findDurations } from './durations'
import { buildTimerPresets } from './timers'

/**
 * @param {import('../catalog').Recipe} recipe
 * @param {'metric' | 'us'} unitSystem
 * @returns {{ text: string, preset?: import('./timers').TimerPreset }[][]} Each step's text, split around its durations.
 */
export function buildStepSegments(recipe, unitSystem) {
  return recipe.steps.map((step, stepIndex) => {
    const text = convertMeasurements(step, unitSystem)
    const durations = findDurations(text)
    const presets = buildTimerPresets(recipe, stepIndex, durations)
    const sliceText = (startIndex, endIndex) => bindNumbersToUnits(text.slice(startIndex, endIndex))

    const leadingSegments = durations.flatMap(({ startIndex, endIndex }, durationIndex) => [
      { text: sliceText(durations[durationIndex - 1]?.endIndex, startIndex) },
      { text: sliceText(startIndex, endIndex), preset: presets[durationIndex] },
    ])
    return [...leadingSegments, { text: sliceText(durations.at(-1)?.endIndex) }]
  })
}
