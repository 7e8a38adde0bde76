import { getCoveredIngredientIds } from './getCoveredIngredientIds'

/**
 * @typedef {{ kind: 'ingredient' | 'tag', value: string }} Exclusion An allergen is a tag.
 * @typedef {import('../catalog').Recipe} Recipe
 */

export function isSameExclusion(first, second) {
  return first.kind === second.kind && first.value === second.value
}

function hasTag(recipe, tagId) {
  return (
    recipe.cuisine === tagId ||
    recipe.tasteTags.includes(tagId) ||
    recipe.courseTags.includes(tagId) ||
    recipe.methodTags.includes(tagId) ||
    recipe.dietTags.includes(tagId) ||
    recipe.mealTimes.includes(tagId)
  )
}

/**
 * The predicates that decide what exclusions hide, for catalog and community recipes alike.
 *
 * @param {Exclusion[]} exclusions
 * @param {import('../catalog').IndexedCatalog} catalog
 */
export function createExclusionMatcher(exclusions, catalog) {
  const coveredIds = new Set(exclusions.flatMap(exclusion => [...getCoveredIngredientIds(exclusion, catalog)]))
  const tagIds = exclusions.filter(({ kind }) => kind === 'tag').map(({ value }) => value)
  const hasAllergen = tagIds.some(tagId => catalog.tagsById.get(tagId)?.group === 'allergen')

  const isCoveredId = ingredientId => coveredIds.has(ingredientId)
  const isUnknownId = ingredientId => !catalog.ingredientsById.has(ingredientId)
  const isRowExcluded = row => isRowCovered(row) || isRowUnverified(row)

  function isRowCovered({ ingredientId, matchedIngredientIds }) {
    return coveredIds.has(ingredientId) || Boolean(matchedIngredientIds?.some(isCoveredId))
  }

  /** A row may hold any allergen when its text is not fully resolved, or resolves to an id from a newer catalog. */
  function isRowUnverified({ ingredientId, matchedIngredientIds, hasUnknownWords }) {
    if (!hasAllergen) {
      return false
    }
    const primaryId = ingredientId ?? matchedIngredientIds?.[0]
    return hasUnknownWords || isUnknownId(primaryId) || Boolean(matchedIngredientIds?.some(isUnknownId))
  }

  function findExcludedTagIds(recipe) {
    return tagIds.filter(tagId => hasTag(recipe, tagId))
  }

  function isRecipeExcluded(recipe) {
    return recipe.ingredients.some(isRowExcluded) || tagIds.some(tagId => hasTag(recipe, tagId))
  }

  return { isRowCovered, isRowUnverified, findExcludedTagIds, isRecipeExcluded }
}

/**
 * The one function through which every browsing list passes its recipes.
 *
 * @param {Recipe[]} recipes
 * @param {Exclusion[]} exclusions
 * @param {import('../catalog').IndexedCatalog} catalog
 * @returns {{ recipes: Recipe[], hiddenCount: number }} The visible recipes keep their order.
 */
export function applyExclusions(recipes, exclusions, catalog) {
  if (exclusions.length === 0) {
    return { recipes, hiddenCount: 0 }
  }
  const { isRecipeExcluded } = createExclusionMatcher(exclusions, catalog)
  const visibleRecipes = recipes.filter(recipe => !isRecipeExcluded(recipe))
  return { recipes: visibleRecipes, hiddenCount: recipes.length - visibleRecipes.length }
}
