import * as Speech from 'expo-speech'
import { Platform } from 'react-native'

// iOS never calls onError, and neither does an Android engine that was shut down. Only a missing onStart shows that.
const START_TIMEOUT_MS = 5000
// An utterance that never ends would block the microphone and every later alert. This is far slower than rate 0.5.
const END_TIMEOUT_MS_PER_CHARACTER = 400

function getVoiceOptions(rate) {
  if (Platform.OS === 'ios') {
    // A rate of 2 is the iOS maximum, so the cube root maps 0.5-2 to about 0.8-1.25.
    // The system's audio session, unlike the app's, is not muted by the silent switch.
    return { language: 'en-US', rate: Math.cbrt(rate), useApplicationAudioSession: false }
  }
  // Android treats the whole string as a language code, so "en-US" would select the phone's own language.
  return { language: 'en', rate }
}

export function createSpeech() {
  let hasVoices = false

  // Text sent before the Android engine is ready waits in a queue that stop() does not clear. Listing the voices
  // resolves only once the engine is ready.
  async function prepareEngine() {
    hasVoices ||= (await Speech.getAvailableVoicesAsync()).length > 0
    if (!hasVoices) {
      throw new Error('getAvailableVoicesAsync returned no voices')
    }
    await Speech.stop()
  }

  return {
    /**
     * Calls either onDone or onError, once, unless the utterance is canceled first.
     *
     * @param {string} text
     * @param {{ rate: number, onDone: () => void, onError: () => void }} options rate is from 0.5 to 2.
     * @returns {() => void} Cancels the utterance.
     */
    speak(text, { rate, onDone, onError }) {
      let isSettled = false
      let timeoutId = setTimeout(handleError, START_TIMEOUT_MS)

      function settleUtterance(callback) {
        if (!isSettled) {
          isSettled = true
          clearTimeout(timeoutId)
          callback()
        }
      }

      function handleError() {
        settleUtterance(() => {
          Speech.stop()
          onError()
        })
      }

      function handleStart() {
        clearTimeout(timeoutId)
        timeoutId = setTimeout(handleError, START_TIMEOUT_MS + text.length * END_TIMEOUT_MS_PER_CHARACTER)
      }

      function startUtterance() {
        if (!isSettled) {
          Speech.speak(text, {
            ...getVoiceOptions(rate),
            onStart: handleStart,
            onDone: () => settleUtterance(onDone),
            onStopped: handleError,
            onError: handleError,
          })
        }
      }

      prepareEngine().then(startUtterance, handleError)
      return () => settleUtterance(Speech.stop)
    },
  }
}
