export const RECOGNITION_LOCALE = 'en-US'

// Also lets the echo of the app's own speech decay before the microphone opens.
const START_DELAY_MS = 300
const MAX_START_DELAY_MS = 5000
// iOS before version 18 sends no final result during a run, so a transcript that stops changing counts as final.
const PHRASE_TIMEOUT_MS = 700

const EXPECTED_ERRORS = ['aborted', 'no-speech', 'speech-timeout']
const STATUS_BY_FATAL_ERROR = {
  'not-allowed': 'permissionDenied',
  'service-not-allowed': 'unsupported',
  'language-not-supported': 'unsupported',
}

const RECOGNITION_OPTIONS = {
  lang: RECOGNITION_LOCALE,
  requiresOnDeviceRecognition: true,
  continuous: true,
  interimResults: true,
  // The library's default stops the audio of other apps, and its mode, "measurement", makes speech output very quiet.
  iosCategory: {
    category: 'playAndRecord',
    categoryOptions: ['defaultToSpeaker', 'allowBluetooth', 'mixWithOthers'],
    mode: 'default',
  },
}
const IOS_PLAYBACK_CATEGORY = { category: 'playback', categoryOptions: ['mixWithOthers'], mode: 'default' }

/**
 * Keeps the recognizer running, and restarts it after each phrase so that every transcript begins empty.
 *
 * @param {import('expo-speech-recognition').ExpoSpeechRecognitionModule} recognizer
 * @param {object} options
 * @param {string[]} options.expectedPhrases Biases recognition toward these phrases.
 * @param {(result: { transcript: string, isFinal: boolean }) => void} options.onResult isFinal is true once per phrase.
 * @param {(status: import('./speechRecognition').RecognitionStatus) => void} options.onFailure Listening has stopped.
 * @returns {() => void} Stops listening.
 */
export function listenForPhrases(recognizer, { expectedPhrases, onResult, onFailure }) {
  let isAcceptingResults = false
  let errorCount = 0
  let startTimeout
  let phraseTimeout

  function scheduleStart() {
    clearTimeout(startTimeout)
    startTimeout = setTimeout(startRecognizer, Math.min(START_DELAY_MS * 2 ** errorCount, MAX_START_DELAY_MS))
  }

  function startRecognizer() {
    isAcceptingResults = true
    recognizer.start({ ...RECOGNITION_OPTIONS, contextualStrings: expectedPhrases })
  }

  function finishPhrase(transcript) {
    isAcceptingResults = false
    recognizer.abort()
    onResult({ transcript, isFinal: true })
  }

  function handleResult({ results, isFinal }) {
    const transcript = results[0]?.transcript
    if (!isAcceptingResults || !transcript) {
      return
    }
    errorCount = 0
    clearTimeout(phraseTimeout)
    if (isFinal) {
      finishPhrase(transcript)
    } else {
      phraseTimeout = setTimeout(() => finishPhrase(transcript), PHRASE_TIMEOUT_MS)
      onResult({ transcript, isFinal: false })
    }
  }

  function handleError({ error }) {
    if (error in STATUS_BY_FATAL_ERROR) {
      removeHandlers()
      onFailure(STATUS_BY_FATAL_ERROR[error])
    } else if (!EXPECTED_ERRORS.includes(error)) {
      errorCount += 1
    }
  }

  function removeHandlers() {
    clearTimeout(startTimeout)
    clearTimeout(phraseTimeout)
    subscriptions.forEach(subscription => subscription.remove())
  }

  const subscriptions = [
    recognizer.addListener('result', handleResult),
    recognizer.addListener('error', handleError),
    recognizer.addListener('end', scheduleStart),
    // The "end" of an earlier run can arrive late, and must not restart the run that follows it.
    recognizer.addListener('start', () => clearTimeout(startTimeout)),
  ]
  scheduleStart()

  return function stopListening() {
    removeHandlers()
    // iOS keeps the recording category after a run ends. Android ignores setCategoryIOS.
    const endSubscription = recognizer.addListener('end', () => {
      endSubscription.remove()
      recognizer.setCategoryIOS(IOS_PLAYBACK_CATEGORY)
    })
    recognizer.abort()
  }
}
