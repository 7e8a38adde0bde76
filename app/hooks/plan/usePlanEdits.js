import { useServices } from '../../context/ServicesContext'
import { useToast } from '../../context/ToastContext'
import { formatSlot } from '../../domain/plan/dates'
import { findEntry, upsertEntry, removeEntry, restoreEntry } from '../../domain/plan/entries'
import { menuPlanCollection } from '../../store/collections/menuPlan'
import { useCollection } from '../useCollection'
import { useSaveRecipeCopy } from '../useSaveRecipeCopy'
import { useUndoToast } from '../useUndoToast'

/** @param {{ announcesAddition?: boolean }} [options] Shows a toast for an addition, where the plan is not in view. */
export function usePlanEdits({ announcesAddition = false } = {}) {
  const { haptics, ids } = useServices().adapters
  const [entries, updateEntries] = useCollection(menuPlanCollection)
  const saveRecipeCopy = useSaveRecipeCopy()
  const showToast = useToast()
  const showUndoToast = useUndoToast()

  function offerUndo(message, revertChange) {
    showUndoToast(message, () => updateEntries(revertChange))
  }

  async function planMeal(recipe, { date, slot, servings = recipe.servings }) {
    const entry = { id: ids.createId(), date, slot, recipeId: recipe.id, recipeName: recipe.name, servings }
    const replacedEntry = findEntry(entries, entry)
    const isSaved = (await saveRecipeCopy(recipe)) && (await updateEntries(stored => upsertEntry(stored, entry)))
    if (!isSaved) {
      return
    }

    haptics.signalSuccess()
    if (replacedEntry) {
      offerUndo(`Replaced ${replacedEntry.recipeName}`, stored =>
        restoreEntry(removeEntry(stored, entry.id), replacedEntry),
      )
    } else if (announcesAddition) {
      showToast(`Planned for ${formatSlot(entry)}`)
    }
  }

  async function removeMeal(entry) {
    haptics.signalSelection()
    if (await updateEntries(stored => removeEntry(stored, entry.id))) {
      offerUndo(`Removed ${entry.recipeName}`, stored => restoreEntry(stored, entry))
    }
  }

  return { planMeal, removeMeal }
}
