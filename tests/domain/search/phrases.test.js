import { searchRecipes } from '../../../app/domain'
import { listFilterChips } from '../../../app/domain/search/listFilterChips'
import { movePhrasesToFilters } from '../../../app/domain/search/query/parseQuery'
import { catalog } from '../../support/catalog'
import { excludeIngredient, excludeTag, searchIndex, searchRecipeIds } from '../../support/search'

function submitText(text) {
  const { query, filters } = movePhrasesToFilters(searchIndex, { query: text, filters: {} })
  return { query, chipLabels: listFilterChips(filters, catalog).map(chip => chip.label) }
}

test.each([
  ['spicy dinner without peanuts under 30 min', ['Spicy', 'Dinner', 'No peanuts', 'Up to 30 min'], ''],
  ['gluten free', ['Gluten-free'], ''],
  ['glutenfree soups', ['Gluten-free', 'Soup'], ''],
  ['vegitarian', ['Vegetarian'], ''],
  ['mexican food', ['Mexican'], ''],
  ['asian noodles', ['Asian'], 'noodles'],
  ['thai or korean', ['Thai', 'Korean'], ''],
  ['chineese', ['Chinese'], ''],
  ['grill', ['Grill'], ''],
  ['barley in the slow cooker', ['Slow cooker'], 'barley'],
  ['quick steak and eggs', ['Up to 30 min'], 'steak and eggs'],
  ['gluten free pot roast', ['Gluten-free'], 'pot roast'],

  ['30 minute meals', ['Up to 30 min'], ''],
  ['<45min', ['Up to 45 min'], ''],
  ['under 25', ['Up to 25 min'], ''],
  ['under forty minutes', ['Up to 40 min'], ''],
  ['forty-five minutes', ['Up to 45 min'], ''],
  ['within sixteen minutes', ['Up to 16 min'], ''],
  ['over four hours', ['At least 4 hr'], ''],
  ['20-30 mins', ['Up to 30 min'], ''],
  ['half an hour', ['Up to 30 min'], ''],
  ['no more than an hour', ['Up to 1 hr'], ''],
  ['1½ hours or less', ['Up to 1 hr 30 min'], ''],
  ['1,5 h', ['Up to 1 hr 30 min'], ''],
  ['1 hr 30', ['Up to 1 hr 30 min'], ''],
  ['an hour and a half', ['Up to 1 hr 30 min'], ''],
  ['over 2 hours', ['At least 2 hr'], ''],
  ['under 1,000 calories', ['Up to 1000 kcal'], ''],

  ['no chili', ['No chili'], ''],
  ['no peanutts', ['No peanuts'], ''],
  ['beef -chili', ['No chili'], 'beef'],
  ['steak w/o butter', ['No butter'], 'steak'],
  ['rice no chili', ['No chili'], 'rice'],
  ['no chili beef', ['No chili'], 'beef'],
  ['i don’t like mushrooms', ['No mushrooms'], ''],
  ['no onions, garlic or sour cream', ['No onions', 'No garlic', 'No sour cream'], ''],
  ['beef without onion garlic', ['No onion', 'No garlic'], 'beef'],
  ['no onion garlic', ['No onion', 'No garlic'], ''],
  ['no nuts garlik peppers', ['No nuts', 'No garlic', 'No peppers'], ''],
  ['no onion burger', ['No onion'], 'burger'],
  ['no sugar mango sticky rice', ['No sugar'], 'mango sticky rice'],
  ['-chili rice', ['No chili'], 'rice'],
  ['beef not too spicy noodles', ['Not spicy'], 'beef noodles'],
  ['no onion with rice', ['No onion'], 'rice'],
  ['no chili and gluten free', ['No chili', 'Gluten-free'], ''],
  ['without any fresh chili', ['No chili'], ''],
  ['without crushed peanuts', ['No peanuts'], ''],
  ['no slimy mushrooms', ['No mushrooms'], ''],
  ['doesn’t include any peanuts', ['No peanuts'], ''],
  ['with out garlic', ['No garlic'], ''],
  ['allergy to soy', ['No soy'], ''],
  ['egg-free breakfast', ['No egg', 'Breakfast'], ''],
  ['soy and dairy free', ['No soy', 'Dairy-free'], ''],
  ['gluten dairy free', ['No gluten', 'Dairy-free'], ''],
  ['onion and garlic free', ['No onion', 'No garlic'], ''],
  ['pasta egg free', ['No egg'], 'pasta'],
  ['steak and eggs gluten free', ['Gluten-free'], 'steak and eggs'],
  ['sesame allergy', ['No sesame'], ''],
  ['low sugar', ['No sugar'], ''],
  ['low fat', ['Up to 20 g fat'], ''],
  ['no meat', ['Vegetarian'], ''],
])('"%s" becomes the chips %j and the text "%s"', (text, chipLabels, query) => {
  expect(submitText(text)).toEqual({ chipLabels, query })
})

test.each(['sour cream', 'sweet potato', 'thai basil', 'fries', 'free range eggs'])(
  'the ingredient "%s" stays text',
  text => {
    expect(submitText(text)).toEqual({ chipLabels: [], query: text })
  },
)

test.each(['Thai Beef Salad', 'smoky oven brisket', 'pot roast', 'roast'])(
  'the recipe name in "%s" wins over a phrase',
  text => {
    expect(submitText(text)).toEqual({ chipLabels: [], query: text })
  },
)

test('a phrase that stays text also finds the recipes with its tag', () => {
  expect(searchRecipeIds({ query: 'roast' })).toEqual(expect.arrayContaining(['pot-roast', 'smoky-oven-brisket']))
})

test.each([
  ['gluten free', { diet: ['gluten-free'] }],
  ['gluten fr', { diet: ['gluten-free'] }],
  ['mexic', { cuisine: ['mexican', 'tex-mex'] }],
  ['spicy dinner witho', { taste: ['spicy'], mealTime: ['dinner'] }],
])('before it is submitted, "%s" finds what the filters %j find', (query, filters) => {
  expect(searchRecipeIds({ query })).toEqual(searchRecipeIds({ filters }))
})

test.each([
  ['no chili', [excludeIngredient('chili')]],
  ['without chillies', [excludeIngredient('chili')]],
  ['no dairy', [excludeTag('milk')]],
  ['no nuts', [excludeTag('peanuts'), excludeTag('tree-nuts')]],
  ['not spicy', [excludeTag('spicy')]],
  ['no noodles', ['egg-noodles', 'rice-noodles', 'wheat-noodles'].map(excludeIngredient)],
  ['no peppers', [excludeIngredient('bell-pepper')]],
  ['no butter', [excludeIngredient('butter')]],
])('"%s" leaves out what the exclusions %j hide', (query, exclusions) => {
  expect(searchRecipeIds({ query })).toEqual(searchRecipeIds({ exclusions }))
})

test('"no oven" leaves out the recipes that use the appliance', () => {
  const { recipes } = searchRecipes(searchIndex, { query: 'no oven' })

  expect(recipes.flatMap(recipe => recipe.applianceIds)).not.toContain('oven')
})

test('reports a negated word that the catalog does not know', () => {
  expect(searchRecipes(searchIndex, { query: 'no nightshades or pork' }).unknownNegations).toEqual(['nightshades'])
})
