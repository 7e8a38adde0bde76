import { addPantryItems, getQuickSuggestions, removePantryItems } from '../../../app/domain/pantry/items'
import { catalog } from '../../support/catalog'
import { buildPantry } from '../../support/planning'

const [BEEF, ONION, GARLIC] = buildPantry('beef', 'onion', 'garlic')

test('addPantryItems ignores an ingredient that is already in the pantry', () => {
  expect(addPantryItems([BEEF, ONION], [{ ...BEEF, addedAt: '2027-06-01T00:00:00.000Z' }])).toEqual([BEEF, ONION])
})

test('addPantryItems returns a restored item to its index', () => {
  expect(addPantryItems([BEEF, GARLIC], [ONION])).toEqual([BEEF, ONION, GARLIC])
})

test('removePantryItems keeps the other items', () => {
  expect(removePantryItems([BEEF, ONION, GARLIC], [ONION])).toEqual([BEEF, GARLIC])
})

test('getQuickSuggestions omits what is in the pantry', () => {
  const suggestions = getQuickSuggestions([BEEF, GARLIC], catalog.ingredientsById)

  expect(suggestions.slice(0, 3).map(ingredient => ingredient.id)).toEqual(['onion', 'oil', 'rice'])
})

test('getQuickSuggestions omits ingredients that are no longer in the catalog', () => {
  expect(getQuickSuggestions([], new Map())).toEqual([])
})
