import {
  findRecipesWithIngredient,
  listCategories,
  listIngredientTips,
  pickRecipeOfTheDay,
} from '../../app/domain/browsing'
import { catalog } from '../support/catalog'
import { buildRecipe, buildRecipeFromIds } from '../support/factories'

test('picks a main course as the recipe of the day', () => {
  const recipes = [buildRecipe({ id: 'flan', courseTags: ['dessert'] }), buildRecipe({ id: 'steak' })]

  const pickedIds = ['2027-01-11', '2027-01-12'].map(date => pickRecipeOfTheDay(recipes, date).id)

  expect(pickedIds).toEqual(['steak', 'steak'])
})

test('picks another recipe on the next day', () => {
  expect(pickRecipeOfTheDay(catalog.recipes, '2027-01-12')).not.toBe(pickRecipeOfTheDay(catalog.recipes, '2027-01-11'))
})

test('picks nothing when every recipe is hidden', () => {
  expect(pickRecipeOfTheDay([], '2027-01-11')).toBeUndefined()
})

test('lists only the categories that have a recipe, with their counts', () => {
  const recipes = [buildRecipe({ tasteTags: ['spicy', 'sour'] }), buildRecipe({ tasteTags: ['spicy'] })]

  expect(listCategories('taste', catalog.tags, recipes)).toMatchObject([
    { tag: { id: 'spicy' }, recipeCount: 2 },
    { tag: { id: 'sour' }, recipeCount: 1 },
  ])
})

test('finds recipes that use a descendant of an ingredient, but not a product of it', () => {
  const recipes = [buildRecipeFromIds('flank-steak'), buildRecipeFromIds('beef-stock')]

  expect(findRecipesWithIngredient('beef', { ...catalog, recipes })).toMatchObject([{ id: 'flank-steak' }])
})

test('lists one tip for each ingredient that is not a staple', () => {
  const recipe = buildRecipeFromIds('garlic', 'salt', 'garlic')

  expect(listIngredientTips(recipe, catalog)).toEqual([catalog.ingredientsById.get('garlic').tips[0]])
})
