export function RecipeSteps() {
  return null
}
