import { capitalize, formatCount, splitSeconds } from '../text'

/** @returns {string} For example "1 hour 30 minutes". */
export function formatSpokenDuration(totalSec) {
  return Object.entries(splitSeconds(totalSec))
    .filter(([, count]) => count > 0)
    .map(([unitName, count]) => formatCount(count, unitName))
    .join(' ')
}

/** @returns {string} For example "Simmer", or "Step 3" for a timer with no verb. */
export function formatTimerName({ verb, stepIndex }) {
  return verb ? capitalize(verb) : `Step ${stepIndex + 1}`
}

/** @returns {string} For example "Beef Pho, step 4". */
export function formatTimerSource({ recipeName, stepIndex }) {
  return `${recipeName}, step ${stepIndex + 1}`
}

export function formatTimerAlert(timer) {
  return `${formatTimerName(timer)} timer for ${timer.recipeName} is done.`
}

/** @returns {string} For example "Simmer timer: 2 minutes left." */
export function describeTimer(timer, remainingSec) {
  if (remainingSec === 0) {
    return formatTimerAlert(timer)
  }
  const pauseNote = timer.pausedAtMs === null ? '' : ', paused'
  return `${formatTimerName(timer)} timer: ${formatSpokenDuration(remainingSec)} left${pauseNote}.`
}

/** @returns {string} For example, with formatClock, "Start 2:00 simmer timer". */
export function formatStartLabel({ durationSec, verb }, formatDuration) {
  return `Start ${formatDuration(durationSec)} ${verb ? `${verb} timer` : 'timer'}`
}

/** @returns {{ id: string, title: string, body: string, deadlineMs: number }[]} One for each timer that is not paused. */
export function buildTimerNotifications(timers) {
  return timers
    .filter(timer => timer.pausedAtMs === null)
    .map(timer => ({
      id: timer.id,
      title: `${formatTimerName(timer)} timer is done`,
      body: formatTimerSource(timer),
      deadlineMs: timer.deadlineMs,
    }))
}
