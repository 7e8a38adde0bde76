import { act, fireEventAsync, screen } from '@testing-library/react-native'
import { pressButton } from '../../support/actions'
import { createFakeAdapters } from '../../support/adapters'
import { advanceTime, finishSpeech, renderCooking, sayPhrase, setAppActive } from '../../support/cooking'
import { buildCommunityRecipe } from '../../support/factories'

const settings = { voiceCommands: true }
const autoAdvanceSettings = { voiceCommands: true, autoAdvance: true, stepDelaySec: 0 }

beforeEach(() => jest.useFakeTimers())

async function renderOptions(recognitionState) {
  const adapters = createFakeAdapters()
  Object.assign(adapters.speechRecognition, recognitionState)
  await finishSpeech(await renderCooking({ adapters }))
  await pressButton('Options')
  await screen.findByText('Cooking options')
  return adapters
}

function turnOnVoiceCommands() {
  return fireEventAsync(screen.getByRole('switch', { name: 'Voice commands' }), 'valueChange', true)
}

test('completes a recipe with a timer by voice alone', async () => {
  const adapters = await renderCooking({ settings })

  await sayPhrase(adapters, 'ingredients')
  await sayPhrase(adapters, 'next')
  await sayPhrase(adapters, 'start timer')
  await advanceTime(180_000)
  await sayPhrase(adapters, 'stop timer')
  await sayPhrase(adapters, 'next')
  await sayPhrase(adapters, 'next')

  expect(screen.getByRole('heading', { name: 'Enjoy your meal' })).toBeOnTheScreen()
  expect(screen.queryByRole('button', { name: /^Timers/ })).toBeNull()
  expect(adapters.speech.getSpokenTexts()).toEqual([
    'Step 1. Heat the oven to 200 degrees Celsius.',
    'Next, dry the steak.',
    'You need 500 grams of flank steak.',
    'Step 2. Sear for 3 minutes.',
    'Sear timer set for 3 minutes.',
    'Sear timer for Backyard Steak is done.',
    'Sear timer stopped.',
    'Step 3. Slice and serve.',
    'All done. Enjoy your meal.',
  ])
})

test('adds a minute and reports the time left by voice', async () => {
  const adapters = await renderCooking({ settings })
  await sayPhrase(adapters, 'next')
  await sayPhrase(adapters, 'start timer')

  await sayPhrase(adapters, 'add a minute')
  await sayPhrase(adapters, 'time left')

  expect(adapters.speech.getActiveTexts()).toEqual(['Sear timer: 4 minutes left.'])
})

test('does not obey the word "next" in the step that it is reading', async () => {
  const { speech, speechRecognition } = await renderCooking({ settings })
  await act(async () => speech.finishUtterance())

  await act(async () => speechRecognition.emitResult('Next'))

  expect(screen.getByText('Step 1 of 3')).toBeOnTheScreen()
})

test('leaves 3 s to say "pause" when the delay is 0 s', async () => {
  const adapters = await renderCooking({ settings: autoAdvanceSettings })
  await finishSpeech(adapters)
  await advanceTime(2900)

  await sayPhrase(adapters, 'pause')
  await advanceTime(10_000)

  expect(screen.getByText('Step 1 of 3')).toBeOnTheScreen()
})

test('does not auto-advance in the middle of a command', async () => {
  const adapters = await renderCooking({ settings: autoAdvanceSettings })
  await finishSpeech(adapters)
  await advanceTime(2900)

  await act(async () => adapters.speechRecognition.emitResult('start', false))
  await advanceTime(500)

  expect(screen.getByText('Step 1 of 3')).toBeOnTheScreen()
})

test('does not listen until voice commands are turned on', async () => {
  const { speechRecognition } = await renderOptions()

  expect(speechRecognition.isListening()).toBe(false)
})

test('does not offer voice commands once the recipe is finished', async () => {
  await renderCooking({ recipe: buildCommunityRecipe({ steps: ['Slice and serve.'] }) })

  await pressButton('Finish')

  expect(screen.queryByText('Turn on voice commands')).not.toBeOnTheScreen()
})

test('listens once the microphone is allowed', async () => {
  const { speechRecognition } = await renderOptions({ status: 'permissionNeeded' })

  await turnOnVoiceCommands()

  expect(speechRecognition.isListening()).toBe(true)
})

test('offers the phone settings when the microphone is refused', async () => {
  const { speechRecognition } = await renderOptions({
    status: 'permissionNeeded',
    statusAfterRequest: 'permissionDenied',
  })
  await turnOnVoiceCommands()

  await pressButton('Open phone settings')

  expect(speechRecognition.openSettings).toHaveBeenCalledTimes(1)
})

test('notices a permission that was granted in the phone settings', async () => {
  const adapters = await renderOptions({ status: 'permissionDenied' })

  await setAppActive(adapters, false)
  adapters.speechRecognition.status = 'ready'
  await setAppActive(adapters, true)

  expect(screen.getByText(/Listens after each step is read/)).toBeOnTheScreen()
})

test.each([
  ['moduleMissing', /has no speech recognition/],
  ['systemTooOld', /Android 13 or later/],
  ['unsupported', /can’t recognize speech offline/],
])('explains the status %s', async (status, expectedText) => {
  await renderOptions({ status })

  expect(screen.getByText(expectedText)).toBeOnTheScreen()
})

test('says when the speech pack fails to download', async () => {
  const { speechRecognition } = await renderOptions({ status: 'modelMissing' })
  speechRecognition.downloadModel.mockRejectedValue(new Error('error_2'))

  await pressButton('Download speech pack')

  expect(screen.getByText(/speech pack didn’t download/)).toBeOnTheScreen()
})

test('says when recognition fails while listening', async () => {
  const adapters = await renderCooking({ settings })
  await finishSpeech(adapters)

  await act(async () => adapters.speechRecognition.emitFailure('unsupported'))

  expect(screen.getByText('Voice commands unavailable')).toBeOnTheScreen()
})

test('stops listening when a screen reader is turned on', async () => {
  const adapters = await renderCooking({ settings })
  await finishSpeech(adapters)

  await act(async () => adapters.screenReader.setEnabled(true))

  expect(adapters.speechRecognition.isListening()).toBe(false)
})
