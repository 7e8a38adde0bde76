import { useServices } from '../../context/ServicesContext'
import { useNotificationPermission } from '../../hooks/timers/useNotificationPermission'
import { Notice } from '../core/Notice'
import { Sheet } from '../core/Sheet'
import { TimerCard } from './TimerCard'

function BackgroundAlertNotice() {
  const { notifications } = useServices().adapters
  const hasPermission = useNotificationPermission()

  if (hasPermission === false) {
    return (
      <Notice
        tone='warning'
        icon='bell-off-outline'
        action={{ label: 'Settings', onPress: notifications.openSettings }}
      >
        Notifications are off, so timers only ring while Braise is open.
      </Notice>
    )
  }
  if (notifications.needsAlarmPermission) {
    return (
      <Notice icon='alarm' action={{ label: 'Settings', onPress: notifications.openAlarmSettings }}>
        In the background, timers can ring late unless Braise is allowed under “Alarms & reminders”.
      </Notice>
    )
  }
  return null
}

/** Lists timers in the order given, so that pausing one does not change its position. */
export function TimerSheet({ timers, onClose }) {
  return (
    <Sheet title='Timers' onClose={onClose}>
      {timers.map(timer => (
        <TimerCard key={timer.id} timer={timer} />
      ))}
      <BackgroundAlertNotice />
    </Sheet>
  )
}
