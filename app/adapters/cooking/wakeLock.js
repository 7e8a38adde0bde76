import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake'

const WAKE_LOCK_TAG = 'hands-free-cooking'

// Both calls reject once Android has destroyed the activity, when there is no window left to keep on.
function ignoreMissingActivity() {}

export function createWakeLock() {
  return {
    acquire: () => activateKeepAwakeAsync(WAKE_LOCK_TAG).catch(ignoreMissingActivity),
    release: () => deactivateKeepAwake(WAKE_LOCK_TAG).catch(ignoreMissingActivity),
  }
}
