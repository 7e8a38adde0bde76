import { onlineManager } from '@tanstack/react-query'
import { openEventStream } from '../../api/events'

const FIRST_RECONNECT_DELAY_MS = 2000
const MAX_RECONNECT_DELAY_MS = 60_000

/** Refetches Community and the account's lists when the server announces a status change. */
export function createLiveUpdates({ adapters, apiClient, session, serverCache }) {
  const { appState, sockets } = adapters
  let reconnectDelayMs = FIRST_RECONNECT_DELAY_MS
  let reconnectTimeoutId
  let closeStream = null

  function handleEvent({ type }) {
    if (type === 'ready') {
      reconnectDelayMs = FIRST_RECONNECT_DELAY_MS
      // On a failure, the stored profile is used until the next connection.
      Promise.allSettled([session.refreshProfile()])
    }
    // Also on "ready", because the server does not replay the events that were missed.
    serverCache.invalidateAll()
  }

  function scheduleReconnect() {
    reconnectTimeoutId = setTimeout(reconnect, reconnectDelayMs)
    reconnectDelayMs = Math.min(reconnectDelayMs * 2, MAX_RECONNECT_DELAY_MS)
  }

  function disconnect() {
    clearTimeout(reconnectTimeoutId)
    closeStream?.()
    closeStream = null
  }

  /** Stays disconnected unless the app is signed in, online and on screen. */
  function reconnect() {
    disconnect()
    const { token } = session.getSession()
    if (token && onlineManager.isOnline() && appState.isActive()) {
      const onClose = ({ isTokenRefused }) => (isTokenRefused ? session.handleRefusedToken(token) : scheduleReconnect())
      closeStream = openEventStream(apiClient, { sockets, token, onEvent: handleEvent, onClose })
    }
  }

  return { reconnect, disconnect }
}
