import { useSyncExternalStore } from 'react'
import { useServices } from '../context/ServicesContext'

export function useIsAppActive() {
  const { appState } = useServices().adapters
  return useSyncExternalStore(appState.subscribe, appState.isActive)
}
