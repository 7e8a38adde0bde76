import { useEffect } from 'react'
import { useServices } from '../context/ServicesContext'
import { removeUnusedDownloads } from '../store/removeUnusedDownloads'
import { useCatalogUpdate } from './useCatalogUpdate'

/** The work that follows the first render. Nothing on screen waits for it. */
export function useLaunchTasks() {
  const services = useServices()
  const { checkForUpdate } = useCatalogUpdate({ isAutomatic: true })

  useEffect(() => {
    // In this order, or the cleanup would remove the images of an update that is still downloading.
    // A failed cleanup only costs space until the next launch.
    Promise.allSettled([removeUnusedDownloads(services)]).then(() => checkForUpdate())
  }, [services, checkForUpdate])
}
