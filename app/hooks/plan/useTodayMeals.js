export function useTodayMeals() {
  return []
}
