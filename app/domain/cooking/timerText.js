import { capitalize, formatCount } from '../text'

function splitSeconds(totalSec) {
  return { hour: Math.floor(totalSec / 3600), minute: Math.floor(totalSec / 60) % 60, second: totalSec % 60 }
}

/** @returns {string} For example "0:45", "5:00" or "1:30:00". */
export function formatClock(totalSec) {
  const { hour, minute, second } = splitSeconds(totalSec)
  const padDigits = value => String(value).padStart(2, '0')
  return hour > 0 ? `${hour}:${padDigits(minute)}:${padDigits(second)}` : `${minute}:${padDigits(second)}`
}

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
