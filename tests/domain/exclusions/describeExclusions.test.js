import {
  describeCoverage,
  getExclusionLabel,
  getExclusionWarning,
} from '../../../app/domain/exclusions/describeExclusions'
import { catalog } from '../../support/catalog'
import { buildCommunityRecipe, buildCommunityRow, buildIngredientRow, buildRecipe } from '../../support/factories'
import { excludeIngredient, excludeTag } from '../../support/search'

const recipe = buildRecipe({
  tasteTags: ['spicy'],
  ingredients: ['bacon', 'soy-sauce', 'peanut-oil', 'bacon'].map(ingredientId => buildIngredientRow({ ingredientId })),
})

test.each([
  [excludeIngredient('soy-sauce'), 'Soy sauce'],
  [excludeIngredient('mushroom'), 'Mushrooms'],
  [excludeTag('tree-nuts'), 'Tree nuts'],
  [excludeTag('tex-mex'), 'Tex-Mex'],
  [excludeIngredient('removed-spice'), 'Removed spice'],
])('labels %j as "%s"', (exclusion, expectedLabel) => {
  expect(getExclusionLabel(exclusion, catalog)).toBe(expectedLabel)
})

test('lists what an exclusion covers, the most used first, with the number of recipes it hides', () => {
  const coverage = describeCoverage(excludeTag('peanuts'), { ...catalog, recipes: [recipe, buildRecipe()] })

  expect(coverage).toEqual({ recipeCount: 1, coveredNames: ['peanut oil', 'mixed nuts', 'peanut butter'] })
})

test.each([
  [[excludeIngredient('pork')], 'You excluded pork. This recipe has bacon.'],
  [
    [excludeIngredient('pork'), excludeTag('gluten'), excludeTag('egg')],
    'You excluded pork and gluten. This recipe has bacon and soy sauce.',
  ],
  [[excludeTag('spicy')], 'You excluded spicy recipes.'],
  [[excludeTag('egg')], ''],
])('with exclusions %j the warning is "%s"', (exclusions, expectedWarning) => {
  expect(getExclusionWarning(recipe, exclusions, catalog)).toBe(expectedWarning)
})

test('the warning names a community row that cannot be checked for allergens', () => {
  const row = buildCommunityRow({ ingredientId: null, name: 'Gran’s rub', matchedIngredientIds: [] })

  const warning = getExclusionWarning(buildCommunityRecipe({ ingredients: [row] }), [excludeTag('egg')], catalog)

  expect(warning).toBe('We can’t check “Gran’s rub” for allergens.')
})
