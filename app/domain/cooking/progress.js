import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays'

// Exceeds an overnight marinade. Older progress is ignored, so the recipe restarts at step 1.
const MAX_PROGRESS_AGE_DAYS = 2

/**
 * @typedef {object} CookingProgress
 * @property {string} recipeId
 * @property {number} servings
 * @property {number} stepIndex
 * @property {number[]} checkedRowIndexes Indexes into the recipe's ingredients.
 * @property {number} updatedAtMs
 */

/** @returns {CookingProgress[]} The entries that can be continued, newest first. */
export function getRecentProgress(entries, nowMs) {
  return entries.filter(entry => differenceInCalendarDays(nowMs, entry.updatedAtMs) <= MAX_PROGRESS_AGE_DAYS)
}

export function removeProgress(entries, recipeId) {
  return entries.filter(entry => entry.recipeId !== recipeId)
}

export function upsertProgress(entries, entry, nowMs) {
  return [{ ...entry, updatedAtMs: nowMs }, ...getRecentProgress(removeProgress(entries, entry.recipeId), nowMs)]
}

/** @returns {boolean} False if recipe is gone, or if an update has removed the entry's step. */
export function canContinue(entry, recipe) {
  return entry.recipeId === recipe?.id && entry.stepIndex < recipe.steps.length
}

/** @returns {{ stepIndex: number, checkedRowIndexes: number[] }} Where cooking of recipe starts. */
export function getInitialProgress(entries, recipe, nowMs) {
  const savedEntry = getRecentProgress(entries, nowMs).find(entry => canContinue(entry, recipe))
  return savedEntry ?? { stepIndex: 0, checkedRowIndexes: [] }
}
