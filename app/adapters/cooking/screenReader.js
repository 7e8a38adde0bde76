import { AccessibilityInfo } from 'react-native'

export function createScreenReader() {
  return {
    /** @returns {Promise<boolean>} */
    isEnabled: () => AccessibilityInfo.isScreenReaderEnabled(),

    /**
     * @param {(isEnabled: boolean) => void} listener
     * @returns {() => void} Removes listener.
     */
    subscribe(listener) {
      const subscription = AccessibilityInfo.addEventListener('screenReaderChanged', listener)
      return () => subscription.remove()
    },

    announce: text => AccessibilityInfo.announceForAccessibilityWithOptions(text, { queue: true }),
  }
}
