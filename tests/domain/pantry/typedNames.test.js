import { createSearchIndex } from '../../../app/domain'
import { getRemainingText, listSuggestions, parseTypedNames } from '../../../app/domain/pantry/typedNames'
import { catalog } from '../../support/catalog'

const searchIndex = createSearchIndex(catalog)

test.each([
  ['mince', ['ground-beef']],
  [' Spring Onions, ', ['scallion']],
  ['beef, onion and garlic', ['beef', 'onion', 'garlic']],
  ['eggs; egg & rice', ['egg', 'rice']],
  ['6 eggs,1,5 kg potatoes', ['egg', 'potato']],
  [' , ', []],
])('the best suggestions for "%s" are %j', (text, expectedIds) => {
  const suggestions = listSuggestions(parseTypedNames(searchIndex, text), 1)

  expect(suggestions.map(ingredient => ingredient.id)).toEqual(expectedIds)
})

test('a single name has several suggestions', () => {
  const suggestions = listSuggestions(parseTypedNames(searchIndex, 'soy s'))

  expect(suggestions.map(ingredient => ingredient.id)).toEqual(expect.arrayContaining(['soy-sauce', 'dark-soy-sauce']))
})

test('getRemainingText keeps the names that were not added', () => {
  const typedNames = parseTypedNames(searchIndex, 'beef, xyzzy and rice')

  expect(getRemainingText(typedNames, [{ id: 'beef' }])).toBe('xyzzy, rice')
})
