import { buildBookmarks } from '../tests/support/factories'
import { buildMenuPlan } from '../tests/support/planning'
import {
  expect,
  getCheckbox,
  openApp,
  openBookmarkedRecipe,
  openTab,
  pressButton,
  setAirplaneMode,
  test,
} from './support/app'
import { longPressElement } from './support/gestures'
import { MONDAY_NOON, openPlanner, WEEK_PLAN } from './support/planning'

test.beforeEach(({ page }) => setAirplaneMode(page, true))

test('on a small phone, three days fit and the week can be added to the shopping list', async ({ page }) => {
  await page.setViewportSize({ width: 320, height: 568 })
  await openPlanner(page, { menuPlan: WEEK_PLAN })
  await expect(page.getByRole('button', { name: 'Add Wednesday breakfast' })).toBeInViewport({ ratio: 1 })

  await pressButton(page, 'Add week to shopping list')
  await pressButton(page, 'View')

  await expect(page.getByRole('checkbox').first()).toBeVisible()
})

test('"Add week to shopping list" merges Monday dinner with the rest of the week', async ({ page }) => {
  // Tall enough for the list to mount every row.
  await page.setViewportSize({ width: 390, height: 2400 })
  await openPlanner(page, { menuPlan: buildMenuPlan(['2027-01-13', 'lunch', 'thai-beef-salad']) })

  await pressButton(page, 'Add Monday dinner')
  await page.getByRole('dialog').getByLabel('Search recipes').fill('satay')
  await pressButton(page, /^Beef Satay/)
  await pressButton(page, 'Add week to shopping list')
  await pressButton(page, 'View')

  await expect(getCheckbox(page, '2 tbsp soy sauce')).toContainText('Beef Satay, Thai Beef Salad')
  await expect(getCheckbox(page, /soy sauce/)).toHaveCount(1)
  await expect(getCheckbox(page, /peanut butter$/)).toBeVisible()
})

test('a long press removes a meal, and Undo restores it', async ({ page }) => {
  await openPlanner(page, { menuPlan: WEEK_PLAN })
  const meal = page.getByRole('button', { name: 'Monday dinner, Mongolian Beef' })

  await longPressElement(meal)
  await expect(page.getByRole('button', { name: 'Add Monday dinner' })).toBeVisible()
  await pressButton(page, 'Undo')

  await expect(meal).toBeVisible()
  await expect(page.getByRole('dialog')).toHaveCount(0)
})

for (const timezoneId of ['America/Los_Angeles', 'Australia/Brisbane']) {
  test.describe(`in ${timezoneId}`, () => {
    test.use({ timezoneId })

    test('a meal picked for January 11 is planned on Monday', async ({ page }) => {
      await page.clock.setSystemTime(MONDAY_NOON)
      await openApp(page, { stored: { bookmarks: buildBookmarks(['orange-beef']) } })
      await openBookmarkedRecipe(page, 'Orange Beef')

      await pressButton(page, 'Add to plan')
      await page.getByRole('radio', { name: 'Jan 11' }).click()
      await pressButton(page, 'Add to Monday dinner')
      await expect(page.getByText('Planned for Monday dinner')).toBeVisible()
      await page.reload()
      await openTab(page, 'Planner')

      await expect(page.getByRole('button', { name: 'Monday dinner, Orange Beef' })).toBeVisible()
    })
  })
}
