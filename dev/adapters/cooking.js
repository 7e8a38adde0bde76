import { createSpeech } from '../../app/adapters/cooking/speech'

/** Uses the browser's voices where it has any. Headless Chromium has none, so there an utterance only takes time. */
function createSpeechStandIn(state) {
  const browserSpeech = createSpeech()

  function simulateUtterance(text, { rate, onDone, onError }) {
    const timeout = state.hasSpeechEngine
      ? setTimeout(onDone, (text.length * state.msPerCharacter) / rate)
      : setTimeout(onError)
    return () => clearTimeout(timeout)
  }

  // Chrome starts loading its voices at the first call.
  speechSynthesis.getVoices()

  return {
    speak(text, options) {
      state.spokenTexts.push(text)
      const isAudible = !navigator.webdriver && speechSynthesis.getVoices().length > 0
      return isAudible ? browserSpeech.speak(text, options) : simulateUtterance(text, options)
    },
  }
}

/** A browser's own recognition sends audio to its vendor, so phrases come from cookingStandIns.sayPhrase(text). */
function createSpeechRecognitionStandIn(state) {
  return {
    getStatus: async () => state.recognitionStatus,
    requestPermission: async () => state.recognitionStatus === 'ready',
    downloadModel: async () => {},
    openSettings: () => {},
    listen({ onResult }) {
      state.sayPhrase = transcript => onResult({ transcript, isFinal: true })
      return () => {
        state.sayPhrase = null
      }
    },
  }
}

function createWakeLockStandIn(state) {
  return {
    acquire: async () => state.wakeLockEvents.push('acquire'),
    release: async () => state.wakeLockEvents.push('release'),
  }
}

function createNotificationsStandIn(state) {
  return {
    needsAlarmPermission: false,
    hasPermission: async () => state.hasNotificationPermission,
    requestPermission: async () => {},
    async replaceSchedule(notifications) {
      state.scheduledNotifications = notifications
    },
    dismissDelivered: async () => {},
    openSettings: () => {},
  }
}

/** react-native-web always reports a screen reader, which would turn reading aloud off. */
function createScreenReaderStandIn() {
  return { isEnabled: async () => false, subscribe: () => () => {}, announce: () => {} }
}

/** The state is the global cookingStandIns. Playwright reads it, and may preset its fields before the app loads. */
export function createCookingStandIns() {
  const state = {
    hasSpeechEngine: true,
    msPerCharacter: 60,
    recognitionStatus: 'ready',
    hasNotificationPermission: true,
    spokenTexts: [],
    sayPhrase: null,
    wakeLockEvents: [],
    scheduledNotifications: [],
    ...globalThis.cookingStandIns,
  }
  globalThis.cookingStandIns = state

  return {
    speech: createSpeechStandIn(state),
    speechRecognition: createSpeechRecognitionStandIn(state),
    wakeLock: createWakeLockStandIn(state),
    notifications: createNotificationsStandIn(state),
    screenReader: createScreenReaderStandIn(),
  }
}
