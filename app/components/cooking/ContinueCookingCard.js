export function ContinueCookingCard() {
  return null
}
