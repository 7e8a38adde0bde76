import jsonSchemas from '../../generated/apiSchemas.json'
import { createApiValidator } from '../apiSchemas'
import { parseQuantity } from '../quantity/parseQuantity'
import { formatCount, formatMinutes } from '../text'
import { describeLengthIssue } from './errorMessages'
import { BLANK_VALUES, buildSubmissionInput, dropBlankRows } from './formValues'

export const MAX_INGREDIENT_COUNT = jsonSchemas.SubmissionInput.properties.ingredients.maxItems
export const MAX_STEP_COUNT = jsonSchemas.SubmissionInput.properties.steps.maxItems

const submissionValidator = createApiValidator('SubmissionInput')

const BLANK_TEXT_MESSAGES = { name: 'Give your recipe a name.', ingredients: 'Name this ingredient.' }
const EMPTY_LIST_MESSAGES = {
  courseTags: 'Choose at least one course.',
  ingredients: 'Add at least one ingredient.',
  steps: 'Add at least one step.',
}
const QUANTITY_MESSAGES = {
  ambiguousSeparator: 'That separator can be read two ways. Write it like 1000 or 1.5.',
  range: 'Enter one amount, not a range.',
  notANumber: 'Enter just a number, such as 2 or 1 1/2, and choose the unit beside it.',
  zeroDenominator: 'A fraction can’t have 0 below the line.',
  notPositive: 'Enter an amount above 0, or leave it empty.',
}

function describeTimeIssue({ code, maximum }, text) {
  if (code === 'too_big') {
    return `Enter ${formatMinutes(maximum)} or less.`
  }
  const isRange = parseQuantity(text).errorCode === 'range'
  return isRange ? 'Enter a single time, not a range.' : 'Enter a time like 45 min or 1 hr 30 min.'
}

function describeQuantityIssue(row) {
  const [{ maximum }] = jsonSchemas.IngredientInput.properties.quantity.anyOf
  return QUANTITY_MESSAGES[parseQuantity(row.quantity).errorCode] ?? `Enter ${maximum} or less.`
}

function describeIssue(issue, values) {
  const [fieldName, rowIndex, rowKey] = issue.path
  if (fieldName === 'timeMin') {
    return describeTimeIssue(issue, values.timeMin)
  }
  if (rowKey === 'quantity') {
    return describeQuantityIssue(dropBlankRows(values).ingredients[rowIndex])
  }
  if (issue.origin === 'array') {
    const isEmpty = issue.code === 'too_small'
    return isEmpty ? EMPTY_LIST_MESSAGES[fieldName] : `List at most ${formatCount(issue.maximum, 'item')}.`
  }
  return describeLengthIssue(issue, BLANK_TEXT_MESSAGES[fieldName])
}

/** Maps a path in the SubmissionInput, which has no blank rows, to the path of its field in the form. */
function getFormPath([fieldName, rowIndex, rowKey = 'text'], values) {
  if (rowIndex === undefined || !['ingredients', 'steps'].includes(fieldName)) {
    return fieldName
  }
  const row = dropBlankRows(values)[fieldName][rowIndex]
  return `${fieldName}.${values[fieldName].indexOf(row)}.${rowKey}`
}

/**
 * @param {import('./formValues').FormValues} values
 * @returns {Record<string, string>} Messages by form path, such as "ingredients.2.quantity". Empty when values are valid.
 */
export function validateForm(values) {
  const { error } = submissionValidator.safeParse(buildSubmissionInput(values), { reportInput: true })
  const entries = (error?.issues ?? []).map(issue => [getFormPath(issue.path, values), describeIssue(issue, values)])
  return Object.fromEntries(values.photo ? entries : [['photo', 'Add a photo of your dish.'], ...entries])
}

/** @returns {Record<string, string>} The server's fieldErrors for an upload of values, by form path. */
export function mapServerErrors(fieldErrors, values) {
  const entries = Object.entries(fieldErrors).map(([path, message]) => [getFormPath(path.split('.'), values), message])
  return Object.fromEntries(entries)
}

/** @returns {string | undefined} The topmost field or row with a message, such as "name" or "ingredients.2". */
export function findFirstErrorPath(messagesByPath) {
  const paths = Object.keys(messagesByPath).map(path => path.split('.').slice(0, 2))
  const orderedPaths = Object.keys(BLANK_VALUES).flatMap(name => paths.filter(([fieldName]) => fieldName === name))
  return orderedPaths[0]?.join('.')
}
