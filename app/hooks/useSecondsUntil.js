import { useClockValue } from './useClockValue'

/** @returns {number} Whole seconds, down to 0. It reads the clock, so it stays right after time in the background. */
export function useSecondsUntil(deadlineMs) {
  return useClockValue(nowMs => Math.max(0, Math.ceil((deadlineMs - nowMs) / 1000)))
}
