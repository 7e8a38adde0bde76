import { toggleLine } from '../../../app/domain/shopping/lines'
import { addLines, replacePlannedLines } from '../../../app/domain/shopping/merge'
import { catalog } from '../../support/catalog'
import { buildCommunityRecipe, buildCommunityRow } from '../../support/factories'
import {
  addRecipe,
  buildPlanEntry,
  buildRecipeWith,
  buildShoppingList,
  buildTextLine,
  formatLines,
} from '../../support/planning'

const SATAY = buildRecipeWith('Satay', [1, 'tbsp', 'soy-sauce'])
const SALAD = buildRecipeWith('Salad', [1, 'tbsp', 'soy-sauce'])
const STEAK = buildRecipeWith('Steak', [500, 'g', 'flank-steak'])

describe('addLines', () => {
  test.each([
    [[1, 'tbsp', 'soy-sauce'], [1, 'tbsp', 'soy-sauce'], ['2 tbsp soy sauce']],
    [[1, 'whole', 'onion'], [2, 'whole', 'onion'], ['3 onions']],
    [[1, 'whole', 'onion'], [2, null, 'onion'], ['3 onions']],
    [[125, 'g', 'flank-steak'], [500, 'g', 'flank-steak'], ['625 g flank steak']],
    [[500, 'g', 'oxtail'], [750, 'g', 'oxtail'], ['1.25 kg oxtail']],
    [[null, null, 'salt'], [null, 'tsp', 'salt'], ['salt']],
    [
      [1, 'tbsp', 'olive-oil'],
      [30, 'ml', 'olive-oil'],
      ['1 tbsp olive oil', '30 ml olive oil'],
    ],
    [
      [500, 'g', 'oxtail'],
      [1, 'kg', 'oxtail'],
      ['500 g oxtail', '1 kg oxtail'],
    ],
    [
      [null, null, 'salt'],
      [1, 'tsp', 'salt'],
      ['salt', '1 tsp salt'],
    ],
  ])('lists %j and %j as %j', (firstAmount, secondAmount, expectedTexts) => {
    const lines = buildShoppingList(buildRecipeWith('First', firstAmount), buildRecipeWith('Second', secondAmount))

    expect(formatLines(lines)).toEqual(expectedTexts)
  })

  test('keeps one quantity for a recipe that is added twice', () => {
    const [line] = buildShoppingList(SATAY, SATAY)

    expect(line.recipeQuantities).toEqual([
      { recipeId: 'satay', recipeName: 'Satay', planDate: null, quantity: 2, isScaled: false },
    ])
  })

  test('merges two rows of one recipe', () => {
    const recipe = buildRecipeWith('Noodles', [1, 'tbsp', 'soy-sauce'], [3, 'tbsp', 'soy-sauce'])

    expect(formatLines(buildShoppingList(recipe))).toEqual(['4 tbsp soy sauce'])
  })

  test('lists two units of one ingredient on adjacent lines', () => {
    const pho = buildRecipeWith('Pho', [40, 'g', 'ginger'], [1, 'whole', 'lime'])
    const curry = buildRecipeWith('Curry', [1, 'whole', 'onion'], [1, 'tbsp', 'ginger'])

    expect(formatLines(buildShoppingList(pho, curry))).toEqual(['40 g ginger', '1 tbsp ginger', '1 lime', '1 onion'])
  })

  test('rounds the total, not each scaled quantity', () => {
    const recipe = buildRecipeWith('Tartare', [500, 'g', 'flank-steak'])

    const lines = addRecipe(addRecipe([], recipe, { servings: 1 }), STEAK, { servings: 1 })

    expect(formatLines(lines)).toEqual(['250 g flank steak'])
  })

  test('never merges free-text lines', () => {
    const textLines = [buildTextLine('soy sauce', { id: '1' }), buildTextLine('soy sauce', { id: '2' })]

    const lines = addLines(buildShoppingList(SATAY), textLines)

    expect(formatLines(lines)).toEqual(['1 tbsp soy sauce', 'soy sauce', 'soy sauce'])
  })

  test('never merges the free-text rows of two community recipes', () => {
    const ingredients = [buildCommunityRow({ ingredientId: null, name: 'house rub', quantity: 1, unit: 'tbsp' })]

    const lines = buildShoppingList(
      buildCommunityRecipe({ id: 'first', ingredients }),
      buildCommunityRecipe({ id: 'second', ingredients }),
    )

    expect(formatLines(lines)).toEqual(['1 tbsp house rub', '1 tbsp house rub'])
  })

  test('merges a community row that names a catalog ingredient by an alias', () => {
    const recipe = buildCommunityRecipe({ ingredients: [buildCommunityRow({ name: 'bavette', quantity: 200 })] })

    expect(formatLines(buildShoppingList(recipe, STEAK))).toEqual(['700 g flank steak'])
  })

  test('unchecks a line whose total increases', () => {
    const lines = toggleLine(buildShoppingList(SATAY), 'soy-sauce:tbsp')

    expect(addRecipe(lines, SALAD)[0].checked).toBe(false)
  })

  test('keeps other lines checked', () => {
    const lines = toggleLine(buildShoppingList(SATAY), 'soy-sauce:tbsp')

    expect(addRecipe(lines, STEAK)[0].checked).toBe(true)
  })
})

