import { useSuspenseQuery } from '@tanstack/react-query'
import { useServices } from '../context/ServicesContext'

/** @returns {import('../domain/catalog').IndexedCatalog} */
export function useCatalog() {
  const { catalogStore } = useServices()
  return useSuspenseQuery(catalogStore.query).data
}
