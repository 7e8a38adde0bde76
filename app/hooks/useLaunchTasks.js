import { useEffect } from 'react'
import { useServices } from '../context/ServicesContext'
import { removeUnusedDownloads } from '../store/removeUnusedDownloads'
import { useCatalogUpdate } from './useCatalogUpdate'

/** The work that follows the first render. Nothing on screen waits for it. */
export function useLaunchTasks() {
  const services = useServices()
  const { checkForUpdate } = useCatalogUpdate({ isAutomatic: true })

  useEffect(() => {
    // In this order, because the cleanup waits for a running update and must precede any Undo.
    // A failed cleanup only costs space until the next launch.
    Promise.allSettled([removeUnusedDownloads(services)]).then(() => checkForUpdate())
  }, [services, checkForUpdate])
}
