import { useSuspenseQuery } from '@tanstack/react-query'
import { useCallback } from 'react'
import { useServices } from '../context/ServicesContext'
import { useToast } from '../context/ToastContext'
import { getSaveErrorMessage } from '../domain/getSaveErrorMessage'

/**
 * For a component that changes a collection and does not show it.
 *
 * @template Value
 * @param {import('../store/collectionFormat').Collection<Value>} collection
 * @returns {(applyChange: (value: Value) => Value) => Promise<boolean>} Resolves false after showing a failed write.
 */
export function useCollectionUpdate(collection) {
  const { collections } = useServices()
  const showToast = useToast()

  return useCallback(
    async applyChange => {
      try {
        await collections.update(collection, applyChange)
        return true
      } catch (error) {
        showToast(getSaveErrorMessage('That change', error))
        return false
      }
    },
    [collection, collections, showToast],
  )
}

/**
 * Suspends until the collection is read; a failed read reaches the nearest LoadBoundary.
 *
 * @template Value
 * @param {import('../store/collectionFormat').Collection<Value>} collection
 * @returns {[Value, ReturnType<typeof useCollectionUpdate<Value>>]}
 */
export function useCollection(collection) {
  const { collections } = useServices()
  const { data } = useSuspenseQuery(collections.getQuery(collection))
  return [data, useCollectionUpdate(collection)]
}
