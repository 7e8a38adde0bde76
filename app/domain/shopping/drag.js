// The scroll speed, in points per second, grows with the distance past the edge up to MAX_OVERSHOOT.
const MAX_SCROLL_SPEED = 800
const MAX_OVERSHOOT = 50
// Bounds the jump after the JavaScript thread was blocked.
const MAX_FRAME_DURATION_MS = 50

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
 * @returns {{ visibleTop: number, overshoot: number }} overshoot is negative above the viewport and positive below it.
 */
export function clampToViewport(top, maxTop) {
  const visibleTop = clampValue(top, 0, maxTop)
  return { visibleTop, overshoot: top - visibleTop }
}

/** @returns {number} The distance to scroll in one frame, for the same speed at any refresh rate. */
export function getScrollStep(overshoot, frameDurationMs) {
  const speed = MAX_SCROLL_SPEED * clampValue(overshoot / MAX_OVERSHOOT, -1, 1)
  return (speed * Math.min(frameDurationMs, MAX_FRAME_DURATION_MS)) / 1000
}

/** @returns {number} The vertical offset of the row at rowIndex that opens a gap at targetIndex. */
export function getRowOffset(rowIndex, { sourceIndex, targetIndex, height }) {
  if (rowIndex > sourceIndex && rowIndex <= targetIndex) {
    return -height
  }
  return rowIndex < sourceIndex && rowIndex >= targetIndex ? height : 0
}
