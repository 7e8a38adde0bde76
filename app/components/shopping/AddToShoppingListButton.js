export function AddToShoppingListButton() {
  return null
}
