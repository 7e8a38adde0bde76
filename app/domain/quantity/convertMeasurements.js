import { convertLengths } from './convertSizes'
import { convertTemperatures } from './convertTemperatures'

/** Converts the temperatures and lengths in a step or a note. Neither scales with servings. */
export function convertMeasurements(text, unitSystem) {
  return convertLengths(convertTemperatures(text, unitSystem), unitSystem)
}
