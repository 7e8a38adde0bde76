export function HiddenRecipesNotice() {
  return null
}
