import { useCallback } from 'react'
import { useToast } from '../context/ToastContext'

/** @returns {(message: string, onUndo: () => void) => void} showUndoToast */
export function useUndoToast() {
  const showToast = useToast()
  return useCallback((message, onUndo) => showToast(message, { label: 'Undo', onPress: onUndo }), [showToast])
}
