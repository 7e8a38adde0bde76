const OVEN_MIN_CELSIUS = 120
// One temperature or a range, such as "200 °C", "180-200°C" or "350 degrees F". Without a degree mark, only 3 digits
// count ("350F"), since "12 C" can mean cups.
const TEMPERATURE =
  /(?<![\d.,])(?:(\d{2,3})( ?[-–] ?| to ))?(-?\d{1,3}(?:\.\d)?)(?: ?[°º] ?| degrees |(?<=\d{3}) ?)(C|F)(?:elsius|ahrenheit)?\b/gi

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
 * @returns {string} text with each temperature on the scale of unitSystem.
 */
export function convertTemperatures(text, unitSystem) {
  const { symbol, convertDegrees } = SCALES[unitSystem]

  return text.replace(TEMPERATURE, (match, rangeStart, rangeSeparator, degrees, writtenSymbol) => {
    if (writtenSymbol.toUpperCase() === symbol) {
      return match
    }
    const rangePrefix = rangeStart ? `${convertDegrees(Number(rangeStart))}${rangeSeparator}` : ''
    return `${rangePrefix}${convertDegrees(Number(degrees))} °${symbol}`
  })
}
