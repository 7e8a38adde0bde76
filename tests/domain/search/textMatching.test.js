import { searchRecipes } from '../../../app/domain'
import { describeMatch, getCorrectedQuery } from '../../../app/domain/search/describeResult'
import { catalog } from '../../support/catalog'
import { buildIngredientRow, buildRecipe } from '../../support/factories'
import { buildSearchIndex, searchIndex, searchRecipeIds } from '../../support/search'

function listRecipeIdsUsing(ingredientIds) {
  return catalog.recipes
    .filter(recipe => recipe.ingredients.some(row => ingredientIds.includes(row.ingredientId)))
    .map(recipe => recipe.id)
}

function listPrefixes(text) {
  return Array.from(text, (_, index) => text.slice(0, index + 1))
}

test('returns every recipe when all options are omitted', () => {
  expect(searchRecipes(searchIndex).recipes).toEqual(catalog.recipes)
})

test.each([
  ['mong', 'mongolian-beef'],
  ['beef mongolian', 'mongolian-beef'],
  ['mongolain', 'mongolian-beef'],
  ['briskit', 'smoky-oven-brisket'],
  ['strogonof', 'beef-stroganoff'],
  ['brocolli', 'beef-and-broccoli'],
  ['bo luc lac', 'shaking-beef'],
  ['PHỞ', 'beef-pho'],
  ['shepherd’s pie', 'cottage-pie'],
  ['taco', 'carne-asada-tacos'],
  ['burgers', 'smash-burger'],
  ['shortribs', 'braised-short-ribs'],
  ['pot stickers', 'beef-potstickers'],
  ['beef & broccoli', 'beef-and-broccoli'],
  ['how to make an easy goulash recipe', 'hungarian-goulash'],
])('"%s" ranks %s first', (query, expectedId) => {
  expect(searchRecipeIds({ query })[0]).toBe(expectedId)
})

test.each([
  ['beet', ['borscht']],
  ['ribs', ['braised-short-ribs']],
  ['borscht or gyudon', ['borscht', 'gyudon']],
  ['pizza', []],
  ['duck', []],
  ['salmon', []],
  ['constructor', []],
])('"%s" finds exactly %j', (query, expectedIds) => {
  expect(searchRecipeIds({ query })).toEqual(expectedIds)
})

test.each([
  ['recipe', 'JALAPENOS', ['jalapeno']],
  ['recipe', 'sour cream', ['sour-cream']],
  ['ingredient', 'mince', ['ground-beef', 'lean-ground-beef']],
  ['ingredient', '500g mince', ['ground-beef', 'lean-ground-beef']],
  ['ingredient', 'spring onions', ['scallion']],
  ['ingredient', 'green beans', ['green-beans']],
  ['ingredient', 'pasta', ['lasagna-sheet', 'spaghetti', 'tagliatelle']],
])('by %s, "%s" finds the recipes with %j', (searchMode, query, ingredientIds) => {
  expect(searchRecipeIds({ query, searchMode }).sort()).toEqual(listRecipeIdsUsing(ingredientIds).sort())
})

test.each([
  ['chilli', 'chili'],
  ['tomatoes', 'tomato'],
  ['stake', 'steak'],
])('"%s" finds the same recipes as "%s"', (query, equivalentQuery) => {
  expect(searchRecipeIds({ query }).sort()).toEqual(searchRecipeIds({ query: equivalentQuery }).sort())
})

test('"meat" finds a dish with meat, although it begins "meat-free"', () => {
  const rice = buildRecipe({
    name: 'Congee',
    dietTags: ['vegetarian'],
    ingredients: [buildIngredientRow({ ingredientId: 'rice' })],
  })
  const steak = buildRecipe()

  expect(searchRecipes(buildSearchIndex([rice, steak]), { query: 'meat' }).recipes).toEqual([steak])
})

test('every recipe ranks first for its own name', () => {
  const outrankedRecipes = catalog.recipes.filter(({ id, name }) => searchRecipeIds({ query: name })[0] !== id)

  expect(outrankedRecipes.map(recipe => recipe.name)).toEqual([])
})

test('every recipe stays listed while its name or an alias is typed', () => {
  const missedQueries = catalog.recipes.flatMap(({ id, name, aliases }) =>
    [name, ...aliases].flatMap(listPrefixes).filter(query => !searchRecipeIds({ query }).includes(id)),
  )

  expect(missedQueries).toEqual([])
})

describe('with one recipe named after an ingredient and one that uses it', () => {
  const rows = ['ginger', 'rice'].map(ingredientId => buildIngredientRow({ ingredientId }))
  const smallIndex = buildSearchIndex([
    buildRecipe({ name: 'Congee', ingredients: rows }),
    buildRecipe({ name: 'Ginger Steak' }),
  ])

  test.each([
    ['by recipe ranks the name match first', 'recipe', 'ginger', ['Ginger Steak', 'Congee']],
    ['by ingredient ignores recipe names', 'ingredient', 'ginger', ['Congee']],
    ['by ingredient accepts several ingredients', 'ingredient', 'rice, ginger', ['Congee']],
    ['by ingredient needs every typed ingredient', 'ingredient', 'ginger steak', []],
  ])('%s', (_, searchMode, query, expectedNames) => {
    const { recipes } = searchRecipes(smallIndex, { query, searchMode })

    expect(recipes.map(recipe => recipe.name)).toEqual(expectedNames)
  })
})

test.each([
  ['mongolian', 'mongolian-beef', null],
  ['bavette', 'mongolian-beef', 'With flank steak'],
  ['flank spring onion', 'mongolian-beef', 'With flank steak and scallions'],
  ['bo luc lac', 'shaking-beef', 'Also called Bò Lúc Lắc'],
])('describes the match of "%s" in %s as %j', (query, recipeId, expectedDescription) => {
  const result = searchRecipes(searchIndex, { query })

  expect(describeMatch(result, catalog.recipesById.get(recipeId), catalog)).toBe(expectedDescription)
})

test.each([
  ['Mongolain Beef', 'mongolian Beef'],
  ['mongol', null],
  ['over 20 mins', null],
])('reports the correction of "%s" as %j', (query, expectedQuery) => {
  expect(getCorrectedQuery(searchRecipes(searchIndex, { query }))).toBe(expectedQuery)
})

test.each(['   ', '?!*([\\', "'’", '🥩', '- , /'])('treats "%s" as an empty query', query => {
  expect(searchRecipes(searchIndex, { query }).recipes).toEqual(catalog.recipes)
})

test.each([
  ['10,000 characters of words', 'beef '.repeat(2000)],
  ['one 10,000-character word', 'b'.repeat(10_000)],
  ['26 words', 'beef '.repeat(26)],
])('refuses a query of %s without parsing it', (_, query) => {
  expect(searchRecipes(searchIndex, { query })).toMatchObject({ recipes: [], segments: [] })
})
