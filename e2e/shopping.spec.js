import { buildBookmarks } from '../tests/support/factories'
import { buildCatalogList, buildNumberedLines } from '../tests/support/planning'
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
import { dragElement, startTouch } from './support/gestures'
import { expectRows, getDragHandle, openShoppingList, readTopToBottom } from './support/planning'

const ROW_HEIGHT = 48

test.beforeEach(({ page }) => setAirplaneMode(page, true))

test('unchecking 2 of 8 ingredients lists 6 items under the recipe', async ({ page }) => {
  await openApp(page, { stored: { bookmarks: buildBookmarks(['corned-beef-hash']) } })
  await openBookmarkedRecipe(page, 'Corned Beef Hash')
  await pressButton(page, 'Add to shopping list')
  await expect(page.getByRole('checkbox', { checked: true })).toHaveCount(8)

  await getCheckbox(page, /black pepper$/).click()
  await getCheckbox(page, /butter$/).click()
  await pressButton(page, 'Add 6 items')
  await pressButton(page, 'View')
  await page.getByRole('radio', { name: 'By recipe' }).click()

  await expect(page.getByRole('heading', { name: 'Corned Beef Hash' })).toBeVisible()
  await expect(page.getByRole('checkbox')).toHaveCount(6)
  await expect(getCheckbox(page, /black pepper|butter/)).toHaveCount(0)
})

test('two recipes with 1 tbsp soy sauce list "2 tbsp soy sauce" once', async ({ page }) => {
  // Tall enough for the list to mount every row.
  await page.setViewportSize({ width: 390, height: 2400 })
  await openApp(page, {
    stored: { shoppingList: buildCatalogList('beef-satay'), bookmarks: buildBookmarks(['thai-beef-salad']) },
  })
  await openBookmarkedRecipe(page, 'Thai Beef Salad')

  await pressButton(page, 'Add to shopping list')
  await pressButton(page, /^Add \d+ items$/)
  await pressButton(page, 'View')

  await expect(getCheckbox(page, '2 tbsp soy sauce')).toBeVisible()
  await expect(getCheckbox(page, /soy sauce/)).toHaveCount(1)
})

test('a swipe removes a row, and Undo restores it', async ({ page }) => {
  await openShoppingList(page, buildNumberedLines(3))

  await dragElement(getCheckbox(page, 'Item 2'), { x: -150 })
  await expectRows(page, ['Item 1', 'Item 3'])
  await pressButton(page, 'Undo')

  await expectRows(page, ['Item 1', 'Item 2', 'Item 3'])
  await expect(getCheckbox(page, 'Item 2')).toBeInViewport({ ratio: 1 })
})

test('a row that is recycled after a swipe can be checked', async ({ page }) => {
  await openShoppingList(page, buildNumberedLines(40))
  const swipedElement = await getCheckbox(page, 'Item 2').elementHandle()
  await dragElement(getCheckbox(page, 'Item 2'), { x: -150 })
  await expect(page.getByText('0 of 39')).toBeVisible()

  await swipedElement.tap()

  await expect(page.getByText('1 of 39')).toBeVisible()
})

test('a short swipe neither removes nor checks a row', async ({ page }) => {
  await openShoppingList(page, buildNumberedLines(3))

  await dragElement(getCheckbox(page, 'Item 2'), { x: -50 })

  await expect(getCheckbox(page, 'Item 2')).toBeInViewport({ ratio: 1 })
  await expect(page.getByText('0 of 3')).toBeVisible()
})

test('a dragged row keeps its new position after a restart', async ({ page }) => {
  await openShoppingList(page, buildNumberedLines(4))

  await dragElement(getDragHandle(page, 'Item 1'), { y: 2 * ROW_HEIGHT })
  await expectRows(page, ['Item 2', 'Item 3', 'Item 1', 'Item 4'])
  await page.reload()
  await openTab(page, 'Shopping')

  await expectRows(page, ['Item 2', 'Item 3', 'Item 1', 'Item 4'])
})

test('a row dropped at its own index can still be checked', async ({ page }) => {
  await openShoppingList(page, buildNumberedLines(3))

  await dragElement(getDragHandle(page, 'Item 1'), { y: -ROW_HEIGHT })
  await expect(page.getByText('Item 1')).toHaveCount(1)
  await getCheckbox(page, 'Item 1').tap()

  await expect(page.getByText('1 of 3')).toBeVisible()
})

test('holding a dragged row at the bottom edge scrolls to the end of its section', async ({ page }) => {
  await openShoppingList(page, buildNumberedLines(40))

  const touch = await startTouch(getDragHandle(page, 'Item 1'))
  await touch.moveBy({ y: 510 })
  await expect.poll(async () => (await getCheckbox(page, 'Item 40').boundingBox()).y).toBeLessThan(650)
  await touch.release()

  await expect
    .poll(async () => (await readTopToBottom(page.getByRole('checkbox'))).slice(-2))
    .toEqual(['Item 40', 'Item 1'])
})

test('a vertical swipe over the rows scrolls a 500-line list', async ({ page }) => {
  await openShoppingList(page, buildNumberedLines(500))

  await dragElement(getCheckbox(page, 'Item 8'), { y: -300 })

  await expect(getCheckbox(page, 'Item 1')).not.toBeInViewport()
  await expect(page.getByText('0 of 500')).toBeVisible()
})

test('a typed item scrolls into view at the end of a 500-line list', async ({ page }) => {
  await openShoppingList(page, buildNumberedLines(500))

  await page.getByRole('textbox', { name: 'Add an item' }).fill('Charcoal')
  await page.keyboard.press('Enter')

  await expect(getCheckbox(page, 'Charcoal')).toBeInViewport()
})

test('changing the grouping returns to the top of the list', async ({ page }) => {
  await openShoppingList(page, buildCatalogList('beef-pho', 'beef-curry', 'borscht'))
  await page.getByRole('checkbox').last().scrollIntoViewIfNeeded()

  await page.getByRole('radio', { name: 'By recipe' }).click()

  await expect(page.getByRole('heading', { name: 'Beef Curry' })).toBeInViewport()
})
