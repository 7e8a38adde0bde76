import { getLineageIds, getTagsInGroup } from './catalog'

const MS_PER_DAY = 86_400_000
// A prime above any catalog size, so the rotation reaches every recipe and consecutive days are not neighbors by name.
const ROTATION_STRIDE = 100_003

/**
 * @param {import('./catalog').Recipe[]} recipes
 * @param {string} date YYYY-MM-DD.
 * @returns {import('./catalog').Recipe | undefined} A main course, if recipes has one; the same all day.
 */
export function pickRecipeOfTheDay(recipes, date) {
  const mainCourses = recipes.filter(recipe => recipe.courseTags.includes('main'))
  const candidates = mainCourses.length > 0 ? mainCourses : recipes
  const dayNumber = Date.parse(date) / MS_PER_DAY
  return candidates[(dayNumber * ROTATION_STRIDE) % candidates.length]
}

/**
 * @param {'taste' | 'course' | 'method'} group
 * @returns {{ tag: object, recipeCount: number }[]} The tags of group that at least one of recipes carries.
 */
export function listCategories(group, tags, recipes) {
  return getTagsInGroup(tags, group)
    .map(tag => ({ tag, recipeCount: recipes.filter(recipe => recipe[`${group}Tags`].includes(tag.id)).length }))
    .filter(category => category.recipeCount > 0)
}

/** @returns {import('./catalog').Recipe[]} The recipes that use the ingredient or one of its descendants. */
export function findRecipesWithIngredient(ingredientId, { recipes, ingredientsById }) {
  const isMatch = row => getLineageIds(row.ingredientId, ingredientsById).includes(ingredientId)
  return recipes.filter(recipe => recipe.ingredients.some(isMatch))
}

/** @returns {string[]} The first tip of each ingredient of recipe that is not a staple, in the order of its rows. */
export function listIngredientTips(recipe, { ingredientsById }) {
  const ingredients = recipe.ingredients.flatMap(row => ingredientsById.get(row.ingredientId) ?? [])
  return [...new Set(ingredients)].filter(ingredient => !ingredient.isStaple).map(ingredient => ingredient.tips[0])
}
