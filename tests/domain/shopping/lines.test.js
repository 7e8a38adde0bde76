import { createRecipeLines, createTextLine, moveLine, toggleLine } from '../../../app/domain/shopping/lines'
import { catalog } from '../../support/catalog'
import { buildCommunityRecipe, buildCommunityRow } from '../../support/factories'
import { buildRecipeWith, buildTextLine, formatLines } from '../../support/planning'

const STEW = buildRecipeWith('Stew', [500, 'g', 'beef-chuck'], [1, 'whole', 'onion'], [null, null, 'salt'])
const LINES = [buildTextLine('Foil'), buildTextLine('Soap'), buildTextLine('Twine')]

describe('createRecipeLines', () => {
  test('scales each row to the chosen servings', () => {
    const lines = createRecipeLines(STEW, { catalog, servings: 6 })

    expect(formatLines(lines)).toEqual(['750 g beef chuck', '1½ onions', 'salt'])
  })

  test('includes only the given rows', () => {
    const lines = createRecipeLines(STEW, { catalog, rows: [STEW.ingredients[1]] })

    expect(formatLines(lines)).toEqual(['1 onion'])
  })

  test.each([
    [{ ingredientId: 'garlic', name: 'garlic cloves', unit: null, pieceUnit: 'clove' }, '3 cloves garlic'],
    [{ ingredientId: 'garlic', name: 'garlic cloves', unit: 'whole', pieceUnit: 'clove' }, '3 cloves garlic'],
    [{ ingredientId: 'garlic', name: 'garlic cloves', unit: 'g', pieceUnit: 'clove' }, '3 g garlic'],
    [{ ingredientId: 'lime', name: 'lime wedges', unit: null, pieceUnit: 'wedge' }, '3 lime wedges'],
    [{ ingredientId: null, name: 'halloumi slices', unit: null, pieceUnit: 'slice' }, '3 halloumi slices'],
  ])('lists the community row %j as "%s"', (row, expectedText) => {
    const recipe = buildCommunityRecipe({ ingredients: [buildCommunityRow({ ...row, quantity: 3 })] })

    expect(formatLines(createRecipeLines(recipe, { catalog }))).toEqual([expectedText])
  })

  test('omits water', () => {
    const brine = buildRecipeWith('Brine', [1, 'l', 'water'], [1, 'tsp', 'salt'])

    expect(formatLines(createRecipeLines(brine, { catalog }))).toEqual(['1 tsp salt'])
  })
})

describe('createTextLine', () => {
  test('trims and collapses whitespace', () => {
    expect(createTextLine('  Paper \n towels ', { id: '1', catalog }).label).toBe('Paper towels')
  })

  test.each([
    ['Milk', 'dairy'],
    ['2 lemons', 'produce'],
    ['500g mince', 'meat'],
    ['jalapenos', 'produce'],
    ['baby oil', 'other'],
    ['Paper towels', 'other'],
  ])('assigns "%s" to the aisle %s', (text, expectedAisle) => {
    expect(createTextLine(text, { id: '1', catalog }).aisle).toBe(expectedAisle)
  })
})

test('toggleLine changes only the given line', () => {
  expect(toggleLine(LINES, 'Soap').map(line => line.checked)).toEqual([false, true, false])
})

describe('moveLine', () => {
  test.each([
    ['Foil', 'Twine', ['Soap', 'Twine', 'Foil']],
    ['Twine', 'Foil', ['Twine', 'Foil', 'Soap']],
    ['Foil', 'Soap', ['Soap', 'Foil', 'Twine']],
  ])('moves %s to the index of %s', (lineId, targetLineId, expectedOrder) => {
    expect(formatLines(moveLine(LINES, lineId, targetLineId))).toEqual(expectedOrder)
  })

  test('ignores a target that was removed', () => {
    expect(formatLines(moveLine(LINES, 'Foil', 'Sponges'))).toEqual(['Foil', 'Soap', 'Twine'])
  })
})
