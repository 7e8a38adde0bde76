import { useSyncExternalStore } from 'react'
import { useServices } from '../../context/ServicesContext'

/** @returns {import('../../store/community/createSessionStore').Session} */
export function useSession() {
  const { session } = useServices()
  return useSyncExternalStore(session.subscribe, session.getSession)
}

/** @returns {string | undefined} undefined while signed out. */
export function useUserId() {
  return useSession().profile?.userId
}

export function useIsModerator() {
  return useSession().profile?.role === 'moderator'
}

/** @returns {(displayName: string) => Promise<void>} */
export function useSetDisplayName() {
  return useServices().session.setDisplayName
}
