import { useEffect } from 'react'
import { useServices } from '../../context/ServicesContext'
import { useToast } from '../../context/ToastContext'
import { startSync } from '../../store/community/startSync'

/** Runs the outbox and live updates for as long as the app is mounted, and reports an expired session. */
export function useAccountSync() {
  const services = useServices()
  const showToast = useToast()

  useEffect(() => startSync(services), [services])

  useEffect(
    () =>
      services.session.subscribe(({ hasExpired }) => {
        if (hasExpired) {
          showToast('You were signed out. Your drafts will be here when you sign in again.')
        }
      }),
    [services, showToast],
  )
}
