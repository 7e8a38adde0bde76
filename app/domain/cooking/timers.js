const EXTENSION_MS = 60_000
// A timer that nobody dismisses alerts at these times after its deadline.
const ALERT_OFFSETS_MS = [0, 30_000, 60_000]

/**
 * @typedef {object} TimerPreset A duration in a step, ready to start.
 * @property {string} id The same for every run of this duration.
 * @property {string} recipeId
 * @property {string} recipeName
 * @property {number} stepIndex
 * @property {string | null} verb
 * @property {number} durationSec
 *
 * @typedef {TimerPreset & { deadlineMs: number, pausedAtMs: number | null }} Timer Times are Unix milliseconds.
 */

/**
 * @param {import('../catalog').Recipe} recipe
 * @param {number} stepIndex
 * @param {import('./durations').Duration[]} durations Those of the step.
 * @returns {TimerPreset[]}
 */
export function buildTimerPresets(recipe, stepIndex, durations) {
  return durations.map(({ verb, durationSec }, durationIndex) => ({
    id: `${recipe.id}:${stepIndex}:${durationIndex}`,
    recipeId: recipe.id,
    recipeName: recipe.name,
    stepIndex,
    verb,
    durationSec,
  }))
}

/** @returns {number} Whole seconds, rounded up; 0 after the deadline. */
export function getRemainingSec(timer, nowMs) {
  return Math.max(Math.ceil((timer.deadlineMs - (timer.pausedAtMs ?? nowMs)) / 1000), 0)
}

/** @returns {'running' | 'paused' | 'expired'} */
export function getTimerStatus(timer, nowMs) {
  if (timer.pausedAtMs !== null) {
    return 'paused'
  }
  return timer.deadlineMs > nowMs ? 'running' : 'expired'
}

/** @returns {Timer[]} Expired timers, then running ones by deadline, then paused ones. */
export function sortTimers(timers) {
  const isPaused = timer => timer.pausedAtMs !== null
  return [...timers].sort((first, second) => isPaused(first) - isPaused(second) || first.deadlineMs - second.deadlineMs)
}

/** @returns {Timer[]} The timers that were started from one of presets, oldest first. */
export function getPresetTimers(timers, presets) {
  return timers.filter(timer => presets.some(preset => preset.id === timer.id))
}

/** @returns {boolean} Whether preset has no timer with time left. */
export function isPresetIdle(timers, preset, nowMs) {
  return getPresetTimers(timers, [preset]).every(timer => getTimerStatus(timer, nowMs) === 'expired')
}

/** @returns {number[]} The delay in milliseconds until each alert that is still due. */
export function getAlertDelays(deadlineMs, nowMs) {
  return ALERT_OFFSETS_MS.map(offsetMs => deadlineMs + offsetMs - nowMs).filter(delayMs => delayMs >= 0)
}

/** Replaces an earlier run of preset, and removes the expired timers with the same recipeId. */
export function startTimer(timers, preset, nowMs) {
  const keptTimers = timers.filter(
    timer => timer.recipeId !== preset.recipeId || getTimerStatus(timer, nowMs) !== 'expired',
  )
  return upsertTimer(keptTimers, { ...preset, deadlineMs: nowMs + preset.durationSec * 1000, pausedAtMs: null })
}

export function upsertTimer(timers, timer) {
  return [...stopTimer(timers, timer), timer]
}

export function stopTimer(timers, { id }) {
  return timers.filter(timer => timer.id !== id)
}

function updateTimer(timers, id, getChanges) {
  return timers.map(timer => (timer.id === id ? { ...timer, ...getChanges(timer) } : timer))
}

export function pauseTimer(timers, { id }, nowMs) {
  return updateTimer(timers, id, timer => (getTimerStatus(timer, nowMs) === 'running' ? { pausedAtMs: nowMs } : {}))
}

export function resumeTimer(timers, { id }, nowMs) {
  return updateTimer(timers, id, ({ deadlineMs, pausedAtMs }) => ({
    deadlineMs: deadlineMs + nowMs - (pausedAtMs ?? nowMs),
    pausedAtMs: null,
  }))
}

/** Adds a minute. An expired timer gets a full minute from nowMs. */
export function extendTimer(timers, { id }, nowMs) {
  return updateTimer(timers, id, ({ deadlineMs, pausedAtMs }) => ({
    deadlineMs: Math.max(deadlineMs, pausedAtMs ?? nowMs) + EXTENSION_MS,
  }))
}
