import { AppState } from 'react-native'

// iOS reports "inactive" under a permission prompt or Control Center, while the app is still on screen.
function isOnScreen(state) {
  return state !== 'background'
}

export const appState = {
  isActive: () => isOnScreen(AppState.currentState),

  /** @param {(isActive: boolean) => void} listener */
  subscribe(listener) {
    const subscription = AppState.addEventListener('change', state => {
      if (state !== 'inactive') {
        listener(isOnScreen(state))
      }
    })
    return () => subscription.remove()
  },
}
