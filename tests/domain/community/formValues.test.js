import {
  BLANK_STEP,
  BLANK_VALUES,
  buildFormValues,
  buildSubmissionInput,
  hasContent,
} from '../../../app/domain/community/formValues'
import { buildValues } from '../../support/communityFactories'
import { buildCommunityRecipe, buildCommunityRow } from '../../support/factories'

test('builds the upload from the form as it was typed', () => {
  const values = buildValues({
    name: ' Pot Roast ',
    cookware: 'Dutch oven, ,1,5 l saucepan,',
    steps: [{ text: 'Braise it. ' }, BLANK_STEP],
  })

  expect(buildSubmissionInput(values)).toEqual({
    name: 'Pot Roast',
    servings: 4,
    timeMin: 210,
    cookware: ['Dutch oven', '1,5 l saucepan'],
    courseTags: ['main'],
    tasteTags: [],
    methodTags: [],
    ingredients: [{ name: 'Chuck roast', quantity: 1.5, unit: 'kg' }],
    steps: ['Braise it.'],
  })
})

test.each([
  ['45m', 45],
  [' 90  mins. ', 90],
  ['2 Hours', 120],
  ['1h30', 90],
  ['1 hr 5 min', 65],
  ['1 hour and 15 minutes', 75],
  ['1,5 h', 90],
  ['1 1/2 hours', 90],
  ['1½ hrs', 90],
  ['1:30', 90],
  ['0:45', 45],
])('parses the total time "%s" as %d minutes', (timeMin, expectedMinutes) => {
  expect(buildSubmissionInput(buildValues({ timeMin })).timeMin).toBe(expectedMinutes)
})

test('sends no unit for a row without a quantity', () => {
  const values = buildValues({ ingredients: [{ name: 'Salt', quantity: ' ', unit: 'tsp' }] })

  expect(buildSubmissionInput(values).ingredients).toEqual([{ name: 'Salt', quantity: null, unit: null }])
})

test.each([
  [1.5, '1½'],
  [1 / 3, '⅓'],
  [0.33, '0.33'],
  [2.02, '2.02'],
  [1000, '1000'],
  [null, ''],
])('reopens the quantity %s as "%s", which changes nothing when resubmitted', (quantity, expectedText) => {
  const recipe = buildCommunityRecipe({ ingredients: [buildCommunityRow({ quantity })] })

  expect(buildFormValues(recipe).ingredients[0].quantity).toBe(expectedText)
})

test.each([
  [{ name: ' ', servings: 6, steps: [BLANK_STEP, BLANK_STEP] }, false],
  [{ name: 'P' }, true],
  [{ tasteTags: ['spicy'] }, true],
  [{ steps: [{ text: 'Stir' }] }, true],
  [{ photo: { fileName: 'roast.jpg' } }, true],
  [{ isPickingPhoto: true }, true],
])('for %j, hasContent is %s', (overrides, expected) => {
  expect(hasContent({ ...BLANK_VALUES, ...overrides })).toBe(expected)
})
