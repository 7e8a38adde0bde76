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
