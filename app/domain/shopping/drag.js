const SCROLL_STEP_RATIO = 0.25
const MAX_SCROLL_STEP = 14

function clampValue(value, min, max) {
  return Math.min(max, Math.max(min, value))
}

/**
 * @param {{ y: number, height: number }[]} layouts The rows of one section, before the drag.
 * @param {number} sourceIndex The index in layouts of the dragged row.
 * @param {number} distance Positive downward.
 * @returns {{ y: number, targetIndex: number }} y is the top of the dragged row, which stays within the section. It
 *   passes another row when its leading edge crosses that row's center.
 */
export function getDragPosition(layouts, sourceIndex, distance) {
  const { y: sourceY, height } = layouts[sourceIndex]
  const sectionBottom = layouts.at(-1).y + layouts.at(-1).height
  const y = clampValue(sourceY + distance, layouts[0].y, sectionBottom - height)

  const centers = layouts.map(layout => layout.y + layout.height / 2)
  const upwardCount = centers.slice(0, sourceIndex).filter(center => y < center).length
  const downwardCount = centers.slice(sourceIndex + 1).filter(center => y + height > center).length
  return { y, targetIndex: sourceIndex - upwardCount + downwardCount }
}

/**
 * @param {number} top The top of the dragged row, relative to the viewport.
 * @param {number} maxTop The largest top at which the whole row is visible.
 * @returns {{ visibleTop: number, scrollStep: number }} scrollStep is the distance to scroll in one frame.
 */
export function clampToViewport(top, maxTop) {
  const visibleTop = clampValue(top, 0, maxTop)
  const scrollStep = clampValue((top - visibleTop) * SCROLL_STEP_RATIO, -MAX_SCROLL_STEP, MAX_SCROLL_STEP)
  return { visibleTop, scrollStep }
}

/** @returns {number} The vertical offset of the row at rowIndex that opens a gap at targetIndex. */
export function getRowOffset(rowIndex, { sourceIndex, targetIndex, height }) {
  if (rowIndex > sourceIndex && rowIndex <= targetIndex) {
    return -height
  }
  return rowIndex < sourceIndex && rowIndex >= targetIndex ? height : 0
}
