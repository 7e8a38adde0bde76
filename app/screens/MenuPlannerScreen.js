export function MenuPlannerScreen() {
  return null
}
