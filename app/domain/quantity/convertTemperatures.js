const OVEN_MIN_CELSIUS = 120
// A number further than this from the temperature is something else, such as the gas mark in "gas 4/180 °C".
const MAX_RANGE_WIDTH_DEGREES = 100
// A hyphen directly after a word is not a minus sign.
const DEGREES = String.raw`(?:(?<![a-z])[-−])?\d{1,3}(?:[.,]\d)?`
const RANGE_SEPARATOR = ' ?[-–/] ?| to | and | or '
// Without a degree mark only 3 digits count ("350F"), since "12 C" can mean cups.
const DEGREE_MARK = String.raw` ?[°º] ?| degrees |(?<=\d{3}) ?`
// One temperature or a range, such as "200 °C", "180-200°C" or "350 degrees F".
const TEMPERATURE = new RegExp(
  String.raw`(?<![\d.,])(?:(${DEGREES})(${RANGE_SEPARATOR}))?(${DEGREES})(?:${DEGREE_MARK})(C|F)(?:elsius|ahrenheit)?\b`,
  'gi',
)

function parseDegrees(text) {
  return Number(text.replace('−', '-').replace(',', '.'))
}

function roundToMultiple(value, step) {
  return Math.round(value / step) * step
}

function convertToFahrenheit(celsius) {
  return roundToMultiple(celsius * 1.8 + 32, celsius >= OVEN_MIN_CELSIUS ? 25 : 5)
}

function convertToCelsius(fahrenheit) {
  const celsius = (fahrenheit - 32) / 1.8
  return roundToMultiple(celsius, celsius >= OVEN_MIN_CELSIUS ? 5 : 1)
}

const SCALES = {
  metric: { symbol: 'C', convertDegrees: convertToCelsius },
  us: { symbol: 'F', convertDegrees: convertToFahrenheit },
}

/**
 * @param {string} text
 * @param {'metric' | 'us'} unitSystem
 * @returns {string} text with each temperature on the scale of unitSystem. Text that already uses that scale, such as
 *   "200 °C (400 °F)", stays as written.
 */
export function convertTemperatures(text, unitSystem) {
  const { symbol, convertDegrees } = SCALES[unitSystem]
  const writtenSymbols = Array.from(text.matchAll(TEMPERATURE), match => match.at(-1).toUpperCase())
  if (writtenSymbols.includes(symbol)) {
    return text
  }

  return text.replace(TEMPERATURE, (_, startText = '', separator = '', endText) => {
    const [startDegrees, endDegrees] = [startText, endText].map(parseDegrees)
    const isRange = startText !== '' && Math.abs(endDegrees - startDegrees) <= MAX_RANGE_WIDTH_DEGREES
    return `${isRange ? convertDegrees(startDegrees) : startText}${separator}${convertDegrees(endDegrees)} °${symbol}`
  })
}
