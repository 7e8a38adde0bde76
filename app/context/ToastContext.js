import { createContext } from 'react'
import { useRequiredContext } from './useRequiredContext'

export const ToastContext = createContext(null)
ToastContext.displayName = 'ToastContext'

/** @returns {(message: string, action?: { label: string, onPress: () => void }) => void} showToast */
export function useToast() {
  return useRequiredContext(ToastContext)
}
