import { useTimerAlert } from '../../hooks/timers/useTimerAlert'
import { useTimerNotifications } from '../../hooks/timers/useTimerNotifications'
import { useTimers } from '../../hooks/timers/useTimers'

// One component for each timer, so that a change to one cannot cancel an alert that is due for another.
function TimerAlert({ timer }) {
  useTimerAlert(timer)
  return null
}

/** Mounted once. Alerts at each deadline, on any screen and in the background. */
export function TimerAlerts() {
  const { timers } = useTimers()
  useTimerNotifications()
  return timers.map(timer => <TimerAlert key={timer.id} timer={timer} />)
}
