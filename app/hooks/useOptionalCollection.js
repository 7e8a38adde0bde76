import { useQuery } from '@tanstack/react-query'
import { useServices } from '../context/ServicesContext'

/**
 * For parts that surround every screen, which must neither suspend nor fail with a collection.
 *
 * @returns The value of collection; undefined until it has been read.
 */
export function useOptionalCollection(collection) {
  const { collections } = useServices()
  return useQuery(collections.getQuery(collection)).data
}
