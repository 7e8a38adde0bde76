export function HandsFreeScreen() {
  return null
}
