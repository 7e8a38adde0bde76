export function capitalize(text) {
  return text.charAt(0).toUpperCase() + text.slice(1)
}

/** @returns {string} For example "1 recipe" or "2 recipes". */
export function formatCount(count, noun) {
  return `${count} ${noun}${count === 1 ? '' : 's'}`
}

/** @returns {string} For example "rice, eggs and milk". */
export function formatList(words) {
  if (words.length < 2) {
    return words.join('')
  }
  return `${words.slice(0, -1).join(', ')} and ${words.at(-1)}`
}

/** @returns {string} For example "45 min", "2 hr" or "1 hr 30 min". */
export function formatMinutes(totalMinutes) {
  const hours = Math.floor(totalMinutes / 60)
  const minutes = totalMinutes % 60
  if (hours === 0) {
    return `${minutes} min`
  }
  return minutes === 0 ? `${hours} hr` : `${hours} hr ${minutes} min`
}

export function splitSeconds(totalSec) {
  return { hour: Math.floor(totalSec / 3600), minute: Math.floor(totalSec / 60) % 60, second: totalSec % 60 }
}

/** @returns {string} For example "0:45", "5:00" or "1:30:00". */
export function formatClock(totalSec) {
  const { hour, minute, second } = splitSeconds(totalSec)
  const padDigits = value => String(value).padStart(2, '0')
  return hour > 0 ? `${hour}:${padDigits(minute)}:${padDigits(second)}` : `${minute}:${padDigits(second)}`
}
