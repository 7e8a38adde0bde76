import { useEffect } from 'react'
import { useServices } from '../../context/ServicesContext'
import { useToast } from '../../context/ToastContext'
import { buildTimerNotifications } from '../../domain/cooking/timerText'
import { timersCollection } from '../../store/collections/timers'
import { useOptionalCollection } from '../useOptionalCollection'
import { useNotificationPermission } from './useNotificationPermission'

/** Keeps one notification scheduled for each running timer. They stay scheduled when the app closes. */
export function useTimerNotifications() {
  const { notifications } = useServices().adapters
  const timers = useOptionalCollection(timersCollection)
  const hasPermission = useNotificationPermission()
  const showToast = useToast()

  useEffect(() => {
    if (timers && hasPermission) {
      notifications
        .replaceSchedule(buildTimerNotifications(timers))
        .catch(() => showToast('Timer notifications couldn’t be set. Keep Braise open to hear your timers.'))
    }
  }, [timers, hasPermission, notifications, showToast])
}
