import { parseQuantity } from '../quantity/parseQuantity'

const CLOCK_TIME = /^(\d+):([0-5]\d)$/
const HOURS = String.raw`([\p{N}.,/ ]+?) ?(?:hours?|hrs?|h)[.,]? ?(?:and )?`
const MINUTES = String.raw`(\d+) ?(?:(?:minutes?|mins?|m)\.?)?`
const TIME_WITH_UNITS = new RegExp(`^(?:${HOURS})?(?:${MINUTES})?$`, 'iu')

/**
 * @param {string} text Such as "90", "90 min", "1h30", "1:30" or "1½ hours". A number without a unit is minutes.
 * @returns {number} Whole minutes; 0 when text is blank, and NaN when it is not a single duration.
 */
export function parseTotalTime(text) {
  const normalizedText = text.trim().replace(/\s+/g, ' ')
  const match = normalizedText.match(CLOCK_TIME) ?? normalizedText.match(TIME_WITH_UNITS)
  if (!match) {
    return NaN
  }
  const [, hoursText = '0', minutesText = '0'] = match
  const hours = Number(hoursText) === 0 ? 0 : (parseQuantity(hoursText).quantity ?? NaN)
  return Math.round(hours * 60) + Number(minutesText)
}
