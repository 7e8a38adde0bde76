import { formatCount } from '../text'

const DEFAULT_MESSAGE = 'Something went wrong. Try again in a moment.'

/** @returns {string} What to tell the user about a rejected request or device operation. */
export function getErrorMessage({ code, retryAfterSec, fieldErrors = {}, userMessage = DEFAULT_MESSAGE }) {
  if (code === 'rate_limited' && retryAfterSec) {
    return `You’ve asked for too many codes. Try again in ${formatCount(Math.ceil(retryAfterSec / 60), 'minute')}.`
  }
  return Object.values(fieldErrors)[0] ?? userMessage
}

/**
 * @param {import('zod').core.$ZodIssue} issue A text that is too short or too long.
 * @param {string} blankMessage
 */
export function describeLengthIssue({ code, input, minimum, maximum }, blankMessage) {
  if (code === 'too_big') {
    return `Use at most ${maximum} characters. This has ${input.length}.`
  }
  return input === '' ? blankMessage : `Use at least ${minimum} characters.`
}
