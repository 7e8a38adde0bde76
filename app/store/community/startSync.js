import { onlineManager } from '@tanstack/react-query'
import { createLiveUpdates } from './createLiveUpdates'

/**
 * Runs the outbox and live updates now, and again on reconnect, foreground and sign-in.
 *
 * @returns {() => void} Stops both.
 */
export function startSync(services) {
  const { adapters, drafts, outbox, serverCache, session } = services
  const liveUpdates = createLiveUpdates(services)

  function resumeSync() {
    outbox.sendNow()
    liveUpdates.reconnect()
  }

  function restartSync() {
    // A request on a lost connection would otherwise block the outbox until its timeout.
    outbox.cancelAttempts()
    resumeSync()
  }

  function handleAccountChange() {
    Promise.allSettled([serverCache.removeAccountData()])
    restartSync()
  }

  function handleAppStateChange(isActive) {
    if (isActive) {
      Promise.allSettled([session.restore()])
      resumeSync()
    } else {
      liveUpdates.disconnect()
    }
  }

  const stopFunctions = [
    session.subscribeToAccount(handleAccountChange),
    onlineManager.subscribe(restartSync),
    adapters.appState.subscribe(handleAppStateChange),
    outbox.cancelAttempts,
    liveUpdates.disconnect,
  ]
  // A failed cleanup only costs space until the next launch.
  Promise.allSettled([drafts.removeUnusedPhotos()])
  resumeSync()

  return () => stopFunctions.forEach(stop => stop())
}
