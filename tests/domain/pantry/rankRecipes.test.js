import { getUnlistedRows, rankRecipes } from '../../../app/domain/pantry/rankRecipes'
import { catalog } from '../../support/catalog'
import { buildRecipeFromIds } from '../../support/factories'
import { addRecipe, buildPantry, buildShoppingList } from '../../support/planning'

function buildNamedRecipe(name, ingredientIds) {
  return { ...buildRecipeFromIds(...ingredientIds), id: name.toLowerCase(), name }
}

function rankRecipeNames(recipes, pantryIds) {
  return rankRecipes(recipes, buildPantry(...pantryIds), catalog).map(match => match.recipe.name)
}

describe('rankRecipes', () => {
  test.each([
    ['beef matches flank steak', ['beef'], ['flank-steak', 'rice'], 0.5, ['rice']],
    ['beef does not match beef stock', ['beef', 'rice'], ['beef-stock', 'rice'], 0.5, ['beef-stock']],
    ['a cut does not match another cut', ['oxtail', 'rice'], ['flank-steak', 'rice'], 0.5, ['flank-steak']],
    ['staples are never missing', ['beef'], ['flank-steak', 'salt', 'flaky-salt', 'water', 'black-pepper'], 1, []],
    ['a staple in the pantry adds nothing', ['beef', 'salt'], ['flank-steak', 'salt', 'rice'], 0.5, ['rice']],
    ['bell pepper is not a staple', ['beef'], ['flank-steak', 'bell-pepper'], 0.5, ['bell-pepper']],
    ['an ingredient in two rows counts once', ['beef'], ['flank-steak', 'soy-sauce', 'soy-sauce'], 0.5, ['soy-sauce']],
    ['an item that left the catalog is ignored', ['beef', 'samphire'], ['flank-steak'], 1, []],
  ])('%s', (_, pantryIds, ingredientIds, score, missingIngredientIds) => {
    const recipe = buildNamedRecipe('Dinner', ingredientIds)

    expect(rankRecipes([recipe], buildPantry(...pantryIds), catalog)).toEqual([{ recipe, score, missingIngredientIds }])
  })

  test('sorts by descending score', () => {
    const recipes = [
      buildNamedRecipe('Third', ['onion', 'rice', 'egg']),
      buildNamedRecipe('All', ['onion', 'garlic']),
      buildNamedRecipe('Half', ['onion', 'rice']),
    ]

    expect(rankRecipeNames(recipes, ['onion', 'garlic'])).toEqual(['All', 'Half', 'Third'])
  })

  test('breaks a tie by the count of missing ingredients', () => {
    const recipes = [
      buildNamedRecipe('Two missing', ['onion', 'garlic', 'rice', 'egg']),
      buildNamedRecipe('One missing', ['onion', 'rice']),
    ]

    expect(rankRecipeNames(recipes, ['onion', 'garlic'])).toEqual(['One missing', 'Two missing'])
  })

  test('omits recipes with a score of 0', () => {
    const recipes = [buildNamedRecipe('Rice', ['rice', 'salt']), buildNamedRecipe('Brine', ['water', 'salt'])]

    expect(rankRecipeNames(recipes, ['onion', 'salt'])).toEqual([])
  })
})

describe('getUnlistedRows', () => {
  const recipe = buildNamedRecipe('Bowl', ['flank-steak', 'rice', 'egg'])
  const match = { recipe, missingIngredientIds: ['rice', 'egg'] }

  test('omits a missing row that is on the shopping list for this recipe', () => {
    const lines = addRecipe([], recipe, { rows: [recipe.ingredients[1]] })

    expect(getUnlistedRows(match, lines).map(row => row.ingredientId)).toEqual(['egg'])
  })

  test('includes a missing row that is on the shopping list for another recipe', () => {
    const lines = buildShoppingList(buildNamedRecipe('Pilaf', ['rice']))

    expect(getUnlistedRows(match, lines).map(row => row.ingredientId)).toEqual(['rice', 'egg'])
  })
})
