import { BLANK_INGREDIENT, BLANK_STEP, BLANK_VALUES } from '../../../app/domain/community/formValues'
import { findFirstErrorPath, validateForm } from '../../../app/domain/community/validateForm'
import { buildValues } from '../../support/communityFactories'

const ONION = { name: 'Onion', quantity: '2', unit: null }
const STEP = { text: 'Stir well.' }

test('names every required field of a blank form', () => {
  expect(validateForm(BLANK_VALUES)).toEqual({
    photo: 'Add a photo of your dish.',
    name: 'Give your recipe a name.',
    timeMin: 'Enter a time like 45 min or 1 hr 30 min.',
    courseTags: 'Choose at least one course.',
    ingredients: 'Add at least one ingredient.',
    steps: 'Add at least one step.',
  })
})

test.each([
  ['the shortest values', { name: 'Pho', timeMin: '1', steps: [{ text: 'Stir.' }] }],
  ['the longest values', { name: 'a'.repeat(80), timeMin: ' 600 ', steps: [{ text: 'a'.repeat(1000) }] }],
  ['the most rows', { ingredients: Array(40).fill(ONION), steps: Array(50).fill(STEP) }],
  ['blank trailing rows', { ingredients: [ONION, BLANK_INGREDIENT], steps: [STEP, { text: ' \n' }] }],
  ['an ingredient with no quantity', { ingredients: [{ ...ONION, quantity: '' }] }],
])('accepts %s', (_, overrides) => {
  expect(validateForm(buildValues(overrides))).toEqual({})
})

test.each([
  ['name', 'Use at least 3 characters.', { name: ' ab ' }],
  ['name', 'Use at most 80 characters. This has 81.', { name: 'a'.repeat(81) }],
  ['cookware', 'List at most 10 items.', { cookware: 'pan,'.repeat(11) }],
  ['ingredients', 'List at most 40 items.', { ingredients: Array(41).fill(ONION) }],
  ['ingredients.0.name', 'Name this ingredient.', { ingredients: [{ ...ONION, name: ' ' }] }],
  ['steps.0.text', 'Use at least 5 characters.', { steps: [{ text: 'Stir' }] }],
  ['steps.0.text', 'Use at most 1000 characters. This has 1001.', { steps: [{ text: 'a'.repeat(1001) }] }],
])('marks %s with "%s"', (path, message, overrides) => {
  expect(validateForm(buildValues(overrides))).toEqual({ [path]: message })
})

test.each(['0', '1.5', '1e2', '1 30', '1:75', '1/0 h', 'overnight'])('refuses the time "%s"', timeMin => {
  expect(validateForm(buildValues({ timeMin }))).toEqual({ timeMin: 'Enter a time like 45 min or 1 hr 30 min.' })
})

test.each([
  ['601', 'Enter 10 hr or less.'],
  ['99999999999999999999 hours', 'Enter 10 hr or less.'],
  ['30-40 min', 'Enter a single time, not a range.'],
])('names what is wrong with the time "%s"', (timeMin, message) => {
  expect(validateForm(buildValues({ timeMin }))).toEqual({ timeMin: message })
})

test.each([
  ['1,000', 'That separator can be read two ways. Write it like 1000 or 1.5.'],
  ['2-3', 'Enter one amount, not a range.'],
  ['1/0', 'A fraction can’t have 0 below the line.'],
  ['0', 'Enter an amount above 0, or leave it empty.'],
  ['500g', 'Enter just a number, such as 2 or 1 1/2, and choose the unit beside it.'],
  ['100001', 'Enter 100000 or less.'],
])('names what is wrong with the quantity %s', (quantity, message) => {
  const values = buildValues({ ingredients: [{ ...ONION, quantity }] })

  expect(validateForm(values)).toEqual({ 'ingredients.0.quantity': message })
})

test('marks the right row when a blank row precedes it', () => {
  const values = buildValues({ steps: [BLANK_STEP, STEP, { text: 'Eat' }] })

  expect(validateForm(values)).toEqual({ 'steps.2.text': 'Use at least 5 characters.' })
})

test.each([
  [{ courseTags: 'Missing.', cookware: 'Too long.' }, 'cookware'],
  [{ steps: 'Missing.', 'ingredients.2.quantity': 'A range.' }, 'ingredients.2'],
])('finds the topmost error of %j', (messagesByPath, expectedPath) => {
  expect(findFirstErrorPath(messagesByPath)).toBe(expectedPath)
})
