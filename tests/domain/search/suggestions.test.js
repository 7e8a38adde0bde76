import { searchRecipes } from '../../../app/domain'
import { previewSearches } from '../../../app/domain/search/previewSearches'
import { suggestCompletions, suggestExclusions, suggestIngredients } from '../../../app/domain/search/suggestions'
import { excludeIngredient, excludeTag, searchIndex } from '../../support/search'

function getCompletions(criteria) {
  return suggestCompletions(searchIndex, searchRecipes(searchIndex, criteria))
}

test.each([
  ['on', 'onion'],
  ['beef', 'beef'],
  ['steak flank', 'flank-steak'],
  ['spring on', 'scallion'],
  ['mince', 'ground-beef'],
  ['JALAPENOS', 'jalapeno'],
  ['tomatos', 'tomato'],
  ['garlik', 'garlic'],
  ['peppers', 'bell-pepper'],
])('the first ingredient suggested for "%s" is %s', (text, expectedId) => {
  expect(suggestIngredients(searchIndex, text)[0].id).toBe(expectedId)
})

test('an ingredient suggestion names the alias that matched', () => {
  expect(suggestIngredients(searchIndex, 'auberg')).toMatchObject([{ id: 'eggplant', matchedAlias: 'aubergine' }])
})

test.each(['', '  ', '?!', 'durian'])('suggests no ingredient for "%s"', text => {
  expect(suggestIngredients(searchIndex, text)).toEqual([])
})

test.each([
  ['chil', excludeIngredient('chili')],
  ['spic', excludeTag('spicy')],
  ['dairy', excludeTag('milk')],
  ['peanut', excludeTag('peanuts')],
  ['eggs', excludeTag('egg')],
  ['groundnuts', excludeTag('peanuts')],
])('the first exclusion suggested for "%s" is %j', (text, expectedExclusion) => {
  expect(suggestExclusions(searchIndex, text)[0].exclusion).toEqual(expectedExclusion)
})

test('completes the last term and keeps the rest of the query', () => {
  expect(getCompletions({ query: 'beef garl' })[0]).toEqual({ name: 'garlic', query: 'beef, garlic' })
})

test.each([
  ['an excluded ingredient', { query: 'mush', exclusions: [excludeIngredient('mushroom')] }],
  ['an ingredient that no recipe uses', { query: 'lobst' }],
  ['a negated word', { query: 'no garl' }],
  ['a name that is already complete', { query: 'broccoli' }],
])('offers no completion for %s', (_, criteria) => {
  expect(getCompletions(criteria)).toEqual([])
})

test('previews only the searches that have results, each with its own cover', () => {
  const previews = previewSearches(searchIndex, ['brisket', 'pizza', 'beef brisket'], {})

  expect(previews).toMatchObject([
    { query: 'brisket', recipeCount: 2, coverRecipe: { id: 'smoky-oven-brisket' } },
    { query: 'beef brisket', recipeCount: 2, coverRecipe: { id: 'beef-pho' } },
  ])
})
