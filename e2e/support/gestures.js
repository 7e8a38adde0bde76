const STEP_COUNT = 12
const FRAME_DURATION_MS = 16
const LONG_PRESS_DURATION_MS = 900

/** Starts a touch at the center of locator, through the browser's own touch input. */
export async function startTouch(locator) {
  const page = locator.page()
  // Waits until locator is visible, stable and not covered.
  await locator.click({ trial: true })
  const box = await locator.boundingBox()
  const point = { x: box.x + box.width / 2, y: box.y + box.height / 2 }
  const session = await page.context().newCDPSession(page)
  const dispatchTouch = (type, touchPoints) => session.send('Input.dispatchTouchEvent', { type, touchPoints })
  await dispatchTouch('touchStart', [point])

  return {
    async moveBy({ x = 0, y = 0 }) {
      for (let stepIndex = 0; stepIndex < STEP_COUNT; stepIndex++) {
        point.x += x / STEP_COUNT
        point.y += y / STEP_COUNT
        await dispatchTouch('touchMove', [point])
        await page.waitForTimeout(FRAME_DURATION_MS)
      }
    },
    release: () => dispatchTouch('touchEnd', []),
  }
}

/** @param {{ x?: number, y?: number }} offset */
export async function dragElement(locator, offset) {
  const touch = await startTouch(locator)
  await touch.moveBy(offset)
  await touch.release()
}

export async function longPressElement(locator) {
  const touch = await startTouch(locator)
  await locator.page().waitForTimeout(LONG_PRESS_DURATION_MS)
  await touch.release()
}
