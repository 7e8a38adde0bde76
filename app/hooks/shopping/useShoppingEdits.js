import { useMemo } from 'react'
import { useServices } from '../../context/ServicesContext'
import { moveLine, toggleLine } from '../../domain/shopping/lines'
import { removeCheckedLines, removeRecipe, removeRow, restoreParts } from '../../domain/shopping/removal'
import { formatCount } from '../../domain/text'
import { shoppingListCollection } from '../../store/collections/shoppingList'
import { useCollectionUpdate } from '../useCollection'
import { useUndoToast } from '../useUndoToast'

/** Does not subscribe to the list, so a row that calls it is not rendered again when another row changes. */
export function useShoppingEdits() {
  const { haptics } = useServices().adapters
  const updateLines = useCollectionUpdate(shoppingListCollection)
  const showUndoToast = useUndoToast()

  return useMemo(() => {
    async function removeWithUndo(applyRemoval, formatMessage) {
      let removedParts
      const isSaved = await updateLines(lines => {
        const removal = applyRemoval(lines)
        removedParts = removal.removedParts
        return removal.lines
      })
      // A repeated press removes nothing, and must not replace the Undo of the first.
      if (isSaved && removedParts.length > 0) {
        const undoRemoval = () => updateLines(lines => restoreParts(lines, removedParts))
        showUndoToast(formatMessage(removedParts.length), undoRemoval)
      }
      return isSaved
    }

    return {
      toggleLine(lineId) {
        haptics.signalSelection()
        return updateLines(lines => toggleLine(lines, lineId))
      },
      moveLine: (lineId, targetLineId) => updateLines(lines => moveLine(lines, lineId, targetLineId)),
      removeRow: ({ name, ...row }) =>
        removeWithUndo(
          lines => removeRow(lines, row),
          () => `Removed ${name}`,
        ),
      removeRecipe: ({ recipeId, title }) =>
        removeWithUndo(
          lines => removeRecipe(lines, recipeId),
          () => `Removed ${title}`,
        ),
      removeCheckedLines: () => removeWithUndo(removeCheckedLines, count => `Cleared ${formatCount(count, 'item')}`),
    }
  }, [haptics, showUndoToast, updateLines])
}
