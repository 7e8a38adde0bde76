import { indexCatalog } from '../../../app/domain/catalog'
import { formatLine, formatShareText } from '../../../app/domain/shopping/format'
import { toggleLine } from '../../../app/domain/shopping/lines'
import { groupByAisle, groupByRecipe } from '../../../app/domain/shopping/sections'
import { bundledCatalog, catalog } from '../../support/catalog'
import { addRecipe, buildRecipeWith, buildShoppingList, buildTextLine, formatLines } from '../../support/planning'

const STEW = buildRecipeWith('Stew', [2, 'whole', 'onion'], [680, 'g', 'beef-chuck'])
const HASH = buildRecipeWith('Hash', [1, 'whole', 'onion'])
const LINES = [buildTextLine('Foil'), ...buildShoppingList(STEW, HASH)]
const METRIC = { catalog, unitSystem: 'metric' }

function formatSections(sections) {
  return sections.map(({ title, recipeId, lines }) => [title, ...formatLines(lines, { recipeId })])
}

describe('groupByAisle', () => {
  test('shows merged totals in the order of the aisles', () => {
    expect(formatSections(groupByAisle(LINES, catalog.aisles))).toEqual([
      ['Meat and fish', '680 g beef chuck'],
      ['Produce', '3 onions'],
      ['Other', 'Foil'],
    ])
  })

  test("lists a recipe's staples last, and a typed staple in its aisle", () => {
    const broth = buildRecipeWith('Broth', [2, 'tsp', 'black-pepper'], [1, 'tsp', 'salt'])
    const lines = [...buildShoppingList(broth), buildTextLine('Salt')]

    expect(formatSections(groupByAisle(lines, catalog.aisles))).toEqual([
      ['Spices', 'Salt'],
      ['Probably at home', '2 tsp black pepper', '1 tsp salt'],
    ])
  })

  test('lists a line under Other when its aisle is no longer in the catalog', () => {
    const lines = [buildTextLine('Salami', { aisle: 'deli' })]

    expect(formatSections(groupByAisle(lines, catalog.aisles))).toEqual([['Other', 'Salami']])
  })
})

describe('groupByRecipe', () => {
  test("shows each recipe's own quantities, then the free-text lines", () => {
    expect(formatSections(groupByRecipe(LINES))).toEqual([
      ['Hash', '1 onion'],
      ['Stew', '2 onions', '680 g beef chuck'],
      ['Your own items', 'Foil'],
    ])
  })

  test('shows one row for a recipe that is planned on two dates', () => {
    const lines = addRecipe(addRecipe([], HASH, { planDate: '2027-01-11' }), HASH, { planDate: '2027-01-12' })

    expect(formatSections(groupByRecipe(lines))).toEqual([['Hash', '2 onions']])
  })
})

describe('formatLine', () => {
  test('converts the total to US units', () => {
    expect(formatLine(LINES[2], { catalog, unitSystem: 'us' }).text).toBe('1½ lb beef chuck')
  })

  test.each([
    [null, 'Hash, Stew'],
    ['stew', 'Also in Hash'],
  ])('names the source recipes other than %s', (recipeId, expectedCaption) => {
    expect(formatLine(LINES[1], { ...METRIC, recipeId }).caption).toBe(expectedCaption)
  })

  test('uses the stored label when the ingredient is no longer in the catalog', () => {
    const emptyCatalog = indexCatalog({ ...bundledCatalog, recipes: [], ingredients: [] })

    expect(formatLines(LINES, { catalog: emptyCatalog })).toEqual(['Foil', '3 onions', '680 g beef chuck'])
  })
})

test('formatShareText writes each section and marks checked lines', () => {
  const sections = groupByAisle(toggleLine(LINES, 'Foil'), catalog.aisles)

  expect(formatShareText(sections, METRIC)).toBe(
    'Shopping list\n\nMeat and fish\n• 680 g beef chuck\n\nProduce\n• 3 onions\n\nOther\n✓ Foil',
  )
})
