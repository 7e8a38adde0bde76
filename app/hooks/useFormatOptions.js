import { useCatalog } from './useCatalog'
import { useSettings } from './useSettings'

/** @returns The options that formatLine and formatIngredientRow require. */
export function useFormatOptions() {
  return { catalog: useCatalog(), unitSystem: useSettings().settings.units }
}
