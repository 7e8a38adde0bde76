import { useSyncExternalStore } from 'react'
import { useServices } from '../../context/ServicesContext'

/** @returns {import('../../store/community/createSessionStore').Session} */
export function useSession() {
  const { session } = useServices()
  return useSyncExternalStore(session.subscribe, session.getSession)
}
