import { convertTemperatures } from '../quantity/convertTemperatures'
import { findDurations } from './durations'
import { buildTimerPresets } from './timers'

/**
 * @param {import('../catalog').Recipe} recipe
 * @param {'metric' | 'us'} unitSystem
 * @returns {{ text: string, preset?: import('./timers').TimerPreset }[][]} Each step's text, split around its durations.
 */
export function buildStepSegments(recipe, unitSystem) {
  return recipe.steps.map((step, stepIndex) => {
    const text = convertTemperatures(step, unitSystem)
    const durations = findDurations(text)
    const presets = buildTimerPresets(recipe, stepIndex, durations)

    const leadingSegments = durations.flatMap(({ startIndex, endIndex }, durationIndex) => [
      { text: text.slice(durations[durationIndex - 1]?.endIndex, startIndex) },
      { text: text.slice(startIndex, endIndex), preset: presets[durationIndex] },
    ])
    return [...leadingSegments, { text: text.slice(durations.at(-1)?.endIndex) }]
  })
}
