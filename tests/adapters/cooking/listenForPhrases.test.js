import { EventEmitter } from 'node:events'
import { listenForPhrases } from '../../../app/adapters/cooking/listenForPhrases'

beforeEach(() => jest.useFakeTimers())

/** Like both native modules, abort() emits an error and later "end". */
function createNativeRecognizer() {
  const events = new EventEmitter().on('error', () => {})

  function emitError(error) {
    events.emit('error', { error })
    setTimeout(() => events.emit('end'))
  }

  return {
    start: jest.fn(() => events.emit('start')),
    abort: jest.fn(() => emitError('aborted')),
    setCategoryIOS: jest.fn(),
    addListener(eventName, listener) {
      events.on(eventName, listener)
      return { remove: () => events.off(eventName, listener) }
    },
    emitError,
    emitResult: (transcript, isFinal) => events.emit('result', { results: [{ transcript }], isFinal }),
  }
}

function startListening(elapsedMs = 300) {
  const recognizer = createNativeRecognizer()
  const callbacks = { onResult: jest.fn(), onFailure: jest.fn() }
  const stopListening = listenForPhrases(recognizer, { expectedPhrases: ['next'], ...callbacks })
  jest.advanceTimersByTime(elapsedMs)
  return { recognizer, stopListening, ...callbacks }
}

function getFinalTranscripts(onResult) {
  return onResult.mock.calls.filter(([result]) => result.isFinal).map(([result]) => result.transcript)
}

test('recognizes the expected phrases on the device', () => {
  const { recognizer } = startListening()

  expect(recognizer.start.mock.lastCall[0]).toMatchObject({
    requiresOnDeviceRecognition: true,
    contextualStrings: ['next'],
  })
})

test('leaves speech and the audio of other apps audible on iOS', () => {
  const { recognizer } = startListening()

  expect(recognizer.start.mock.lastCall[0].iosCategory).toMatchObject({
    categoryOptions: expect.arrayContaining(['defaultToSpeaker', 'mixWithOthers']),
    mode: 'default',
  })
})

test('leaves a gap before the microphone opens', () => {
  const { recognizer } = startListening(299)

  expect(recognizer.start).not.toHaveBeenCalled()
})

test('finishes a phrase that gets no final result, as before iOS 18', () => {
  const { recognizer, onResult } = startListening()

  recognizer.emitResult('next', false)
  recognizer.emitResult('next week', false)
  jest.advanceTimersByTime(700)

  expect(getFinalTranscripts(onResult)).toEqual(['next week'])
})

test('reports one phrase for several final results, as on Android and iOS 18', () => {
  const { recognizer, onResult } = startListening()

  recognizer.emitResult('next', false)
  recognizer.emitResult('next', true)
  recognizer.emitResult(' next', true)
  jest.advanceTimersByTime(700)

  expect(getFinalTranscripts(onResult)).toEqual(['next'])
})

test('listens again after a phrase', () => {
  const { recognizer, onResult } = startListening()

  recognizer.emitResult('next', true)
  jest.advanceTimersByTime(300)
  recognizer.emitResult('back', true)

  expect(getFinalTranscripts(onResult)).toEqual(['next', 'back'])
})

test.each([
  ['no-speech', 300, 2],
  ['busy', 300, 1],
  ['busy', 600, 2],
  ['not-allowed', 60_000, 1],
])('after the error %s and %i ms, has started %i times', (error, elapsedMs, expectedStartCount) => {
  const { recognizer } = startListening()

  recognizer.emitError(error)
  jest.advanceTimersByTime(elapsedMs)

  expect(recognizer.start).toHaveBeenCalledTimes(expectedStartCount)
})

test('reports a revoked permission', () => {
  const { recognizer, onFailure } = startListening()

  recognizer.emitError('not-allowed')

  expect(onFailure).toHaveBeenCalledWith('permissionDenied')
})

test('drops a pending phrase when stopped', () => {
  const { recognizer, stopListening, onResult } = startListening()
  recognizer.emitResult('next', false)

  stopListening()
  jest.advanceTimersByTime(60_000)

  expect(getFinalTranscripts(onResult)).toEqual([])
})

test('leaves the iOS recording category once the run has ended', () => {
  const { recognizer, stopListening } = startListening()

  stopListening()
  jest.runAllTimers()

  expect(recognizer.setCategoryIOS.mock.calls).toMatchObject([[{ category: 'playback' }]])
})
