import { formatLine } from '../../domain/shopping/format'
import { useFormatOptions } from '../useFormatOptions'
import { useShoppingEdits } from './useShoppingEdits'

/**
 * The text and the commands of one row.
 *
 * @param {import('../../domain/shopping/sections').ShoppingRow} row
 */
export function useShoppingRow({ line, recipeId, previousLineId, nextLineId }) {
  const edits = useShoppingEdits()
  const labels = formatLine(line, { ...useFormatOptions(), recipeId })

  function createMoveAction(targetLineId) {
    return { disabled: targetLineId === undefined, onPress: () => edits.moveLine(line.id, targetLineId) }
  }

  return {
    labels,
    toggleRow: () => edits.toggleLine(line.id),
    removeRow: () => edits.removeRow({ lineId: line.id, recipeId, name: labels.name }),
    moveActions: [
      { name: 'moveUp', label: 'Move up', icon: 'arrow-up', ...createMoveAction(previousLineId) },
      { name: 'moveDown', label: 'Move down', icon: 'arrow-down', ...createMoveAction(nextLineId) },
    ],
  }
}
