import { formatFraction } from '../quantity/formatNumber'
import { parseQuantity } from '../quantity/parseQuantity'
import { parseTotalTime } from './parseTotalTime'

/**
 * The Contribute form as the user typed it.
 *
 * @typedef {object} FormValues
 * @property {{ fileName: string } | { photoUri: string } | null} photo A file on the device, or a path on the server.
 * @property {boolean} isPickingPhoto Saved as true while the system picker is open, when Android may end the app.
 * @property {string} name
 * @property {number} servings
 * @property {string} timeMin
 * @property {string} cookware Separated by commas.
 * @property {string[]} courseTags
 * @property {string[]} tasteTags
 * @property {string[]} methodTags
 * @property {{ name: string, quantity: string, unit: string | null }[]} ingredients
 * @property {{ text: string }[]} steps
 */

// Every comma except a decimal one, as in "1,5 l saucepan".
const COOKWARE_SEPARATOR = /(?<!\d),|,(?!\d)/

export const BLANK_INGREDIENT = { name: '', quantity: '', unit: null }
export const BLANK_STEP = { text: '' }

/** @type {FormValues} Its keys are in the order of the fields on screen. */
export const BLANK_VALUES = {
  photo: null,
  isPickingPhoto: false,
  name: '',
  servings: 4,
  timeMin: '',
  cookware: '',
  courseTags: [],
  tasteTags: [],
  methodTags: [],
  ingredients: [BLANK_INGREDIENT],
  steps: [BLANK_STEP],
}

function hasText(text) {
  return text.trim() !== ''
}

export function dropBlankRows(values) {
  return {
    ...values,
    ingredients: values.ingredients.filter(row => hasText(row.name) || hasText(row.quantity)),
    steps: values.steps.filter(step => hasText(step.text)),
  }
}

/** @returns {boolean} false for a blank form, which is not stored as a draft. */
export function hasContent(values) {
  const { ingredients, steps } = dropBlankRows(values)
  const texts = [values.name, values.timeMin, values.cookware]
  const lists = [ingredients, steps, values.courseTags, values.tasteTags, values.methodTags]
  return values.photo !== null || values.isPickingPhoto || texts.some(hasText) || lists.flat().length > 0
}

/** @returns {boolean} Whether both FormValues are equal apart from blank rows and isPickingPhoto. */
export function isSameRecipe(firstValues, secondValues) {
  const serializeRecipe = values => JSON.stringify({ ...dropBlankRows(values), isPickingPhoto: false })
  return serializeRecipe(firstValues) === serializeRecipe(secondValues)
}

function buildIngredientInput(row) {
  const { quantity = NaN } = parseQuantity(row.quantity)
  return { name: row.name.trim(), quantity, unit: quantity === null ? null : row.unit }
}

/** @returns {import('../apiSchemas').ApiSchemas['SubmissionInput']} A number that cannot be read becomes NaN. */
export function buildSubmissionInput(values) {
  const { name, servings, timeMin, cookware, courseTags, tasteTags, methodTags, ingredients, steps } =
    dropBlankRows(values)

  return {
    name: name.trim(),
    servings,
    timeMin: parseTotalTime(timeMin),
    cookware: cookware
      .split(COOKWARE_SEPARATOR)
      .filter(hasText)
      .map(text => text.trim()),
    courseTags,
    tasteTags,
    methodTags,
    ingredients: ingredients.map(buildIngredientInput),
    steps: steps.map(step => step.text.trim()),
  }
}

function formatExactQuantity(quantity) {
  const fraction = formatFraction(quantity)
  return fraction && parseQuantity(fraction).quantity === quantity ? fraction : String(quantity)
}

/**
 * @param {import('../apiSchemas').ApiSchemas['CommunityRecipe']} recipe
 * @returns {FormValues}
 */
export function buildFormValues(recipe) {
  return {
    photo: { photoUri: recipe.photoUri },
    isPickingPhoto: false,
    name: recipe.name,
    servings: recipe.servings,
    timeMin: String(recipe.timeMin),
    cookware: recipe.cookware.join(', '),
    courseTags: recipe.courseTags,
    tasteTags: recipe.tasteTags,
    methodTags: recipe.methodTags,
    ingredients: recipe.ingredients.map(({ name, quantity, unit }) => ({
      name,
      quantity: quantity === null ? '' : formatExactQuantity(quantity),
      unit,
    })),
    steps: recipe.steps.map(text => ({ text })),
  }
}
