import { toggleLine } from '../../../app/domain/shopping/lines'
import { removeCheckedLines, removeRecipe, removeRow, restoreParts } from '../../../app/domain/shopping/removal'
import { addRecipe, buildRecipeWith, buildShoppingList, buildTextLine, formatLines } from '../../support/planning'

const SATAY = buildRecipeWith('Satay', [1, 'tbsp', 'soy-sauce'], [1, 'whole', 'lime'])
const SALAD = buildRecipeWith('Salad', [1, 'tbsp', 'soy-sauce'], [1, 'whole', 'cucumber'])
const LINES = [...buildShoppingList(SATAY, SALAD), buildTextLine('Foil')]
const SOY_SAUCE_ID = 'soy-sauce:tbsp'

test("removeRecipe subtracts only that recipe's quantities", () => {
  const { lines } = removeRecipe(LINES, 'satay')

  expect(formatLines(lines)).toEqual(['1 tbsp soy sauce', '1 cucumber', 'Foil'])
})

test('removeRow with no recipe removes the merged line', () => {
  const { lines } = removeRow(LINES, { lineId: SOY_SAUCE_ID, recipeId: null })

  expect(formatLines(lines)).toEqual(['1 lime', '1 cucumber', 'Foil'])
})

test("removeRow with a recipe keeps the other recipe's quantity", () => {
  const { lines } = removeRow(LINES, { lineId: SOY_SAUCE_ID, recipeId: 'satay' })

  expect(formatLines(lines)).toEqual(['1 tbsp soy sauce', '1 lime', '1 cucumber', 'Foil'])
})

test('removeCheckedLines keeps unchecked lines', () => {
  const { lines } = removeCheckedLines(toggleLine(toggleLine(LINES, SOY_SAUCE_ID), 'Foil'))

  expect(formatLines(lines)).toEqual(['1 lime', '1 cucumber'])
})

describe('restoreParts', () => {
  test('restores cleared lines, checked, at their indexes', () => {
    const checkedLines = toggleLine(toggleLine(LINES, SOY_SAUCE_ID), 'cucumber:whole')
    const { lines, removedParts } = removeCheckedLines(checkedLines)

    expect(restoreParts(lines, removedParts)).toEqual(checkedLines)
  })

  test('keeps a line that was added since', () => {
    const { lines, removedParts } = removeRecipe(LINES, 'satay')

    const restoredLines = restoreParts([...lines, buildTextLine('Soap')], removedParts)

    expect(formatLines(restoredLines)).toEqual(['2 tbsp soy sauce', '1 lime', '1 cucumber', 'Foil', 'Soap'])
  })

  test('does not restore a later removal', () => {
    const { lines, removedParts } = removeRecipe(LINES, 'satay')

    const restoredLines = restoreParts(removeRecipe(lines, 'salad').lines, removedParts)

    expect(formatLines(restoredLines)).toEqual(['1 tbsp soy sauce', '1 lime', 'Foil'])
  })

  test('keeps a check that was made since', () => {
    const { lines, removedParts } = removeRecipe(LINES, 'satay')

    const restoredLines = restoreParts(toggleLine(lines, 'Foil'), removedParts)

    expect(restoredLines.map(line => line.checked)).toEqual([false, false, false, true])
  })

  test('keeps the newer quantity of a recipe that was added again', () => {
    const { lines, removedParts } = removeRecipe(buildShoppingList(SATAY), 'satay')

    const restoredLines = restoreParts(addRecipe(lines, SATAY, { servings: 8 }), removedParts)

    expect(formatLines(restoredLines)).toEqual(['2 tbsp soy sauce', '2 limes'])
  })

  test('unchecks a line that was checked at the smaller total', () => {
    const { lines, removedParts } = removeRecipe(LINES, 'satay')

    expect(restoreParts(toggleLine(lines, SOY_SAUCE_ID), removedParts)[0].checked).toBe(false)
  })

  test('keeps a line checked that was checked at the full total', () => {
    const { lines, removedParts } = removeRecipe(toggleLine(LINES, SOY_SAUCE_ID), 'satay')

    expect(restoreParts(lines, removedParts)[0].checked).toBe(true)
  })
})
