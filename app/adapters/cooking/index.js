import { createNotifications } from './notifications'
import { createScreenReader } from './screenReader'
import { createSpeech } from './speech'
import { createSpeechRecognition } from './speechRecognition'
import { createWakeLock } from './wakeLock'

export function createCookingAdapters() {
  return {
    speech: createSpeech(),
    speechRecognition: createSpeechRecognition(),
    wakeLock: createWakeLock(),
    notifications: createNotifications(),
    screenReader: createScreenReader(),
  }
}
