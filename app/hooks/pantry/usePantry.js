import { useServices } from '../../context/ServicesContext'
import { getGenericName } from '../../domain/ingredientNames'
import { addPantryItems, removePantryItems } from '../../domain/pantry/items'
import { pantryCollection } from '../../store/collections/pantry'
import { useCollection } from '../useCollection'
import { useUndoToast } from '../useUndoToast'

export function usePantry() {
  const { haptics } = useServices().adapters
  const [items, updateItems] = useCollection(pantryCollection)
  const showUndoToast = useUndoToast()

  const storeItems = newItems => updateItems(stored => addPantryItems(stored, newItems))

  function addIngredients(ingredients) {
    haptics.signalSelection()
    const addedAt = new Date().toISOString()
    return storeItems(
      ingredients.map(ingredient => ({ ingredientId: ingredient.id, name: getGenericName(ingredient), addedAt })),
    )
  }

  async function removeItems(removedItems, message) {
    if (await updateItems(stored => removePantryItems(stored, removedItems))) {
      showUndoToast(message, () => storeItems(removedItems))
    }
  }

  return {
    items,
    addIngredients,
    removeItem: item => removeItems([item], `Removed ${item.name}`),
    clearPantry: () => removeItems(items, 'Cleared your pantry'),
  }
}
