import { act } from '@testing-library/react-native'
import { createFakeAdapters } from './adapters'
import { buildBookmarks, buildCommunityRecipe, buildSettings } from './factories'
import { renderApp } from './renderApp'

// These helpers need Jest's fake timers.

const cookingRecipe = buildCommunityRecipe({
  steps: ['Heat the oven to 200 °C. Next, dry the steak.', 'Sear for 3 minutes.', 'Slice and serve.'],
})

/** Opens Hands-Free Cooking. It resolves with the adapters. */
export async function renderCooking({
  recipe = cookingRecipe,
  servings = 4,
  settings,
  stored,
  adapters = createFakeAdapters(),
} = {}) {
  await renderApp('HandsFree', {
    adapters,
    params: { recipeId: recipe.id, servings },
    stored: {
      recipeCopies: [recipe],
      // At launch, the app removes a recipe copy that no list refers to.
      bookmarks: buildBookmarks([recipe.id]),
      settings: buildSettings(settings),
      ...stored,
    },
  })
  return adapters
}

export function advanceTime(durationMs) {
  return act(() => jest.advanceTimersByTimeAsync(durationMs))
}

/** Finishes utterances until the app is silent. */
export async function finishSpeech({ speech }) {
  while (speech.getActiveTexts().length > 0) {
    await act(async () => speech.finishUtterance())
  }
}

/** Says phrase once the app is silent. */
export async function sayPhrase(adapters, phrase) {
  await finishSpeech(adapters)
  await act(async () => adapters.speechRecognition.emitResult(phrase))
}

export function setAppActive({ appState }, isActive) {
  return act(async () => appState.setActive(isActive))
}
