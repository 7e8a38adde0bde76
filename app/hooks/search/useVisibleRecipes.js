export function useVisibleRecipes(recipes) {
  return { recipes, hiddenCount: 0 }
}
