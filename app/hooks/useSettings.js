import { useCallback } from 'react'
import { settingsCollection } from '../store/collections/settings'
import { useCollection } from './useCollection'

export function useSettings() {
  const [settings, updateSettings] = useCollection(settingsCollection)
  const changeSettings = useCallback(changes => updateSettings(stored => ({ ...stored, ...changes })), [updateSettings])
  return { settings, changeSettings }
}
