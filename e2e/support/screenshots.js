import { emulateSafeArea } from './app'

const OUTPUT_DIRECTORY = 'build/screenshots'
const ANIMATION_DURATION_MS = 700
const OTHER_VIEWPORTS = [
  { width: 320, height: 568 },
  { width: 430, height: 932 },
]

async function resizeViewport(page, viewport) {
  await page.setViewportSize(viewport)
  await emulateSafeArea(page)
}

export async function captureScreen(page, name) {
  await page.waitForTimeout(ANIMATION_DURATION_MS)
  await page.screenshot({ path: `${OUTPUT_DIRECTORY}/${page.viewportSize().width}/${name}.png` })
}

/** Captures a main screen in the default viewport and in each of OTHER_VIEWPORTS. */
export async function captureAllSizes(page, name) {
  const defaultViewport = page.viewportSize()
  await captureScreen(page, name)
  for (const viewport of OTHER_VIEWPORTS) {
    await resizeViewport(page, viewport)
    await captureScreen(page, name)
  }
  await resizeViewport(page, defaultViewport)
}

/** Scrolls until locator sits just under the header. */
export function scrollToElement(locator) {
  return locator.evaluate(element => {
    element.style.scrollMarginTop = '136px'
    element.scrollIntoView()
  })
}
