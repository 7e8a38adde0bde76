export function CookWithScreen() {
  return null
}
