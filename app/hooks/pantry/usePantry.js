import { useServices } from '../../context/ServicesContext'
import { useToast } from '../../context/ToastContext'
import { getGenericName } from '../../domain/getGenericName'
import { addPantryItems, removePantryItems } from '../../domain/pantry/items'
import { pantryCollection } from '../../store/collections/pantry'
import { useCollection } from '../useCollection'

export function usePantry() {
  const { haptics } = useServices().adapters
  const [items, updateItems] = useCollection(pantryCollection)
  const showToast = useToast()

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
      showToast(message, { label: 'Undo', onPress: () => storeItems(removedItems) })
    }
  }

  return {
    items,
    addIngredients,
    removeItem: item => removeItems([item], `Removed ${item.name}`),
    clearPantry: () => removeItems(items, 'Cleared your pantry'),
  }
}
