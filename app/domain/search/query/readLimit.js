import { NUMBER_WORDS, parseNumberWords } from '../../quantity/numbers'

const NUMBER_BY_DETERMINER = { a: 1, an: 1, 'half an': 0.5, half: 0.5 }
const DIGITS = String.raw`\d+(?:\.\d+)?`
const NUMBER = [DIGITS, NUMBER_WORDS, ...Object.keys(NUMBER_BY_DETERMINER)].join('|')
const HOUR_UNIT = 'hours?|hrs?|h'
const MINUTE_UNIT = 'minutes?|minut?|mins?|mi?'

const UPPER_BOUND = 'under|below|within|less than|up to|at most|max|maximum|not? (?:more than|longer than|over)'
const LOWER_BOUND = 'over|more than|longer than|at least'
const BOUND = new RegExp(`^(?:(${UPPER_BOUND})|(${LOWER_BOUND})) `)

/** The optional first number is the start of a range, as in "20-30 min". */
function createAmountPattern(amountSource) {
  return new RegExp(`^(?:\\d+ (?:to )?)??(?:${amountSource})(?: or (?:less|under|fewer)| max| tops)?(?= |$)`)
}

const HOURS = createAmountPattern(`(${NUMBER}) (?:${HOUR_UNIT})(?: (?:and )?(\\d\\d?|a half)(?: (?:${MINUTE_UNIT}))?)?`)
const MINUTES = createAmountPattern(`(${NUMBER}) (?:${MINUTE_UNIT})`)
const KCAL = createAmountPattern(`(${DIGITS}) (?:kcals?|cal[a-z]*)`)
const BARE_NUMBER = createAmountPattern(`(${DIGITS})`)

function parseNumber(text = '0') {
  return /^\d/.test(text) ? Number(text) : (NUMBER_BY_DETERMINER[text] ?? parseNumberWords(text))
}

function readAmount(text, { hasBound, isLowerBound }) {
  const kcalMatch = KCAL.exec(text)
  if (kcalMatch) {
    return { text: kcalMatch[0], facet: isLowerBound ? 'minKcal' : 'maxKcal', value: parseNumber(kcalMatch[1]) }
  }
  const facet = isLowerBound ? 'minTime' : 'maxTime'
  const hoursMatch = HOURS.exec(text)
  if (hoursMatch) {
    const [amountText, hoursText, minutesText] = hoursMatch
    const minutes = minutesText === 'a half' ? 30 : parseNumber(minutesText)
    return { text: amountText, facet, value: parseNumber(hoursText) * 60 + minutes }
  }
  const minutesMatch = MINUTES.exec(text) ?? (hasBound ? BARE_NUMBER.exec(text) : null)
  return minutesMatch && { text: minutesMatch[0], facet, value: parseNumber(minutesMatch[1]) }
}

/**
 * Reads a time or energy limit, such as "under 30 min", "1 hr 30" or "500 calories or less", from the start of tokens.
 *
 * @param {import('./tokenizeQuery').Token[]} tokens
 * @returns {{ filter: import('../filters').Filter, tokenCount: number } | null}
 */
export function readLimit(tokens) {
  const text = tokens.map(token => token.word).join(' ')
  const [boundText = '', , lowerBoundText] = BOUND.exec(text) ?? []
  const amount = readAmount(text.slice(boundText.length), {
    hasBound: boundText !== '',
    isLowerBound: lowerBoundText !== undefined,
  })
  return (
    amount && {
      filter: { facet: amount.facet, value: Math.round(amount.value) },
      tokenCount: (boundText + amount.text).split(' ').length,
    }
  )
}
