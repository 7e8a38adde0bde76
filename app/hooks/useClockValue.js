import { useSyncExternalStore } from 'react'

const POLL_INTERVAL_MS = 250

function subscribeToClock(listener) {
  const intervalId = setInterval(listener, POLL_INTERVAL_MS)
  return () => clearInterval(intervalId)
}

/**
 * Renders again only when the selected value changes.
 *
 * @template {string | number | boolean} Value
 * @param {(nowMs: number) => Value} selectValue
 * @returns {Value}
 */
export function useClockValue(selectValue) {
  return useSyncExternalStore(subscribeToClock, () => selectValue(Date.now()))
}
