import { shoppingListCollection } from '../../store/collections/shoppingList'
import { useCollection } from '../useCollection'

/** @returns {import('../../domain/shopping/lines').ShoppingLine[]} */
export function useShoppingLines() {
  const [lines] = useCollection(shoppingListCollection)
  return lines
}
