import { getPresetTimers, getRemainingSec, getTimerStatus, isPresetIdle, sortTimers } from './timers'
import { describeTimer, formatSpokenDuration, formatTimerName } from './timerText'

const NO_TIMER_RESULT = { targets: [], reply: 'No timer is running.' }

/**
 * @typedef {object} TimerCommandContext
 * @property {import('./timers').Timer[]} timers Of every recipe, oldest first.
 * @property {import('./timers').TimerPreset[]} presets Of the current step.
 * @property {string | null} lastPresetId The preset that was started last.
 * @property {number} nowMs
 */

function resolveStart(preset) {
  if (!preset) {
    return { targets: [], reply: 'This step has no timer.' }
  }
  return {
    targets: [preset],
    reply: `${formatTimerName(preset)} timer set for ${formatSpokenDuration(preset.durationSec)}.`,
  }
}

function resolveTimeLeft({ timers, nowMs }) {
  const descriptions = sortTimers(timers).map(timer => describeTimer(timer, getRemainingSec(timer, nowMs)))
  return timers.length === 0 ? NO_TIMER_RESULT : { targets: [], reply: descriptions.join(' ') }
}

/** Starts the durations of a step in turn, and never resets one that still has time left. */
function resolveStartTimer({ timers, presets, lastPresetId, nowMs }) {
  const nextIndex = presets.findIndex(preset => preset.id === lastPresetId) + 1
  const idlePreset = [...presets.slice(nextIndex), ...presets].find(preset => isPresetIdle(timers, preset, nowMs))
  const areAllStarted = presets.length > 0 && !idlePreset
  return areAllStarted ? resolveTimeLeft({ timers: getPresetTimers(timers, presets), nowMs }) : resolveStart(idlePreset)
}

/** Applies to the expired timers; otherwise to the current step's newest timer; otherwise to the only timer. */
function resolveChange({ timers, presets, nowMs }, outcome) {
  if (timers.length === 0) {
    return NO_TIMER_RESULT
  }
  const targets = [
    timers.filter(timer => getTimerStatus(timer, nowMs) === 'expired'),
    getPresetTimers(timers, presets).slice(-1),
    timers.length === 1 ? timers : [],
  ].find(candidates => candidates.length > 0)

  if (!targets) {
    return { targets: [], reply: 'Several timers are running. Go to the step of the one you mean.' }
  }
  return { targets, reply: targets.map(timer => `${formatTimerName(timer)} timer ${outcome}.`).join(' ') }
}

const RESOLVER_BY_COMMAND = {
  startTimer: resolveStartTimer,
  restartTimer: ({ presets, lastPresetId }) =>
    resolveStart(presets.find(({ id }) => id === lastPresetId) ?? presets[0]),
  stopTimer: context => resolveChange(context, 'stopped'),
  extendTimer: context => resolveChange(context, 'has one more minute'),
  timeLeft: resolveTimeLeft,
}

export function isTimerCommand(command) {
  return command in RESOLVER_BY_COMMAND
}

/**
 * @param {keyof typeof RESOLVER_BY_COMMAND} command
 * @param {TimerCommandContext} context
 * @returns {{ targets: import('./timers').TimerPreset[], reply: string }} What command applies to, and what to say.
 */
export function resolveTimerCommand(command, context) {
  return RESOLVER_BY_COMMAND[command](context)
}
