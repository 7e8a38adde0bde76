export const MINUTE_MS = 60_000

export function buildTimerPreset(overrides) {
  return {
    id: 'seared-steak:0:0',
    recipeId: 'seared-steak',
    recipeName: 'Seared Steak',
    stepIndex: 0,
    verb: 'sear',
    durationSec: 180,
    ...overrides,
  }
}

/** By default, the timer was started at time 0. */
export function buildTimer(overrides) {
  return buildTimerPreset({ deadlineMs: 3 * MINUTE_MS, pausedAtMs: null, ...overrides })
}

export function buildProgress(overrides) {
  return { recipeId: 'seared-steak', servings: 4, stepIndex: 1, checkedRowIndexes: [], updatedAtMs: 0, ...overrides }
}
