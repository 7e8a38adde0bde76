import { useNavigation } from '@react-navigation/native'
import { useServices } from '../../context/ServicesContext'
import { useToast } from '../../context/ToastContext'
import { getUnlistedRows } from '../../domain/pantry/rankRecipes'
import { createRecipeLines, createTextLine } from '../../domain/shopping/lines'
import { addLines, replacePlannedLines } from '../../domain/shopping/merge'
import { formatCount } from '../../domain/text'
import { shoppingListCollection } from '../../store/collections/shoppingList'
import { useCatalog } from '../useCatalog'
import { useCollectionUpdate } from '../useCollection'
import { useSaveRecipeCopy } from '../useSaveRecipeCopy'

export function useShoppingAdditions() {
  const { haptics, ids } = useServices().adapters
  const navigation = useNavigation()
  const catalog = useCatalog()
  const updateLines = useCollectionUpdate(shoppingListCollection)
  const saveRecipeCopy = useSaveRecipeCopy()
  const showToast = useToast()

  async function saveAddition(applyChange, message) {
    if (await updateLines(applyChange)) {
      haptics.signalSuccess()
      showToast(message, { label: 'View', onPress: () => navigation.popTo('Tabs', { screen: 'Shopping' }) })
    }
  }

  /** @param {{ rows: import('../../domain/catalog').RecipeIngredient[], servings: number }} options */
  async function addRecipe(recipe, options) {
    const newLines = createRecipeLines(recipe, { catalog, ...options })
    const message = `Added ${formatCount(newLines.length, 'item')} to your list`
    if (await saveRecipeCopy(recipe)) {
      await saveAddition(lines => addLines(lines, newLines), message)
    }
  }

  /** @param {import('../../domain/pantry/rankRecipes').PantryMatch} match */
  function addMissing(match) {
    // The rows are chosen from the stored list, so a repeated press adds nothing twice.
    const createLines = lines => createRecipeLines(match.recipe, { catalog, rows: getUnlistedRows(match, lines) })
    return saveAddition(lines => addLines(lines, createLines(lines)), 'Added to your shopping list')
  }

  function addWeek({ dates, meals }) {
    const addedCount = meals.filter(meal => meal.recipe).length
    const partialPrefix = addedCount < meals.length ? `${addedCount} of ` : ''
    const message = `Added ${partialPrefix}${formatCount(meals.length, 'meal')} to your list`
    return saveAddition(lines => replacePlannedLines(lines, { dates, meals, catalog }), message)
  }

  /** @returns {Promise<string | null>} The id of the new line, or null after a failed write. */
  async function addText(text) {
    const line = createTextLine(text, { id: ids.createId(), catalog })
    if (!(await updateLines(lines => addLines(lines, [line])))) {
      return null
    }
    showToast(`Added ${line.label}`)
    return line.id
  }

  return { addRecipe, addMissing, addWeek, addText }
}
