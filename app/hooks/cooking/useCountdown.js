import { useEffect, useEffectEvent, useState } from 'react'

/**
 * Counts down while isRunning, and starts again from durationSec after an interruption.
 *
 * @returns {number | null} The remaining seconds; null unless isRunning.
 */
export function useCountdown({ isRunning, durationSec, onElapsed }) {
  const [elapsedSec, setElapsedSec] = useState(0)
  const handleElapsed = useEffectEvent(onElapsed)

  useEffect(() => {
    if (isRunning) {
      const intervalId = setInterval(() => setElapsedSec(seconds => seconds + 1), 1000)
      const timeoutId = setTimeout(() => handleElapsed(), durationSec * 1000)
      return () => {
        clearInterval(intervalId)
        clearTimeout(timeoutId)
        setElapsedSec(0)
      }
    }
  }, [isRunning, durationSec])

  return isRunning ? durationSec - elapsedSec : null
}
