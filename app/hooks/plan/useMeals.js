import { getEntriesOnDates } from '../../domain/plan/entries'
import { menuPlanCollection } from '../../store/collections/menuPlan'
import { useCollection } from '../useCollection'
import { useRecipeLookup } from '../useRecipeLookup'

/** @returns {import('../../domain/plan/entries').Meal[]} The meals on dates, in chronological order. */
export function useMeals(dates) {
  const [entries] = useCollection(menuPlanCollection)
  const findRecipe = useRecipeLookup()
  return getEntriesOnDates(entries, dates).map(entry => ({ entry, recipe: findRecipe(entry.recipeId) }))
}
