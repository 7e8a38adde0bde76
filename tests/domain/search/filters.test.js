import { searchRecipes } from '../../../app/domain'
import { toggleFilter } from '../../../app/domain/search/filters'
import { buildRecipe } from '../../support/factories'
import { buildSearchIndex, excludeTag } from '../../support/search'

const searchIndex = buildSearchIndex([
  buildRecipe({
    id: 'curry',
    tasteTags: ['spicy'],
    dietTags: ['gluten-free'],
    timeMin: 120,
    nutritionPerServing: { kcal: 500, proteinG: 30 },
  }),
  buildRecipe({
    id: 'larb',
    tasteTags: ['spicy', 'sour'],
    courseTags: ['salad'],
    dietTags: ['gluten-free', 'low-carb'],
    timeMin: 30,
    nutritionPerServing: { kcal: 250, proteinG: 25 },
  }),
  buildRecipe({
    id: 'teriyaki',
    tasteTags: ['sweet'],
    dietTags: ['low-carb'],
    cuisine: 'japanese',
    applianceIds: ['wok'],
    timeMin: 20,
    nutritionPerServing: { kcal: 600, proteinG: 45 },
  }),
])

function searchIds(criteria) {
  return searchRecipes(searchIndex, criteria).recipes.map(recipe => recipe.id)
}

test.each([
  ['values of one facet combine with OR', { taste: ['sour', 'sweet'] }, ['larb', 'teriyaki']],
  ['diets combine with AND', { diet: ['gluten-free', 'low-carb'] }, ['larb']],
  ['facets combine with AND', { taste: ['spicy'], course: ['main'] }, ['curry']],
  ['the maximum time is inclusive', { maxTime: [30] }, ['larb', 'teriyaki']],
  ['the maximum kcal is inclusive', { maxKcal: [500] }, ['curry', 'larb']],
  ['filters by cuisine', { cuisine: ['japanese'] }, ['teriyaki']],
  ['filters by appliance', { appliance: ['skillet'] }, ['curry', 'larb']],
  ['a facet with no values filters nothing', { taste: [] }, ['curry', 'larb', 'teriyaki']],
])('%s', (_, filters, expectedIds) => {
  expect(searchIds({ filters })).toEqual(expectedIds)
})

test('rejects an unknown facet', () => {
  expect(() => searchIds({ filters: { color: ['red'] } })).toThrow('filters: unknown facet "color"')
})

test.each([
  ['ignores the selection in its own facet', { taste: ['sweet'] }, 'taste', { spicy: 2, sour: 1, sweet: 1 }],
  ['applies the other facets', { course: ['main'] }, 'taste', { spicy: 1, sweet: 1 }],
  ['of a diet applies the selected diets', { diet: ['low-carb'] }, 'diet', { 'gluten-free': 1, 'low-carb': 2 }],
  ['exists for a typed time limit', { maxTime: [25] }, 'maxTime', { 25: 1, 30: 2, 45: 2, 60: 2, 120: 3 }],
])('a count %s', (_, filters, facet, expectedCounts) => {
  expect(searchRecipes(searchIndex, { filters }).facetCounts[facet]).toEqual(expectedCounts)
})

test('counts as hidden only the excluded recipes that match the filters', () => {
  const result = searchRecipes(searchIndex, { filters: { course: ['main'] }, exclusions: [excludeTag('spicy')] })

  expect(result.hiddenCount).toBe(1)
})

test.each([
  ['quickest', ['teriyaki', 'larb', 'curry']],
  ['fewestKcal', ['larb', 'curry', 'teriyaki']],
  ['mostProtein', ['teriyaki', 'curry', 'larb']],
])('sorts by %s', (sortOrder, expectedIds) => {
  expect(searchIds({ sortOrder })).toEqual(expectedIds)
})

test('sorts by name when the query has no term', () => {
  const recipes = ['Satay', 'Curry'].map(name => buildRecipe({ name }))

  expect(searchRecipes(buildSearchIndex(recipes)).recipes).toMatchObject([{ name: 'Curry' }, { name: 'Satay' }])
})

test.each([
  ['adds a value', { taste: ['spicy'] }, { facet: 'taste', value: 'sour' }, { taste: ['spicy', 'sour'] }],
  ['removes a selected value', { taste: ['spicy'] }, { facet: 'taste', value: 'spicy' }, { taste: [] }],
  ['replaces a limit', { maxTime: [30] }, { facet: 'maxTime', value: 60 }, { maxTime: [60] }],
])('toggling %s', (_, filters, filter, expectedFilters) => {
  expect(toggleFilter(filters, filter)).toEqual(expectedFilters)
})
