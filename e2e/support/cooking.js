import { buildProgress } from '../../tests/support/cookingFactories'
import { openApp, pressButton } from './app'

/** Presets fields of the state in dev/adapters/cooking.js. Call it before openApp. */
export function configureStandIns(page, state) {
  return page.addInitScript(initialState => (globalThis.cookingStandIns = initialState), state)
}

export function readStandIn(page, fieldName) {
  return page.evaluate(name => globalThis.cookingStandIns[name], fieldName)
}

export function waitUntilListening(page) {
  return page.waitForFunction(() => globalThis.cookingStandIns.sayPhrase)
}

/** Waits and speaks in one call, because the app can stop listening between two. */
export function sayPhrase(page, phrase) {
  return page.waitForFunction(transcript => {
    const emitPhrase = globalThis.cookingStandIns.sayPhrase
    emitPhrase?.(transcript)
    return Boolean(emitPhrase)
  }, phrase)
}

/** Launches the app and continues a recipe, by default Mongolian Beef, from Home. */
export async function continueCooking(page, progress, stored) {
  const cookingProgress = [buildProgress({ recipeId: 'mongolian-beef', updatedAtMs: Date.now(), ...progress })]
  await openApp(page, { stored: { cookingProgress, ...stored } })
  await pressButton(page, /^Continue cooking/)
}
