const FRACTION_LIMIT = 10
const FRACTION_TOLERANCE = 0.01
const FRACTIONS = [
  { value: 0, glyph: '' },
  { value: 1 / 8, glyph: '⅛' },
  { value: 1 / 4, glyph: '¼' },
  { value: 1 / 3, glyph: '⅓' },
  { value: 3 / 8, glyph: '⅜' },
  { value: 1 / 2, glyph: '½' },
  { value: 5 / 8, glyph: '⅝' },
  { value: 2 / 3, glyph: '⅔' },
  { value: 3 / 4, glyph: '¾' },
  { value: 7 / 8, glyph: '⅞' },
]

/** Rounds to 2 significant figures. */
export function roundQuantity(quantity) {
  return Number(quantity.toPrecision(2))
}

/** @returns {string | null} For example "1½"; null unless quantity is below 10 and within 1% of such a fraction. */
export function formatFraction(quantity) {
  // The tolerance lets 0.995 reach 1.
  const wholePart = Math.floor(quantity * (1 + FRACTION_TOLERANCE))
  const getError = fraction => Math.abs(wholePart + fraction.value - quantity)
  const nearest = FRACTIONS.reduce((best, fraction) => (getError(fraction) < getError(best) ? fraction : best))

  if (quantity >= FRACTION_LIMIT || getError(nearest) > quantity * FRACTION_TOLERANCE) {
    return null
  }
  return `${wholePart || ''}${nearest.glyph}`
}

/** Drops the floating-point error of a sum such as 0.1 + 0.2. */
export function formatDecimal(quantity) {
  return String(Number(quantity.toPrecision(6)))
}
