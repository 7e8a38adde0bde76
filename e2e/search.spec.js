import { buildBookmarks } from '../tests/support/factories'
import { expect, openApp, openBookmarkedRecipe, openTab, pressButton, setAirplaneMode, test } from './support/app'

// Tall enough for the recycling list to render every result at once.
const FULL_LIST_VIEWPORT = { width: 390, height: 6000 }
const RECIPES_WITH_CHILI =
  /^(Chili con Carne|Beef Curry|Mongolian Beef|Loaded Beef Nachos|Steak with Chimichurri|Taiwanese Beef Noodle Soup)/

async function submitQuery(page, query) {
  const field = page.getByRole('textbox', { name: 'Search query' })
  await field.fill(query)
  await field.press('Enter')
}

test.describe('after excluding chili in airplane mode', () => {
  test.beforeEach(async ({ page }) => {
    await setAirplaneMode(page, true)
    await openApp(page, { stored: { bookmarks: buildBookmarks(['chili-con-carne']) } })
    await openTab(page, 'Search')
    await pressButton(page, 'Exclude')
    await page.getByRole('textbox', { name: 'Ingredient or tag to hide' }).fill('chili')
    await pressButton(page, 'Exclude chili')
    await pressButton(page, /^Show \d+ recipes/)
    await expect(page.getByRole('dialog')).toBeHidden()
  })

  test('a search for beef lists no recipe with chili', async ({ page }) => {
    await page.setViewportSize(FULL_LIST_VIEWPORT)

    await submitQuery(page, 'beef')

    await expect(page.getByRole('button', { name: /^Yorkshire Puddings/ })).toBeVisible()
    await expect(page.getByRole('button', { name: RECIPES_WITH_CHILI })).toHaveCount(0)
  })

  test('a bookmarked chili recipe opens with a warning banner', async ({ page }) => {
    await openTab(page, 'Home')

    await openBookmarkedRecipe(page, 'Chili con Carne')

    await expect(page.getByRole('alert')).toHaveText('You excluded chili. This recipe has chili powder and jalapeños.')
  })

  test('the exclusion still applies after a restart', async ({ page }) => {
    await page.reload()
    await openTab(page, 'Search')

    await submitQuery(page, 'chili con carne')

    await expect(page.getByRole('heading', { name: 'Every match is hidden' })).toBeVisible()
  })
})

test('a typed sentence becomes chips', async ({ page }) => {
  await openApp(page)
  await openTab(page, 'Search')

  await submitQuery(page, 'spicy dinner without peanuts under 30 min')

  await expect(page.getByRole('button', { name: /^Remove/ })).toContainText([
    'Spicy',
    'Dinner',
    'No peanuts',
    'Up to 30 min',
  ])
})

test('sorting a category brings its quickest recipe to the top', async ({ page }) => {
  await openApp(page)
  await pressButton(page, /^Mains/)
  await pressButton(page, /Sort:/)

  await page.getByRole('radio', { name: 'Quickest first' }).click()

  await expect(page.getByRole('button', { name: /^Smash Burger/ })).toBeInViewport()
})
