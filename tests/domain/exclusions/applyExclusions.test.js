import { applyExclusions } from '../../../app/domain/exclusions/applyExclusions'
import { catalog } from '../../support/catalog'
import { buildCommunityRecipe, buildCommunityRow, buildRecipe, buildRecipeFromIds } from '../../support/factories'
import { excludeIngredient, excludeTag } from '../../support/search'

function isHidden(recipe, exclusion) {
  return applyExclusions([recipe], [exclusion], catalog).recipes.length === 0
}

function buildCommunityRecipeWith(rowOverrides) {
  return buildCommunityRecipe({ ingredients: [buildCommunityRow({ ingredientId: null, ...rowOverrides })] })
}

test.each([
  ['chili', 'chili'],
  ['chili', 'chili-flakes'],
  ['chili', 'jalapeno'],
  ['chili', 'cayenne'],
  ['chili', 'chili-oil'],
  ['chili', 'chili-bean-paste'],
  ['beef', 'flank-steak'],
  ['beef', 'beef-stock'],
  ['milk', 'cheddar'],
  ['anchovy', 'kimchi'],
])('excluding %s hides a recipe with %s', (excludedId, ingredientId) => {
  expect(isHidden(buildRecipeFromIds(ingredientId), excludeIngredient(excludedId))).toBe(true)
})

test.each([
  ['chili', 'bell-pepper'],
  ['jalapeno', 'red-chili'],
  ['beef-stock', 'flank-steak'],
  ['milk', 'coconut-milk'],
])('excluding %s keeps a recipe with %s', (excludedId, ingredientId) => {
  expect(isHidden(buildRecipeFromIds(ingredientId), excludeIngredient(excludedId))).toBe(false)
})

test.each([
  ['gluten', 'soy-sauce'],
  ['gluten', 'pearl-barley'],
  ['fish', 'fish-sauce'],
  ['fish', 'worcestershire-sauce'],
])('excluding the allergen %s hides a recipe with %s', (allergenId, ingredientId) => {
  const recipe = buildRecipeFromIds(catalog.ingredientsById.get(ingredientId).id)

  expect(isHidden(recipe, excludeTag(allergenId))).toBe(true)
})

test.each(['savory', 'main', 'fry', 'dinner', 'american', 'low-carb'])(
  'excluding the tag %s hides its recipes',
  tagId => {
    expect(isHidden(buildRecipe({ dietTags: ['low-carb'] }), excludeTag(tagId))).toBe(true)
  },
)

test('returns the visible recipes in order, with the number hidden', () => {
  const [rice, cayenne, potato] = ['rice', 'cayenne', 'potato'].map(id => buildRecipeFromIds(id))

  const result = applyExclusions([rice, cayenne, potato], [excludeIngredient('chili')], catalog)

  expect(result).toEqual({ recipes: [rice, potato], hiddenCount: 1 })
})

describe('a community recipe', () => {
  test('stays when egg is excluded and a row is eggplant', () => {
    const recipe = buildCommunityRecipeWith({ name: 'baby eggplants', matchedIngredientIds: ['eggplant'] })

    expect(isHidden(recipe, excludeTag('egg'))).toBe(false)
  })

  test('is hidden when peanuts are excluded and a row matches them', () => {
    const recipe = buildCommunityRecipeWith({ name: 'Crushed PEANUTS (salted)', matchedIngredientIds: ['peanuts'] })

    expect(isHidden(recipe, excludeTag('peanuts'))).toBe(true)
  })

  test('is hidden by any of the ingredients that one row matches', () => {
    const recipe = buildCommunityRecipeWith({ name: 'salt and cayenne', matchedIngredientIds: ['salt', 'cayenne'] })

    expect(isHidden(recipe, excludeIngredient('chili'))).toBe(true)
  })

  describe.each([
    ['matches nothing', { matchedIngredientIds: [] }],
    ['matches only in part', { matchedIngredientIds: ['beef'], hasUnknownWords: true }],
    ['is an ingredient of a newer catalog', { ingredientId: 'candlenut', matchedIngredientIds: ['candlenut'] }],
    ['also matches an ingredient of a newer catalog', { matchedIngredientIds: ['beef', 'candlenut'] }],
  ])('with a row that %s', (_, rowOverrides) => {
    test('is hidden while any allergen is excluded', () => {
      expect(isHidden(buildCommunityRecipeWith(rowOverrides), excludeTag('sesame'))).toBe(true)
    })

    test('stays while no allergen is excluded', () => {
      expect(isHidden(buildCommunityRecipeWith(rowOverrides), excludeIngredient('chili'))).toBe(false)
    })
  })
})
