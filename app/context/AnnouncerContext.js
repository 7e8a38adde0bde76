import { createContext } from 'react'
import { useRequiredContext } from './useRequiredContext'

export const AnnouncerContext = createContext(null)
AnnouncerContext.displayName = 'AnnouncerContext'

/**
 * @returns {{
 *   announce: (text: string, failureText?: string) => void,
 *   cancelAnnouncements: () => void,
 *   isAnnouncing: boolean,
 *   isScreenReaderEnabled: boolean | null,
 * }} isScreenReaderEnabled is null until the system has answered.
 */
export function useAnnouncer() {
  return useRequiredContext(AnnouncerContext)
}
