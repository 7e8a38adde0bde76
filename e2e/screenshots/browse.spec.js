import { buildBookmarks } from '../../tests/support/factories'
import { openApp, openBookmarkedRecipe, openTab, pressButton, setAirplaneMode, test } from '../support/app'
import { captureAllSizes, captureScreen, scrollToElement } from '../support/screenshots'

const stored = { bookmarks: buildBookmarks(['mongolian-beef', 'taiwanese-beef-noodle-soup', 'smash-burger']) }

async function openFromMore(page, name) {
  await openApp(page)
  await openTab(page, 'More')
  await pressButton(page, name)
}

test('Home', async ({ page }) => {
  await openApp(page, { stored })
  await captureAllSizes(page, 'home')
  await scrollToElement(page.getByRole('heading', { name: 'By method' }))
  await captureScreen(page, 'home-middle')
  await scrollToElement(page.getByRole('heading', { name: 'Latest articles' }))
  await captureScreen(page, 'home-end')
})

test('Recipe Detail and Ingredient Detail', async ({ page }) => {
  await openApp(page, { stored })
  await openBookmarkedRecipe(page, 'Mongolian Beef')
  await captureAllSizes(page, 'recipe')
  await scrollToElement(page.getByRole('heading', { name: 'Ingredients' }))
  await captureAllSizes(page, 'recipe-ingredients')
  await scrollToElement(page.getByRole('heading', { name: 'Good to know' }))
  await captureScreen(page, 'recipe-end')
  await pressButton(page, /tbsp soy sauce/)
  await captureScreen(page, 'ingredient')
})

test('Bookmarks', async ({ page }) => {
  await openApp(page, { stored })
  await pressButton(page, 'Bookmarks')
  await captureAllSizes(page, 'bookmarks')
  await page.getByRole('button', { name: 'Remove bookmark' }).last().click()
  await captureScreen(page, 'bookmarks-undo')
})

test('empty Bookmarks', async ({ page }) => {
  await openFromMore(page, 'Bookmarks')
  await captureScreen(page, 'bookmarks-empty')
})

test('More', async ({ page }) => {
  await openApp(page)
  await openTab(page, 'More')
  await captureAllSizes(page, 'more')
})

test('Appliances', async ({ page }) => {
  await openFromMore(page, 'Appliances')
  await captureAllSizes(page, 'appliances')
  await scrollToElement(page.getByRole('heading', { name: 'Other equipment' }))
  await captureScreen(page, 'appliances-end')
  await pressButton(page, /^Wok/)
  await captureScreen(page, 'appliance')
})

test('Health Tips', async ({ page }) => {
  await openFromMore(page, 'Health Tips')
  await captureAllSizes(page, 'tips')
  await openTab(page, 'Beauty')
  await captureScreen(page, 'tips-beauty')
})

test('Articles', async ({ page }) => {
  await openFromMore(page, 'Articles')
  await captureAllSizes(page, 'articles')
  await page.getByRole('button', { name: 'min read' }).first().click()
  await captureScreen(page, 'article')
  await scrollToElement(page.getByText('not medical advice'))
  await captureScreen(page, 'article-end')
})

test('Settings', async ({ page }) => {
  await openFromMore(page, 'Settings')
  await captureAllSizes(page, 'settings')
  await setAirplaneMode(page, true)
  await pressButton(page, 'Check for update')
  await captureScreen(page, 'settings-offline')
})

test('a list that cannot be read', async ({ page }) => {
  await page.addInitScript(() => localStorage.setItem('collection:pantry', '{"version":99}'))
  await openFromMore(page, 'Cook With')
  await captureScreen(page, 'read-error')
})

test('a list that was damaged', async ({ page }) => {
  await page.addInitScript(() => localStorage.setItem('collection:pantry', 'unparsable'))
  await openApp(page)
  await captureScreen(page, 'home-damaged-list')
})
