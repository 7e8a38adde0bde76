import { buildProgress, buildTimer, MINUTE_MS } from '../../tests/support/cookingFactories'
import { buildBookmarks, buildCommunityRecipe, buildSettings } from '../../tests/support/factories'
import { openApp, openBookmarkedRecipe, pressButton, test } from '../support/app'
import { configureStandIns, continueCooking, sayPhrase, waitUntilListening } from '../support/cooking'
import { captureAllSizes, captureScreen, scrollToElement } from '../support/screenshots'

const FAST_SPEECH = { msPerCharacter: 0 }
const SLOW_SPEECH = { msPerCharacter: 10_000 }
const handsFreeSettings = buildSettings({ voiceCommands: true, autoAdvance: true, stepDelaySec: 30 })

function buildTimers(riceMinutes) {
  const getDeadline = minutes => Date.now() + minutes * MINUTE_MS
  return [
    buildTimer({ id: 'pho', recipeName: 'Beef Pho', stepIndex: 3, verb: 'simmer', deadlineMs: getDeadline(95) }),
    buildTimer({ id: 'rice', recipeName: 'Mongolian Beef', verb: 'cook', deadlineMs: getDeadline(riceMinutes) }),
  ]
}

test('reading a step', async ({ page }) => {
  await configureStandIns(page, SLOW_SPEECH)
  await continueCooking(page, { stepIndex: 0, servings: 6, checkedRowIndexes: [1, 2] })
  await captureAllSizes(page, 'cooking')
  await pressButton(page, 'Pause')
  await captureScreen(page, 'cooking-paused')
  await pressButton(page, 'Ingredients')
  await captureAllSizes(page, 'cooking-ingredients')
})

test('voice commands and auto-advance', async ({ page }) => {
  await configureStandIns(page, FAST_SPEECH)
  await continueCooking(page, { stepIndex: 2 }, { settings: handsFreeSettings, timers: buildTimers(9) })
  await captureScreen(page, 'cooking-resumed')
  await sayPhrase(page, 'next')
  await captureScreen(page, 'cooking-countdown')
  await sayPhrase(page, 'start timer')
  await waitUntilListening(page)
  await captureAllSizes(page, 'cooking-timer')
  await pressButton(page, 'Options')
  await captureAllSizes(page, 'cooking-options')
})

test('the finished dish', async ({ page }) => {
  await continueCooking(page, { stepIndex: 4 })
  await pressButton(page, 'Finish')
  await captureAllSizes(page, 'cooking-finished')
})

test('no speech engine and no microphone', async ({ page }) => {
  await configureStandIns(page, { hasSpeechEngine: false, recognitionStatus: 'permissionDenied' })
  await continueCooking(page, { stepIndex: 0 })
  await captureAllSizes(page, 'cooking-no-speech')
  await pressButton(page, 'Options')
  await captureScreen(page, 'cooking-options-denied')
})

test('a long name and a long step', async ({ page }) => {
  const longStep = 'Turn the steak and spoon the pan juices over it, scraping up whatever has stuck. '.repeat(12)
  const recipe = buildCommunityRecipe({
    name: 'Grandma Rosa’s Slow Sunday Steak with Onions, Peppers and Plenty of Pan Gravy',
    steps: Array(50).fill(longStep),
  })
  await continueCooking(page, { recipeId: recipe.id, stepIndex: 0 }, { recipeCopies: [recipe] })
  await captureAllSizes(page, 'cooking-long-step')
})

test('Home with two dishes going', async ({ page }) => {
  const cookingProgress = [
    buildProgress({ recipeId: 'mongolian-beef', servings: 6, updatedAtMs: Date.now() }),
    buildProgress({ recipeId: 'beef-pho', stepIndex: 3, updatedAtMs: Date.now() }),
  ]
  await openApp(page, { stored: { cookingProgress, timers: buildTimers(9) } })
  await captureAllSizes(page, 'home-cooking')
  await pressButton(page, /^Timers/)
  await pressButton(page, 'Pause Simmer timer')
  await captureAllSizes(page, 'timers')
})

test('an expired timer over Recipe Detail', async ({ page }) => {
  await configureStandIns(page, { hasNotificationPermission: false })
  await openApp(page, { stored: { bookmarks: buildBookmarks(['mongolian-beef']), timers: buildTimers(-5) } })
  await openBookmarkedRecipe(page, 'Mongolian Beef')
  await captureAllSizes(page, 'timer-bar-expired')
  await scrollToElement(page.getByRole('heading', { name: 'Steps' }))
  await captureScreen(page, 'recipe-steps')
  await pressButton(page, /^Timers/)
  await captureAllSizes(page, 'timers-notifications-off')
})
