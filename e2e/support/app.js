import { test as base, expect } from '@playwright/test'
import { buildStorageRows } from '../../tests/support/storageRows'
import { API_URL, PREVIEW_URL } from './addresses'

const NOTCHED_PHONE_INSETS = { top: 47, bottom: 34 }
const SMALL_PHONE_INSETS = { top: 20, bottom: 0 }

export { expect }

/** The browser's own warnings, such as for a socket that is closed while it connects, have no arguments. */
function isScriptWarning(message) {
  return message.type() === 'warning' && message.args().length > 0
}

/** Playwright's test, failing on any uncaught error or warning in the page. */
export const test = base.extend({
  page: async ({ page }, runTest) => {
    const pageErrors = []
    page.on('pageerror', error => pageErrors.push(error))
    page.on('console', message => isScriptWarning(message) && pageErrors.push(message.text()))
    await runTest(page)
    expect(pageErrors).toEqual([])
  },
})

export async function emulateSafeArea(page) {
  const insets = page.viewportSize().height > 700 ? NOTCHED_PHONE_INSETS : SMALL_PHONE_INSETS
  const session = await page.context().newCDPSession(page)
  await session.send('Emulation.setSafeAreaInsetsOverride', { insets })
}

/**
 * Launches the app on Home. `page.reload()` restarts it and keeps its storage.
 *
 * @param {{ stored?: Record<string, any> }} [options] Values to store first, by collection name.
 */
export async function openApp(page, { stored = {} } = {}) {
  await emulateSafeArea(page)
  // Against `npm run dev`, an edit would otherwise reload the page in the middle of a test.
  await page.routeWebSocket(/\/(hot|message)$/, () => {})
  await page.addInitScript(rows => {
    if (!sessionStorage.isSeeded) {
      rows.forEach(([key, text]) => localStorage.setItem(key, text))
      sessionStorage.isSeeded = true
    }
  }, buildStorageRows(stored))
  await page.goto(PREVIEW_URL)
  await expect(page.getByRole('tab', { name: 'Home' })).toBeVisible()
}

/** Cuts the app off from the API. The preview's own files stay reachable, as a phone's bundled files do. */
export async function setAirplaneMode(page, isEnabled) {
  function reportConnection(isOnline) {
    Object.defineProperty(navigator, 'onLine', { value: isOnline, configurable: true })
    window.dispatchEvent(new Event(isOnline ? 'online' : 'offline'))
  }

  const apiPattern = `${API_URL}/**`
  await (isEnabled ? page.route(apiPattern, route => route.abort()) : page.unroute(apiPattern))
  await page.addInitScript(reportConnection, !isEnabled)
  await page.evaluate(reportConnection, !isEnabled)
}

/** @param {string | RegExp} name A string must match the whole accessible name. */
export function pressButton(scope, name) {
  return scope.getByRole('button', { name, exact: true }).click()
}

export function openTab(page, name) {
  return page.getByRole('tab', { name }).click()
}

/** Goes from Home to the Recipe Detail of a bookmarked recipe. */
export async function openBookmarkedRecipe(page, recipeName) {
  await pressButton(page, 'Bookmarks')
  await pressButton(page, new RegExp(`^${recipeName}`))
}

export function getField(page, name) {
  return page.getByRole('textbox', { name, exact: true })
}

/** Screens under the current one stay in the page, so text is matched only where it is visible. */
export function getVisibleText(page, text) {
  return page.getByText(text, { exact: true }).filter({ visible: true })
}

/** Scrolls a recycling list until it renders the button. */
export async function scrollToButton(page, name) {
  const button = page.getByRole('button', { name })
  await page.mouse.move(160, 400)
  await expect(async () => {
    await page.mouse.wheel(0, (await button.count()) === 0 ? 400 : 0)
    await expect(button).toBeVisible({ timeout: 300 })
  }).toPass({ intervals: [0] })
  return button
}

export function getCheckbox(page, name) {
  return page.getByRole('checkbox', { name, exact: true })
}
