import { clampToViewport, getDragPosition, getRowOffset, getScrollStep } from '../../../app/domain/shopping/drag'

const LAYOUTS = [
  { y: 100, height: 50 },
  { y: 150, height: 120 },
  { y: 270, height: 50 },
  { y: 320, height: 50 },
]

test.each([
  [1, 20, { y: 170, targetIndex: 1 }],
  [1, 30, { y: 180, targetIndex: 2 }],
  [1, -30, { y: 120, targetIndex: 0 }],
  [0, 50, { y: 150, targetIndex: 0 }],
  [1, 900, { y: 250, targetIndex: 3 }],
  [3, -900, { y: 100, targetIndex: 0 }],
])('row %d dragged by %d is at %j', (sourceIndex, distance, expectedPosition) => {
  expect(getDragPosition(LAYOUTS, sourceIndex, distance)).toEqual(expectedPosition)
})

test.each([
  [200, { visibleTop: 200, overshoot: 0 }],
  [-20, { visibleTop: 0, overshoot: -20 }],
  [420, { visibleTop: 400, overshoot: 20 }],
])('with maxTop 400, top %d gives %j', (top, expectedResult) => {
  expect(clampToViewport(top, 400)).toEqual(expectedResult)
})

test.each([
  [25, 20, 8],
  [25, 10, 4],
  [-500, 20, -16],
  [500, 1000, 40],
])('an overshoot of %d in a frame of %d ms scrolls by %d', (overshoot, frameDurationMs, expectedStep) => {
  expect(getScrollStep(overshoot, frameDurationMs)).toBe(expectedStep)
})

test.each([
  [0, 2, [0, -50, -50, 0]],
  [3, 1, [0, 50, 50, 0]],
  [1, 1, [0, 0, 0, 0]],
])('a drag from index %d to %d offsets the rows by %j', (sourceIndex, targetIndex, expectedOffsets) => {
  const offsets = [0, 1, 2, 3].map(rowIndex => getRowOffset(rowIndex, { sourceIndex, targetIndex, height: 50 }))

  expect(offsets).toEqual(expectedOffsets)
})
