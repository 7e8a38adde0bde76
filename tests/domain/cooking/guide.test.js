import { buildCookingGuide, describeIngredients } from '../../../app/domain/cooking/guide'
import { catalog } from '../../support/catalog'
import { buildCommunityRow, buildIngredientRow, buildRecipe } from '../../support/factories'

function buildGuide(recipeOverrides, options) {
  return buildCookingGuide(buildRecipe(recipeOverrides), { catalog, unitSystem: 'metric', servings: 4, ...options })
}

/** Each row is 6 tbsp. */
function buildRows(...ingredientIds) {
  return ingredientIds.map(ingredientId => buildIngredientRow({ ingredientId, quantity: 6, unit: 'tbsp' }))
}

function listStepIngredients(ingredients, steps, options) {
  return buildGuide({ ingredients, steps }, options).steps.map(step =>
    step.ingredients.map(({ amount, name }) => `${amount} ${name}`.trim()),
  )
}

describe('ingredients of a step', () => {
  test('are scaled and converted', () => {
    const rows = [buildIngredientRow({ quantity: 340 })]

    expect(listStepIngredients(rows, ['Sear the steak.'], { servings: 8, unitSystem: 'us' })).toEqual([
      ['1½ lb flank steak'],
    ])
  })

  test('have an amount at the first mention only', () => {
    expect(listStepIngredients(buildRows('butter'), ['Melt the butter.', 'Baste with the butter.'])).toEqual([
      ['6 tbsp butter'],
      ['butter'],
    ])
  })

  test.each([
    ['Boil, then cover with foil', ['vegetable-oil'], []],
    ['Add the rice vinegar.', ['rice', 'rice-vinegar'], ['6 tbsp rice vinegar']],
    ['Add the rice, vinegar and salt.', ['rice', 'rice-vinegar'], ['6 tbsp rice', '6 tbsp rice vinegar']],
    ['Add the JALAPENOS.', ['jalapeno'], ['6 tbsp jalapeños']],
    ['Add the sirloin.', ['sirloin-steak'], ['6 tbsp sirloin steak']],
    ['Brown the beef.', ['beef-stock', 'beef-chuck'], ['6 tbsp beef chuck']],
    ['Brown the meat.', ['beef-stock', 'beef-chuck'], ['6 tbsp beef chuck']],
    ['Brown the mince.', ['ground-beef'], ['6 tbsp ground beef']],
    ['Mince the garlic.', ['ground-beef'], []],
    ['Reduce the sauce.', ['soy-sauce'], []],
    ['Pour in the soy sauce mixture.', ['soy-sauce'], []],
  ])('in "%s" among %j are %j', (step, ingredientIds, expectedIngredients) => {
    expect(listStepIngredients(buildRows(...ingredientIds), [step])).toEqual([expectedIngredients])
  })

  test('take a shared short name to mean the row that no step names in full', () => {
    const steps = ['Heat the oil.', 'Add the sesame oil.']

    expect(listStepIngredients(buildRows('sesame-oil', 'vegetable-oil'), steps)).toEqual([
      ['6 tbsp vegetable oil'],
      ['6 tbsp sesame oil'],
    ])
  })

  test('take two rows of one ingredient in order', () => {
    const rows = [...buildRows('sugar'), buildIngredientRow({ ingredientId: 'sugar', quantity: 50 })]

    expect(listStepIngredients(rows, ['Melt the sugar.', 'Beat the sugar.'])).toEqual([
      ['6 tbsp sugar'],
      ['50 g sugar'],
    ])
  })

  test('include a community row that the catalog does not know', () => {
    const rows = [buildCommunityRow({ ingredientId: null, name: 'Grandma’s relish (homemade)', quantity: 50 })]

    expect(listStepIngredients(rows, ['Top with the relish.'])).toEqual([['50 g Grandma’s relish (homemade)']])
  })

  test('include a row with no quantity', () => {
    const rows = [buildIngredientRow({ ingredientId: 'salt', quantity: null, unit: null })]

    expect(listStepIngredients(rows, ['Add a little salt.'])).toEqual([['salt']])
  })
})

describe('a divided ingredient', () => {
  test.each([
    ['half the', '3 tbsp butter', '3 tbsp butter'],
    ['half of the', '3 tbsp butter', '3 tbsp butter'],
    ['a third of the', '2 tbsp butter', '4 tbsp butter'],
    ['three quarters of the', '4½ tbsp butter', '1½ tbsp butter'],
    ['most of the', 'part of 6 tbsp butter', 'the rest of 6 tbsp butter'],
    ['1 tablespoon of the', 'part of 6 tbsp butter', 'the rest of 6 tbsp butter'],
  ])('shows "%s" as %s and the rest as %s', (phrase, expectedFirst, expectedRest) => {
    const steps = [`Melt ${phrase} butter.`, 'Add the rest of the butter.']

    expect(listStepIngredients(buildRows('butter'), steps)).toEqual([[expectedFirst], [expectedRest]])
  })

  test('shares "half each of the" and "the rest of the" across a list', () => {
    const steps = ['Add half each of the butter and sugar.', 'Add the rest of the butter, sugar and milk.']

    expect(listStepIngredients(buildRows('butter', 'sugar', 'milk'), steps)).toEqual([
      ['3 tbsp butter', '3 tbsp sugar'],
      ['3 tbsp butter', '3 tbsp sugar', '6 tbsp milk'],
    ])
  })

  test('applies "half the" to one ingredient', () => {
    expect(listStepIngredients(buildRows('butter', 'sugar'), ['Add half the butter and sugar.'])).toEqual([
      ['3 tbsp butter', '6 tbsp sugar'],
    ])
  })
})

test('converts temperatures to the unit system', () => {
  const guide = buildGuide({ steps: ['Heat the oven to 200 °C.'] }, { unitSystem: 'us' })

  expect(guide.steps[0].sentences).toEqual(['Heat the oven to 400 °F.'])
})

test('does not scale times', () => {
  const guide = buildGuide({ steps: ['Sear for 3 minutes.'] }, { servings: 12 })

  expect(guide.steps[0].timerPresets).toMatchObject([{ durationSec: 180 }])
})

test('marks a step that the next one overlaps', () => {
  const guide = buildGuide({ steps: ['Simmer for 1 hour.', 'Meanwhile, cook the rice.', 'Serve.'] })

  expect(guide.steps.map(step => step.overlapsNextStep)).toEqual([true, false, false])
})

test('describes ingredients in a sentence', () => {
  const ingredients = [
    { amount: '6 cloves', name: 'garlic' },
    { amount: '2', name: 'onions' },
    { amount: '', name: 'flank steak' },
  ]

  expect(describeIngredients(ingredients, catalog.units)).toBe(
    'You need 6 cloves of garlic, 2 onions and the flank steak.',
  )
})