describe('replacePlannedLines', () => {
  function buildMeal(recipe, overrides) {
    return { recipe, entry: buildPlanEntry({ recipeId: recipe.id, ...overrides }) }
  }

  function addWeek(lines, meals, dates = ['2027-01-11', '2027-01-12']) {
    return replacePlannedLines(lines, { dates, meals, catalog })
  }

  test('merges the meals of the week', () => {
    const meals = [buildMeal(SATAY), buildMeal(SATAY, { slot: 'lunch' }), buildMeal(SALAD, { date: '2027-01-12' })]

    expect(formatLines(addWeek([], meals))).toEqual(['3 tbsp soy sauce'])
  })

  test('lists 250 g when 500 g for 4 is planned for 2 and the week is added twice', () => {
    const meals = [buildMeal(STEAK, { servings: 2 })]

    expect(formatLines(addWeek(addWeek([], meals), meals))).toEqual(['250 g flank steak'])
  })

  test('removes the lines of a meal that is no longer planned', () => {
    const lines = addWeek([], [buildMeal(STEAK)])

    expect(formatLines(addWeek(lines, [buildMeal(SATAY)]))).toEqual(['1 tbsp soy sauce'])
  })

  test('keeps free-text lines and directly added quantities', () => {
    const lines = addWeek([buildTextLine('Foil'), ...buildShoppingList(SATAY)], [buildMeal(SATAY)])

    expect(formatLines(addWeek(lines, [buildMeal(SATAY)]))).toEqual(['Foil', '2 tbsp soy sauce'])
  })

  test('keeps the quantities of another week', () => {
    const lines = addWeek([], [buildMeal(SATAY, { date: '2027-01-18' })], ['2027-01-18'])

    expect(formatLines(addWeek(lines, [buildMeal(SATAY)]))).toEqual(['2 tbsp soy sauce'])
  })

  test('keeps the listed quantities of a meal whose recipe left the catalog', () => {
    const meal = buildMeal(STEAK)

    const lines = addWeek(addWeek([], [meal]), [{ ...meal, recipe: undefined }])

    expect(formatLines(lines)).toEqual(['500 g flank steak'])
  })

  test('keeps the index of a line that is still needed', () => {
    const lines = [...addWeek([], [buildMeal(STEAK)]), buildTextLine('Foil')]

    expect(formatLines(addWeek(lines, [buildMeal(STEAK)]))).toEqual(['500 g flank steak', 'Foil'])
  })

  test.each([
    [2, true],
    [4, true],
    [6, false],
  ])('after a change from 4 to %d servings, a checked line has checked = %s', (servings, expectedChecked) => {
    const lines = toggleLine(addWeek([], [buildMeal(STEAK)]), 'flank-steak:g')

    expect(addWeek(lines, [buildMeal(STEAK, { servings })])[0].checked).toBe(expectedChecked)
  })
})
