import { settingsCollection } from '../../app/store/collections/settings'

export function buildIngredientRow(overrides) {
  return { ingredientId: 'flank-steak', quantity: 500, unit: 'g', note: null, ...overrides }
}

export function buildRecipe(overrides) {
  return {
    id: 'seared-steak',
    name: 'Seared Steak',
    description: 'A steak with a brown crust.',
    aliases: [],
    photoUri: '/catalog/images/seared-steak.webp?v=1',
    cuisine: 'american',
    servings: 4,
    timeMin: 20,
    cookware: ['30 cm skillet'],
    tasteTags: ['savory'],
    courseTags: ['main'],
    methodTags: ['fry'],
    dietTags: [],
    mealTimes: ['dinner'],
    applianceIds: ['skillet'],
    ingredients: [buildIngredientRow()],
    steps: ['Sear the steak.', 'Slice and serve.'],
    nutritionPerServing: { kcal: 400, proteinG: 30, fatG: 20, carbsG: 10, fiberG: 2, sodiumMg: 500 },
    isNutritionApproximate: false,
    source: 'catalog',
    authorId: null,
    ...overrides,
  }
}

export function buildRecipeFromIds(...ingredientIds) {
  const ingredients = ingredientIds.map(ingredientId => buildIngredientRow({ ingredientId }))
  return buildRecipe({ id: ingredientIds.join('-'), ingredients })
}

export function buildCommunityRow(overrides) {
  return {
    ...buildIngredientRow(),
    name: 'flank steak',
    pieceUnit: null,
    matchedIngredientIds: ['flank-steak'],
    hasUnknownWords: false,
    ...overrides,
  }
}

export function buildCommunityRecipe(overrides) {
  const id = overrides?.id ?? '5b0e6c1e-3f0a-4d55-9a55-0c7a4f1f2a01'
  return buildRecipe({
    id,
    name: 'Backyard Steak',
    description: '',
    photoUri: `/submissions/${id}/photo?revision=1`,
    thumbnailUri: `/submissions/${id}/thumbnail?revision=1`,
    cuisine: null,
    mealTimes: [],
    applianceIds: [],
    ingredients: [buildCommunityRow()],
    source: 'community',
    authorId: '9d1c2b7a-64e3-4c0f-8f2e-7b5a3d9e1c02',
    authorName: 'Maya',
    ...overrides,
  })
}

/** @returns A value for the bookmarks collection. */
export function buildBookmarks(recipeIds) {
  return recipeIds.map(recipeId => ({ recipeId, createdAt: '2027-01-08T18:00:00.000Z' }))
}

/** @returns A value for the settings collection. */
export function buildSettings(overrides) {
  return { ...settingsCollection.defaultValue, ...overrides }
}
