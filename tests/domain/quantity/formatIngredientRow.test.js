import { formatIngredientRow } from '../../../app/domain/quantity/formatIngredientRow'
import { catalog } from '../../support/catalog'
import { buildCommunityRow, buildIngredientRow } from '../../support/factories'

const DOUBLED = { catalog, unitSystem: 'metric', scaleFactor: 2 }

test.each([
  ['onion', 0.5, 'whole', '1', 'onion'],
  ['onion', 1, 'whole', '2', 'onions'],
  ['rice', 1, 'cup', '2 cups', 'rice'],
  ['mushroom', 100, 'g', '200 g', 'mushrooms'],
])('doubles %s, %d %s, to "%s %s"', (ingredientId, quantity, unit, amount, name) => {
  const row = buildIngredientRow({ ingredientId, quantity, unit })

  expect(formatIngredientRow(row, DOUBLED)).toEqual({ amount, name, note: null })
})

test('shows no amount for a row with no quantity', () => {
  const row = buildIngredientRow({ ingredientId: 'salt', quantity: null, unit: null, note: 'to taste' })

  expect(formatIngredientRow(row, DOUBLED)).toEqual({ amount: '', name: 'salt', note: 'to taste' })
})

test("keeps the author's wording in a community row", () => {
  const row = buildCommunityRow({ ingredientId: 'ground-beef', name: 'Mince' })

  expect(formatIngredientRow(row, DOUBLED).name).toBe('Mince')
})

test('pluralizes a community row that uses the catalog name', () => {
  const row = buildCommunityRow({ ingredientId: 'onion', name: 'Onion', quantity: 1, unit: 'whole' })

  expect(formatIngredientRow(row, DOUBLED).name).toBe('onions')
})
