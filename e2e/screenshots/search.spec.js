import { buildBookmarks } from '../../tests/support/factories'
import { openApp, openBookmarkedRecipe, openTab, pressButton, test } from '../support/app'
import { captureAllSizes, captureScreen, scrollToElement } from '../support/screenshots'

const exclusions = [
  { kind: 'tag', value: 'peanuts' },
  { kind: 'ingredient', value: 'mushroom' },
]
const recentSearches = [
  { query: 'brisket', searchMode: 'recipe' },
  { query: 'spring onions', searchMode: 'ingredient' },
  { query: 'quick dinner no chili', searchMode: 'recipe' },
]

async function openSearch(page, stored) {
  await openApp(page, { stored })
  await openTab(page, 'Search')
  return page.getByRole('textbox', { name: 'Search' })
}

test('Search before typing', async ({ page }) => {
  await openSearch(page, { recentSearches })
  await captureAllSizes(page, 'search-start')
  await page.getByRole('radio', { name: 'By ingredient' }).click()
  await captureScreen(page, 'search-start-ingredient')
})

test('Search results', async ({ page }) => {
  const field = await openSearch(page, { exclusions })
  await field.fill('spicy beef dinner under 45 min')
  await field.press('Enter')
  await captureAllSizes(page, 'search-results')
  await pressButton(page, 'Clear search')
  await field.fill('briskit')
  await captureScreen(page, 'search-typo')
  await field.fill('asian steak without nightshades')
  await field.press('Enter')
  await captureScreen(page, 'search-unknown-negation')
  await pressButton(page, 'Clear search')
  await page.getByRole('radio', { name: 'By ingredient' }).click()
  await field.fill('mince, tom')
  await captureScreen(page, 'search-by-ingredient')
})

test('Search with no results', async ({ page }) => {
  const field = await openSearch(page, { exclusions })
  await field.fill('satay')
  await captureScreen(page, 'search-all-hidden')
  await field.fill('pizza')
  await captureScreen(page, 'search-no-match')
  await field.fill('beef '.repeat(2000))
  await captureScreen(page, 'search-too-long')
  await field.fill('spicy soup under 30 min')
  await field.press('Enter')
  await captureAllSizes(page, 'search-no-results')
})

test('Search with a match hidden by several exclusions', async ({ page }) => {
  const field = await openSearch(page, { exclusions: [...exclusions, { kind: 'tag', value: 'soy' }] })
  await field.fill('satay')
  await captureScreen(page, 'search-hidden-by-several')
})

test('Refine sheet', async ({ page }) => {
  const field = await openSearch(page, { exclusions })
  await field.fill('spicy dinner under 45 min')
  await pressButton(page, 'Refine')
  await captureAllSizes(page, 'refine-filters')
  await page.getByRole('checkbox', { name: 'Vietnamese' }).scrollIntoViewIfNeeded()
  await captureScreen(page, 'refine-filters-end')
  await openTab(page, 'Exclude')
  await captureAllSizes(page, 'refine-exclude')
  await page.getByRole('textbox', { name: 'Ingredient or tag to hide' }).fill('chil')
  await captureScreen(page, 'refine-exclude-suggestions')
  await pressButton(page, 'Exclude chili')
  await pressButton(page, /^Chili.* recipes/)
  await captureScreen(page, 'refine-exclude-expanded')
})

test('Refine sheet with no exclusions', async ({ page }) => {
  await openSearch(page)
  await pressButton(page, 'Exclude')
  await captureScreen(page, 'refine-exclude-empty')
  await page.getByRole('textbox', { name: 'Ingredient or tag to hide' }).fill('durian')
  await captureScreen(page, 'refine-exclude-no-match')
})

test('Recipe List', async ({ page }) => {
  await openApp(page, { stored: { exclusions } })
  await pressButton(page, /^Mains/)
  await captureAllSizes(page, 'recipe-list')
  await pressButton(page, /Sort:/)
  await captureScreen(page, 'recipe-list-sort')
})

test('exclusions outside Search', async ({ page }) => {
  const stored = {
    exclusions: [{ kind: 'ingredient', value: 'chili' }],
    bookmarks: buildBookmarks(['chili-con-carne']),
  }
  await openApp(page, { stored })
  await scrollToElement(page.getByRole('heading', { name: 'By method' }))
  await captureScreen(page, 'home-hidden-recipes')
  await openBookmarkedRecipe(page, 'Chili con Carne')
  await captureScreen(page, 'recipe-exclusion-banner')
  await pressButton(page, 'Edit exclusions')
  await captureScreen(page, 'exclusions-sheet')
})
