import { formatMinutes } from './text'

const COURSE_TITLES = {
  starter: 'Starters',
  soup: 'Soups',
  salad: 'Salads',
  main: 'Mains',
  side: 'Sides',
  dessert: 'Desserts',
}

/** @returns {string} The title of the list of recipes that carry tag. */
export function getCategoryTitle(tag) {
  return COURSE_TITLES[tag.id] ?? tag.name
}

/** Skips an id that the catalog lacks, which a community recipe can carry when the server's catalog is newer. */
export function getTagNames(tagIds, catalog) {
  return tagIds.flatMap(tagId => catalog.tagsById.get(tagId)?.name ?? [])
}

/** A community recipe whose rows have no known weight sums to zero, which is not displayed. */
export function hasNutrition(recipe) {
  return recipe.nutritionPerServing.kcal > 0
}

/** @returns {string} For example "25 min · 480 kcal". */
export function formatRecipeSummary(recipe) {
  const time = formatMinutes(recipe.timeMin)
  const qualifier = recipe.isNutritionApproximate ? 'approx. ' : ''
  return hasNutrition(recipe) ? `${time} · ${qualifier}${Math.round(recipe.nutritionPerServing.kcal)} kcal` : time
}
