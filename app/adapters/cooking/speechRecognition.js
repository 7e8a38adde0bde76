import { requireOptionalNativeModule } from 'expo'
import { Linking, Platform } from 'react-native'
import { listenForPhrases, RECOGNITION_LOCALE } from './listenForPhrases'

const ANDROID_13_API_LEVEL = 33

/**
 * @typedef {'ready' | 'permissionNeeded' | 'permissionDenied' | 'moduleMissing' | 'systemTooOld' | 'unsupported'
 *   | 'modelMissing'} RecognitionStatus
 */

export function createSpeechRecognition() {
  // Importing expo-speech-recognition throws where its native module is absent, as in Expo Go.
  const recognizer = requireOptionalNativeModule('ExpoSpeechRecognition')

  return {
    /** @returns {Promise<RecognitionStatus>} Rejects if Android cannot list its language models. */
    async getStatus() {
      if (!recognizer) {
        return 'moduleMissing'
      }
      if (Platform.OS === 'android' && Platform.Version < ANDROID_13_API_LEVEL) {
        return 'systemTooOld'
      }
      // Without this support, iOS ignores requiresOnDeviceRecognition.
      if (!recognizer.supportsOnDeviceRecognition()) {
        return 'unsupported'
      }
      const { installedLocales } = await recognizer.getSupportedLocales({})
      if (!installedLocales.includes(RECOGNITION_LOCALE)) {
        return 'modelMissing'
      }
      const { granted, canAskAgain } = await recognizer.getMicrophonePermissionsAsync()
      if (granted) {
        return 'ready'
      }
      return canAskAgain ? 'permissionNeeded' : 'permissionDenied'
    },

    /**
     * Asks for the microphone alone. The iOS speech permission serves only recognition over the network.
     *
     * @returns {Promise<boolean>} Whether it was granted.
     */
    requestPermission: async () => (await recognizer.requestMicrophonePermissionsAsync()).granted,
    downloadModel: () => recognizer.androidTriggerOfflineModelDownload({ locale: RECOGNITION_LOCALE }),
    openSettings: () => Linking.openSettings(),
    listen: options => listenForPhrases(recognizer, options),
  }
}
