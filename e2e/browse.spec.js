import { buildBookmarks } from '../tests/support/factories'
import { expect, openApp, openBookmarkedRecipe, openTab, pressButton, setAirplaneMode, test } from './support/app'

test.describe('a fresh install in airplane mode', () => {
  test.beforeEach(async ({ page }) => {
    await setAirplaneMode(page, true)
    await openApp(page)
  })

  test('shows categories and their recipes', async ({ page }) => {
    await pressButton(page, /^Soups/)

    await expect(page.getByRole('button', { name: /^Borscht/ })).toBeVisible()
  })

  test('shows the empty state of Bookmarks', async ({ page }) => {
    await pressButton(page, 'Bookmarks')

    await expect(page.getByText('No bookmarks yet')).toBeVisible()
  })

  test('shows the empty state of the Shopping List', async ({ page }) => {
    await openTab(page, 'Shopping')

    await expect(page.getByText('Your list is empty — add ingredients from any recipe.')).toBeVisible()
  })

  test('shows the empty state of the Menu Planner', async ({ page }) => {
    await openTab(page, 'Planner')

    await expect(page.getByText('Nothing planned yet')).toBeVisible()
  })
})

test('the stepper scales 500 g of beef for 4 to 750 g for 6, at the same kcal per serving', async ({ page }) => {
  await openApp(page, { stored: { bookmarks: buildBookmarks(['mongolian-beef']) } })
  await openBookmarkedRecipe(page, 'Mongolian Beef')
  const kcalFigure = page.getByLabel(/^\d+ kcal$/)
  const expectedKcal = await kcalFigure.textContent()

  await pressButton(page, 'More servings')
  await pressButton(page, 'More servings')

  await expect(page.getByRole('button', { name: '750 g flank steak' })).toBeVisible()
  await expect(kcalFigure).toHaveText(expectedKcal)
})

test('the server reports the bundled catalog as current', async ({ page }) => {
  await openApp(page)
  await openTab(page, 'More')
  await pressButton(page, 'Settings')

  await pressButton(page, 'Check for update')

  await expect(page.getByText('Your cookbook is up to date.')).toBeVisible()
})
