import * as Speech from 'expo-speech'
import { createSpeech } from '../../../app/adapters/cooking/speech'
import { mockPlatform } from '../../support/platform'

jest.mock('expo-speech', () => ({ getAvailableVoicesAsync: jest.fn(), speak: jest.fn(), stop: jest.fn() }))

const VOICES = [{ identifier: 'en-us-default' }]

beforeEach(() => {
  jest.useFakeTimers()
  jest.resetAllMocks()
  Speech.getAvailableVoicesAsync.mockResolvedValue(VOICES)
})

afterEach(() => {
  jest.clearAllTimers()
  jest.restoreAllMocks()
})

function resolveAfter(delayMs, value) {
  return new Promise(resolve => setTimeout(resolve, delayMs, value))
}

async function startSpeaking(rate = 1) {
  const callbacks = { onDone: jest.fn(), onError: jest.fn() }
  const cancelUtterance = createSpeech().speak('Sear the steak.', { rate, ...callbacks })
  await jest.advanceTimersByTimeAsync(0)
  return { ...callbacks, cancelUtterance, nativeOptions: Speech.speak.mock.lastCall?.[1] }
}

test('reports a finished utterance', async () => {
  const { nativeOptions, onDone } = await startSpeaking()

  nativeOptions.onDone()

  expect(onDone).toHaveBeenCalledTimes(1)
})

test('does not speak until the previous utterance has stopped', async () => {
  Speech.stop.mockReturnValue(resolveAfter(100))

  await startSpeaking()

  expect(Speech.speak).not.toHaveBeenCalled()
})

test('stops the engine when canceled', async () => {
  const { cancelUtterance } = await startSpeaking()
  Speech.stop.mockClear()

  cancelUtterance()

  expect(Speech.stop).toHaveBeenCalledTimes(1)
})

test('reports an error when speech has not started after 5 s', async () => {
  const { onError } = await startSpeaking()

  jest.advanceTimersByTime(5000)

  expect(onError).toHaveBeenCalledTimes(1)
})

test('lets a started utterance run past the start timeout', async () => {
  const { nativeOptions, onError } = await startSpeaking()

  nativeOptions.onStart()
  jest.advanceTimersByTime(10_000)

  expect(onError).not.toHaveBeenCalled()
})

test('reports an error when a started utterance never ends', async () => {
  const { nativeOptions, onError } = await startSpeaking()

  nativeOptions.onStart()
  jest.advanceTimersByTime(60_000)

  expect(onError).toHaveBeenCalledTimes(1)
})

describe('on iOS', () => {
  beforeEach(() => mockPlatform('ios', '18.0'))

  test('speaks US English outside the audio session that the silent switch mutes', async () => {
    const { nativeOptions } = await startSpeaking()

    expect(nativeOptions).toMatchObject({ language: 'en-US', useApplicationAudioSession: false })
  })

  test.each([
    [0.5, 0.79],
    [1, 1],
    [2, 1.26],
  ])('narrows a rate of %d to %d', async (rate, expectedRate) => {
    const { nativeOptions } = await startSpeaking(rate)

    expect(nativeOptions.rate).toBeCloseTo(expectedRate)
  })

  test('ignores the onDone that follows a stop', async () => {
    const { cancelUtterance, nativeOptions, onDone } = await startSpeaking()

    cancelUtterance()
    nativeOptions.onDone()

    expect(onDone).not.toHaveBeenCalled()
  })
})

describe('on Android', () => {
  beforeEach(() => mockPlatform('android', 34))

  test('passes a bare language code and the rate unchanged', async () => {
    const { nativeOptions } = await startSpeaking(2)

    expect(nativeOptions).toMatchObject({ language: 'en', rate: 2 })
  })

  test('never sends text that was canceled while the engine started', async () => {
    Speech.getAvailableVoicesAsync.mockReturnValue(resolveAfter(1000, VOICES))
    const { cancelUtterance } = await startSpeaking()

    cancelUtterance()
    await jest.advanceTimersByTimeAsync(1000)

    expect(Speech.speak).not.toHaveBeenCalled()
  })

  test('reports an error when the engine has no voices', async () => {
    Speech.getAvailableVoicesAsync.mockResolvedValue([])

    const { onError } = await startSpeaking()

    expect(onError).toHaveBeenCalledTimes(1)
  })

  test('reports an error when listing voices rejects', async () => {
    Speech.getAvailableVoicesAsync.mockRejectedValue(new Error('Unable to get voices'))

    const { onError } = await startSpeaking()

    expect(onError).toHaveBeenCalledTimes(1)
  })

  test('reports an engine error once', async () => {
    const { nativeOptions, onError } = await startSpeaking()

    nativeOptions.onError(new Error('Speech error'))
    jest.advanceTimersByTime(5000)

    expect(onError).toHaveBeenCalledTimes(1)
  })
})
