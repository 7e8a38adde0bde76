import { createApiValidator } from '../apiSchemas'
import { describeLengthIssue } from './errorMessages'

const profileValidator = createApiValidator('ProfileInput')
const reasonValidator = createApiValidator('ReasonInput')

function findError(validator, input, blankMessage) {
  const { error } = validator.safeParse(input, { reportInput: true })
  return error && describeLengthIssue(error.issues[0], blankMessage)
}

// Each of these takes trimmed text and returns a message, or undefined when the text is valid.

/** The server validates the format, because it accepts international addresses that Zod's pattern refuses. */
export function validateEmail(email) {
  return email === '' ? 'Enter your email address.' : undefined
}

export function validateDisplayName(displayName) {
  return findError(profileValidator, { displayName }, 'Enter the name to show on your recipes.')
}

export function validateReason(reason) {
  return findError(reasonValidator, { reason }, 'Pick a reason or write your own.')
}
