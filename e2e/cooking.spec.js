import { buildBookmarks, buildCommunityRecipe, buildSettings } from '../tests/support/factories'
import { expect, openApp, openBookmarkedRecipe, pressButton, test } from './support/app'
import { configureStandIns, continueCooking, readStandIn, sayPhrase } from './support/cooking'

const SMALL_VIEWPORT = { width: 320, height: 568 }
const bookmarks = buildBookmarks(['mongolian-beef'])

async function getSpokenStepNumbers(page) {
  const spokenTexts = await readStandIn(page, 'spokenTexts')
  return spokenTexts.flatMap(text => text.match(/^Step \d+/) ?? [])
}

test('with auto-advance and no delay, all five steps are read in order and the screen stays on', async ({ page }) => {
  await configureStandIns(page, { msPerCharacter: 1 })
  await openApp(page, { stored: { bookmarks, settings: buildSettings({ autoAdvance: true, stepDelaySec: 0 }) } })
  await openBookmarkedRecipe(page, 'Mongolian Beef')

  await pressButton(page, 'Cook hands-free')

  await expect.poll(() => getSpokenStepNumbers(page)).toEqual(['Step 1', 'Step 2', 'Step 3', 'Step 4', 'Step 5'])
  await expect(page.getByRole('heading', { name: 'Step 5 of 5' })).toBeVisible()
  expect(await readStandIn(page, 'wakeLockEvents')).toEqual(['acquire'])
})

test('a restart keeps the timer and offers the same step', async ({ page }) => {
  await continueCooking(page, { stepIndex: 0, servings: 6 })
  await pressButton(page, 'Start 15 minutes cook timer')
  await pressButton(page, 'Next')

  await page.reload()

  await expect(page.getByRole('button', { name: /^Timers\. Cook timer: 14 minutes/ })).toBeVisible()
  await expect(page.getByText('Step 2 of 5 · 6 servings')).toBeVisible()
})

test('on a small phone, a step shows its timers without scrolling', async ({ page }) => {
  await page.setViewportSize(SMALL_VIEWPORT)
  await configureStandIns(page, { msPerCharacter: 5 })

  await continueCooking(page, { stepIndex: 3 })

  await expect(page.getByRole('button', { name: 'Start 2 minutes boil timer' })).toBeInViewport({ ratio: 1 })
})

test('on a small phone, the step and the timers started by voice stay in view', async ({ page }) => {
  await page.setViewportSize(SMALL_VIEWPORT)
  await configureStandIns(page, { msPerCharacter: 5 })
  await continueCooking(page, { stepIndex: 3 }, { settings: buildSettings({ voiceCommands: true }) })
  await sayPhrase(page, 'start timer')
  await page.getByRole('button', { name: 'Start 30 seconds stir-fry timer' }).waitFor({ state: 'detached' })

  await sayPhrase(page, 'start timer')

  await expect(page.getByRole('button', { name: /^Timers\. Boil/ })).toBeInViewport({ ratio: 1 })
  await expect(page.getByText(/^Turn the heat to medium/).last()).toBeInViewport({ ratio: 1 })
  await expect(page.getByText(/^Pour in the soy sauce mixture/)).toBeInViewport({ ratio: 1 })
})

test('a 1,000-character step at 200% text size scrolls while its timer and the controls stay in view', async ({
  page,
}) => {
  const recipe = buildCommunityRecipe({ steps: ['Rest for 5 minutes.'.padEnd(1000, ' Stir the pot.')] })
  await page.setViewportSize(SMALL_VIEWPORT)
  await configureStandIns(page, { msPerCharacter: 10_000 })
  await continueCooking(page, { recipeId: recipe.id, stepIndex: 0 }, { recipeCopies: [recipe] })
  const timerButton = page.getByRole('button', { name: 'Start 5 minutes rest timer' })
  const lastSentence = page.getByText('Stir the pot.').last()

  // A browser has no system text size, so the step is enlarged directly.
  await page.getByText('Rest for 5 minutes. Stir').evaluate(element => (element.style.zoom = 2))
  await expect(lastSentence).not.toBeInViewport()
  await lastSentence.scrollIntoViewIfNeeded()

  await expect(lastSentence).toBeInViewport()
  await expect(timerButton).toBeInViewport({ ratio: 1 })
  await expect(page.getByRole('button', { name: 'Leave cooking' })).toBeInViewport({ ratio: 1 })
  await expect(page.getByRole('button', { name: 'Finish' })).toBeInViewport({ ratio: 1 })
})
