import { formatFraction } from './formatNumber'

const MILLIMETERS_PER_INCH = 25.4
const MILLIMETERS_PER_UNIT = { mm: 1, cm: 10 }
const NUMBER = /\d+(?:[.,]\d+)?/g
// One length, a range or a pair of sides: "2.5 cm", "2-3 cm", "33 × 23 cm".
const LENGTHS = /(?<![\d.,/])(\d+(?:[.,]\d+)?(?:(?: ?[-–×x] ?| to | by )\d+(?:[.,]\d+)?){0,2}) ?(mm|cm)\b/g
// Before a noun the unit is a modifier, "1-inch cubes"; otherwise it is "2 inches thick".
const FOLLOWING_NOUN =
  /^ (?!(?:thick|wide|long|high|deep|apart|across|each|of|in|on|at|to|from|with|between|and|or)\b)\p{L}/u
const LITERS = /(?<=\d) l\b/gi

/** Rounds to an eighth of an inch below ½ inch, a quarter below 4 inches, and a whole inch above. */
function formatInches(millimeters) {
  const inches = millimeters / MILLIMETERS_PER_INCH
  if (inches >= 4) {
    return String(Math.round(inches))
  }
  const partsPerInch = inches < 0.5 ? 8 : 4
  return formatFraction(Math.max(1, Math.round(inches * partsPerInch)) / partsPerInch)
}

/** @returns {string} text, with its metric lengths in inches when unitSystem is 'us'. */
export function convertLengths(text, unitSystem) {
  if (unitSystem === 'metric') {
    return text
  }
  return text.replace(LENGTHS, (match, numbersText, unit, offset) => {
    const inchesText = numbersText.replace(NUMBER, number =>
      formatInches(Number(number.replace(',', '.')) * MILLIMETERS_PER_UNIT[unit]),
    )
    if (FOLLOWING_NOUN.test(text.slice(offset + match.length))) {
      return `${inchesText}-inch`
    }
    const isSingular = /^(1|\p{No})$/u.test(inchesText)
    return `${inchesText} ${isSingular ? 'inch' : 'inches'}`
  })
}

/** A pot's size is nominal and a quart is 0.95 liters, so a 6 L pot is sold as a 6-quart one. */
export function convertCookwareSizes(text, unitSystem) {
  return unitSystem === 'metric' ? text : convertLengths(text, unitSystem).replace(LITERS, '-quart')
}
