/**
 * @typedef {object} PlanEntry
 * @property {string} id
 * @property {string} date A local calendar date, "YYYY-MM-DD".
 * @property {'breakfast' | 'lunch' | 'dinner' | 'snack'} slot
 * @property {string} recipeId
 * @property {string} recipeName Shown if the recipe leaves the catalog.
 * @property {number} servings
 *
 * @typedef {object} Meal
 * @property {PlanEntry} entry
 * @property {import('../catalog').Recipe | undefined} recipe Undefined once a catalog update has removed it.
 */

export const MEAL_SLOTS = ['breakfast', 'lunch', 'dinner', 'snack']

export function getDefaultSlot({ mealTimes }) {
  return mealTimes.length === 0 || mealTimes.includes('dinner') ? 'dinner' : mealTimes[0]
}

/** @returns {PlanEntry | undefined} */
export function findEntry(entries, { date, slot }) {
  return entries.find(entry => entry.date === date && entry.slot === slot)
}

/** @returns {PlanEntry[]} The entries on dates, in the order of dates and then of MEAL_SLOTS. */
export function getEntriesOnDates(entries, dates) {
  const datedEntries = entries.filter(entry => dates.includes(entry.date))
  return dates.flatMap(date => MEAL_SLOTS.flatMap(slot => findEntry(datedEntries, { date, slot }) ?? []))
}

export function removeEntry(entries, entryId) {
  return entries.filter(entry => entry.id !== entryId)
}

/** Adds newEntry, replacing the entry in its slot. */
export function upsertEntry(entries, newEntry) {
  return [...removeEntry(entries, findEntry(entries, newEntry)?.id), newEntry]
}

export function setEntryServings(entries, entryId, servings) {
  return entries.map(entry => (entry.id === entryId ? { ...entry, servings } : entry))
}

/** Adds removedEntry again, unless its slot has been filled since the removal. */
export function restoreEntry(entries, removedEntry) {
  return findEntry(entries, removedEntry) ? entries : [...entries, removedEntry]
}
