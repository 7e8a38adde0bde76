import { formatFraction } from '../quantity/formatNumber'
import { NUMERAL, SMALL_NUMBER_WORDS } from '../quantity/numbers'
import { parseQuantity } from '../quantity/parseQuantity'

const FRACTION_WORDS = {
  '⅛': 'an eighth',
  '¼': 'a quarter',
  '⅓': 'a third',
  '⅜': 'three eighths',
  '½': 'a half',
  '⅝': 'five eighths',
  '⅔': 'two thirds',
  '¾': 'three quarters',
  '⅞': 'seven eighths',
}
const SCALE_NAMES = { C: 'Celsius', F: 'Fahrenheit' }
// Units that occur in steps but not in ingredient rows, in the shape of the catalog's units.
const STEP_UNITS = [
  { name: 'mm', spokenName: 'millimeter', spokenPluralName: 'millimeters', aliases: [] },
  { name: 'cm', spokenName: 'centimeter', spokenPluralName: 'centimeters', aliases: [] },
  { name: 'inch', spokenName: 'inch', spokenPluralName: 'inches', aliases: [] },
  { name: 'hr', spokenName: 'hour', spokenPluralName: 'hours', aliases: ['h', 'hrs'] },
  { name: 'min', spokenName: 'minute', spokenPluralName: 'minutes', aliases: ['mins'] },
  { name: 'sec', spokenName: 'second', spokenPluralName: 'seconds', aliases: ['secs'] },
]

const TEMPERATURE_SUFFIX = /(?:(?<=\d) ?[°º] ?|(?<=\d) degrees |(?<=\d{3}) ?)([CF])\b/gi
// The hyphen of "1-1/2" joins a mixed number.
const RANGE_DASH = /(?<=\p{N}) ?[-–—] ?(?!\d\/)(?=\p{N})/gu
// The position before the minutes of "1h30".
const COMPACT_MINUTES_START = /(?<=\dh)(?=\d)/gi
// A length before a noun is singular: "2 cm cubes", but "2 cm thick".
const PLURAL_ENDING_BEFORE_NOUN = /(?<=\d (?:centi|milli)meter)s(?= \w+(?<!s)s\b)|(?<=\d inch)es(?= \w+(?<!s)s\b)/g
const NUMERAL_AND_WORD = new RegExp(String.raw`(${NUMERAL})( ?\p{L}+)?`, 'gu')

function findUnit(word, units) {
  return [...units, ...STEP_UNITS].find(({ name, spokenName, spokenPluralName, aliases }) =>
    [name.toLowerCase(), spokenName, spokenPluralName, ...aliases].includes(word.toLowerCase()),
  )
}

/** @returns {string | null} For example "one and a half"; null unless numeral is a kitchen fraction. */
function spellFraction(numeral, quantity) {
  const fractionWords = /[/\p{No}]/u.test(numeral) && FRACTION_WORDS[formatFraction(quantity)?.at(-1)]
  if (!fractionWords) {
    return null
  }
  return quantity < 1 ? fractionWords : `${SMALL_NUMBER_WORDS[Math.floor(quantity)]} and ${fractionWords}`
}

function spellPartOfUnit(fractionWords, unitName) {
  const article = /^(hour|inch|ounce)/.test(unitName) ? 'an' : 'a'
  return fractionWords === 'a half' ? `half ${article} ${unitName}` : `${fractionWords} of ${article} ${unitName}`
}

function spellAmount(numeral, followingText, measureUnits) {
  const { quantity } = parseQuantity(numeral)
  const fractionWords = quantity && spellFraction(numeral, quantity)
  const unit = findUnit(followingText.trim(), measureUnits)
  if (!unit) {
    return `${fractionWords ?? numeral}${followingText}`
  }
  if (fractionWords && quantity < 1) {
    return spellPartOfUnit(fractionWords, unit.spokenName)
  }
  return `${fractionWords ?? numeral} ${quantity === 1 ? unit.spokenName : unit.spokenPluralName}`
}

/**
 * Writes out what speech engines misread: fractions, ranges, abbreviated units and temperatures. Keeps digits.
 *
 * @param {string} text
 * @param {import('../catalog').Unit[]} units
 */
export function formatSpokenText(text, units) {
  const measureUnits = units.filter(unit => unit.kind !== 'count')
  return text
    .replace(TEMPERATURE_SUFFIX, (match, symbol) => ` degrees ${SCALE_NAMES[symbol.toUpperCase()]}`)
    .replace(RANGE_DASH, ' to ')
    .replace(COMPACT_MINUTES_START, ' ')
    .replace(NUMERAL_AND_WORD, (match, numeral, followingText = '') =>
      spellAmount(numeral, followingText, measureUnits),
    )
    .replace(PLURAL_ENDING_BEFORE_NOUN, '')
}
