import { hasLargerTotal, hasSameSource } from './merge'

/**
 * @typedef {import('./lines').ShoppingLine} ShoppingLine
 * @typedef {{ line: ShoppingLine, index: number }} RemovedPart line holds only the removed recipeQuantities.
 * @typedef {{ lines: ShoppingLine[], removedParts: RemovedPart[] }} Removal
 */

/** @returns {{ kept?: ShoppingLine, removed?: ShoppingLine }} A null recipeId removes the whole line. */
function splitLine(line, recipeId) {
  if (recipeId === null) {
    return { removed: line }
  }
  const selectPart = isRemoved => {
    const recipeQuantities = line.recipeQuantities.filter(source => (source.recipeId === recipeId) === isRemoved)
    return recipeQuantities.length > 0 ? { ...line, recipeQuantities } : undefined
  }
  const removed = selectPart(true)
  return { removed, kept: removed ? selectPart(false) : line }
}

function removeParts(lines, matchesLine, recipeId) {
  const splits = lines.map(line => (matchesLine(line) ? splitLine(line, recipeId) : { kept: line }))
  return {
    lines: splits.flatMap(({ kept }) => kept ?? []),
    removedParts: splits.flatMap(({ removed }, index) => (removed ? { line: removed, index } : [])),
  }
}

/** @returns {Removal} Removes the quantity of recipeId from a line, or the whole line when recipeId is null. */
export function removeRow(lines, { lineId, recipeId }) {
  return removeParts(lines, line => line.id === lineId, recipeId)
}

/** @returns {Removal} */
export function removeRecipe(lines, recipeId) {
  return removeParts(lines, () => true, recipeId)
}

/** @returns {Removal} */
export function removeCheckedLines(lines) {
  return removeParts(lines, line => line.checked, null)
}

/** A source that was added again since the removal keeps its newer quantity. */
function restoreQuantities(line, removedLine) {
  const missingQuantities = removedLine.recipeQuantities.filter(
    removed => !line.recipeQuantities.some(current => hasSameSource(current, removed)),
  )
  const restoredLine = { ...line, recipeQuantities: [...line.recipeQuantities, ...missingQuantities] }
  const needsMore = !removedLine.checked && hasLargerTotal(restoredLine, line)
  return { ...restoredLine, checked: line.checked && !needsMore }
}

/**
 * Undoes a removal, keeping the edits made since.
 *
 * @param {ShoppingLine[]} lines
 * @param {RemovedPart[]} removedParts In ascending order of index.
 */
export function restoreParts(lines, removedParts) {
  const restoredLines = [...lines]
  for (const { line, index } of removedParts) {
    const currentIndex = restoredLines.findIndex(({ id }) => id === line.id)
    if (currentIndex === -1) {
      restoredLines.splice(index, 0, line)
    } else {
      restoredLines[currentIndex] = restoreQuantities(restoredLines[currentIndex], line)
    }
  }
  return restoredLines
}
