import { useEffect } from 'react'
import { useAnnouncer } from '../../context/AnnouncerContext'
import { useServices } from '../../context/ServicesContext'
import { getAlertDelays } from '../../domain/cooking/timers'
import { formatTimerAlert } from '../../domain/cooking/timerText'
import { useIsAppActive } from '../useIsAppActive'

/** Speaks and vibrates when timer expires while the app is open. */
export function useTimerAlert(timer) {
  const { haptics } = useServices().adapters
  const { announce } = useAnnouncer()
  const shouldAlert = useIsAppActive() && timer.pausedAtMs === null
  const alertText = formatTimerAlert(timer)

  useEffect(() => {
    function raiseAlert() {
      haptics.signalAlert()
      announce(alertText)
    }

    if (shouldAlert) {
      const timeoutIds = getAlertDelays(timer.deadlineMs, Date.now()).map(delayMs => setTimeout(raiseAlert, delayMs))
      return () => timeoutIds.forEach(timeoutId => clearTimeout(timeoutId))
    }
  }, [shouldAlert, timer.deadlineMs, alertText, announce, haptics])
}
