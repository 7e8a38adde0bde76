import { useToday } from '../useToday'
import { useMeals } from './useMeals'

/** @returns {import('../../domain/plan/entries').Meal[]} Without meals whose recipe left the catalog. */
export function useTodayMeals() {
  return useMeals([useToday()]).filter(meal => meal.recipe)
}
