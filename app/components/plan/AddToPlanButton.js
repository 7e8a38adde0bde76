export function AddToPlanButton() {
  return null
}
