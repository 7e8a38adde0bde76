import { getQuickSuggestions } from '../../app/domain/pantry/items'
import { catalog } from '../../tests/support/catalog'
import { buildBookmarks } from '../../tests/support/factories'
import { buildCatalogList, buildPantry, buildPlanEntry, buildTextLine } from '../../tests/support/planning'
import { getCheckbox, openApp, openBookmarkedRecipe, pressButton, test } from '../support/app'
import { startTouch } from '../support/gestures'
import { getDragHandle, MONDAY_NOON, openCookWith, openPlanner, openShoppingList, WEEK_PLAN } from '../support/planning'
import { captureAllSizes, captureScreen } from '../support/screenshots'

const bookmarks = buildBookmarks(['orange-beef', 'smash-burger'])
const shoppingList = buildCatalogList('mongolian-beef', 'orange-beef')

test('Shopping List', async ({ page }) => {
  await openShoppingList(page, shoppingList)
  await getCheckbox(page, /garlic$/).click()
  await getCheckbox(page, /scallions$/).click()
  await captureAllSizes(page, 'shopping')
  await page.getByRole('radio', { name: 'By recipe' }).click()
  await captureAllSizes(page, 'shopping-by-recipe')
  await getDragHandle(page, 'cornstarch').first().click()
  await captureAllSizes(page, 'shopping-row-options')
})

test('Shopping List gestures', async ({ page }) => {
  await openShoppingList(page, shoppingList)
  const dragTouch = await startTouch(getDragHandle(page, 'garlic'))
  await dragTouch.moveBy({ y: 100 })
  await captureScreen(page, 'shopping-drag')
  await dragTouch.release()
  const swipeTouch = await startTouch(getCheckbox(page, /ginger$/))
  await swipeTouch.moveBy({ x: -150 })
  await captureScreen(page, 'shopping-swipe')
  await swipeTouch.release()
  await captureScreen(page, 'shopping-undo')
})

test('Shopping List, empty', async ({ page }) => {
  await openShoppingList(page, [])
  await captureAllSizes(page, 'shopping-empty')
})

test('Shopping List, all checked, with long text', async ({ page }) => {
  const labels = [
    '2 lemons',
    'Milk',
    'The extra-wide heavy-duty foil that fits over the big roasting pan, not the thin kind',
  ]
  await openShoppingList(
    page,
    labels.map(label => buildTextLine(label, { checked: true })),
  )
  await page.getByRole('textbox').fill('Charcoal')
  await captureAllSizes(page, 'shopping-done')
})

test('Menu Planner', async ({ page }) => {
  await openPlanner(page, { menuPlan: WEEK_PLAN, bookmarks })
  await captureAllSizes(page, 'planner')
  await pressButton(page, /^Monday dinner/)
  await captureAllSizes(page, 'planner-meal')
  await pressButton(page, 'Replace recipe')
  await captureAllSizes(page, 'planner-picker')
  await page.getByRole('textbox').fill('noodle')
  await captureScreen(page, 'planner-picker-search')
  await page.getByRole('textbox').fill('xylophone')
  await captureScreen(page, 'planner-picker-no-results')
})

test('Menu Planner, empty', async ({ page }) => {
  await openPlanner(page)
  await pressButton(page, 'Next week')
  await captureAllSizes(page, 'planner-empty')
})

test('Menu Planner with a recipe that left the catalog', async ({ page }) => {
  const entry = buildPlanEntry({ slot: 'breakfast', recipeId: 'beef-wellington', recipeName: 'Beef Wellington' })
  await openPlanner(page, { menuPlan: [entry, ...WEEK_PLAN] })
  await pressButton(page, /^Monday breakfast/)
  await captureScreen(page, 'planner-unavailable')
})

test('Home and the sheets of Recipe Detail', async ({ page }) => {
  await page.clock.setSystemTime(MONDAY_NOON)
  await openApp(page, { stored: { menuPlan: WEEK_PLAN, bookmarks } })
  await captureScreen(page, 'planner-home')
  await openBookmarkedRecipe(page, 'Orange Beef')
  await pressButton(page, 'Add to plan')
  await captureAllSizes(page, 'add-to-plan')
  await pressButton(page, 'Close')
  await pressButton(page, 'Add to shopping list')
  await captureAllSizes(page, 'add-to-shopping')
  await getCheckbox(page, /soy sauce$/).click()
  await captureScreen(page, 'add-to-shopping-unchecked')
  await pressButton(page, /^Add \d+ items/)
  await pressButton(page, 'Add to shopping list')
  await captureScreen(page, 'add-to-shopping-again')
})

test('Cook With', async ({ page }) => {
  await openCookWith(page, { pantry: buildPantry('beef', 'onion', 'garlic', 'soy-sauce', 'rice') })
  await captureAllSizes(page, 'cook-with')
  await page.getByRole('textbox').fill('cori')
  await captureScreen(page, 'cook-with-suggestions')
  await page.getByRole('textbox').fill('mince, eggs and xylophone')
  await captureScreen(page, 'cook-with-unknown')
})

test('Cook With, a large pantry and exclusions', async ({ page }) => {
  const commonIds = getQuickSuggestions([], catalog.ingredientsById).map(ingredient => ingredient.id)
  const pantry = buildPantry(...commonIds, 'milk', 'parsley')
  await openCookWith(page, { pantry, exclusions: [{ kind: 'ingredient', value: 'chili' }] })
  await captureAllSizes(page, 'cook-with-large')
})

test('Cook With, empty and without matches', async ({ page }) => {
  await openCookWith(page)
  await captureAllSizes(page, 'cook-with-empty')
  await page.getByRole('textbox').fill('salt')
  await pressButton(page, 'Add salt')
  await captureScreen(page, 'cook-with-no-matches')
})
