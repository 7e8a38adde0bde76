export function RecipeListScreen() {
  return null
}
