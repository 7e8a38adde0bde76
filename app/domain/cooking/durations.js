import { NUMBER_WORDS, NUMERAL, parseNumberWords } from '../quantity/numbers'
import { parseQuantity } from '../quantity/parseQuantity'
import { findTimerVerb } from './timerVerb'

const MAX_DURATION_SEC = 48 * 3600
const SECONDS_BY_UNIT_INITIAL = { h: 3600, m: 60, s: 1 }
const VALUE_BY_PHRASE = {
  'three quarters of an': 0.75,
  'a quarter of an': 0.25,
  'half an': 0.5,
  'half a': 0.5,
  'a half': 0.5,
  an: 1,
  a: 1,
}

// "A second" is left out, since it usually means "another".
const COUNT = `${NUMERAL}|${NUMBER_WORDS}|(?:${Object.keys(VALUE_BY_PHRASE).join('|')})(?=[ -](?:hour|min))`
const HALF = ' and a half'
const RANGE_END = `(?: ?[-–—] ?| to | or )(?:${COUNT})(?:${HALF})?`
const UNIT = 'hours?|hrs?|h|minutes?|mins?|seconds?|secs?'
// The minutes of "1h30" and "1h 30m".
const COMPACT_MINUTES = String.raw`(?<=h) ?(\d\d)(?: ?(?:minutes|mins?|m))?`
const DURATION_PART = new RegExp(
  String.raw`(?<![\w/])(${COUNT})(${HALF})?(?:${RANGE_END})?(?: more| extra)?[\s-]?(${UNIT})(?:${COMPACT_MINUTES})?\b(${HALF})?`,
  'gi',
)
const SUM_SEPARATOR = /^,? ?(and )?$/i
const RANGE_SEPARATOR = /^ ?([-–—]|to|or) ?$/i
// An interval, a limit or the end of a longer time is not counted down from now.
const UNTIMED_PREFIX = /\b(every|last|final|(or|and|keeps?)( for)? up to) $/i

/**
 * @typedef {object} Duration
 * @property {number} startIndex
 * @property {number} endIndex
 * @property {number} durationSec The lower end of a range.
 * @property {string | null} verb What the time is for, such as "simmer".
 */

function parseCount(text) {
  return VALUE_BY_PHRASE[text] ?? parseQuantity(text).quantity ?? parseNumberWords(text)
}

function parsePart(match) {
  const [matchedText, count, halfBeforeUnit, unit, compactMinutes = 0, halfAfterUnit] = match
  const unitSec = SECONDS_BY_UNIT_INITIAL[unit[0].toLowerCase()]
  const unitCount = parseCount(count.toLowerCase()) + (halfBeforeUnit || halfAfterUnit ? 0.5 : 0)
  return {
    startIndex: match.index,
    endIndex: match.index + matchedText.length,
    durationSec: Math.round(unitCount * unitSec) + Number(compactMinutes) * 60,
    unitSec,
  }
}

function joinAdjacentParts(parts, text, joinPair) {
  return parts.reduce((joinedParts, part) => {
    const previousPart = joinedParts.at(-1)
    const joinedPart = previousPart && joinPair(previousPart, text.slice(previousPart.endIndex, part.startIndex), part)
    return joinedPart ? [...joinedParts.slice(0, -1), joinedPart] : [...joinedParts, part]
  }, [])
}

/** "1 hour 30 minutes" is its sum. */
function joinSum(first, separator, second) {
  const isSum = first.unitSec > second.unitSec && SUM_SEPARATOR.test(separator)
  return isSum ? { ...second, startIndex: first.startIndex, durationSec: first.durationSec + second.durationSec } : null
}

/** "45 minutes to 1 hour" is its lower end. */
function joinRange(first, separator, second) {
  return RANGE_SEPARATOR.test(separator) ? { ...first, endIndex: second.endIndex } : null
}

/**
 * @param {string} text A step.
 * @returns {Duration[]} The durations that can be timed, in text order.
 */
export function findDurations(text) {
  const parts = [...text.matchAll(DURATION_PART)].map(parsePart)
  const sums = joinAdjacentParts(parts, text, joinSum)
  return joinAdjacentParts(sums, text, joinRange)
    .filter(({ durationSec }) => durationSec > 0 && durationSec <= MAX_DURATION_SEC)
    .filter(({ startIndex }) => !UNTIMED_PREFIX.test(text.slice(0, startIndex)))
    .map(({ startIndex, endIndex, durationSec }) => ({
      startIndex,
      endIndex,
      durationSec,
      verb: findTimerVerb(text.slice(0, startIndex)),
    }))
}
