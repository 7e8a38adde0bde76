import { useMemo, useSyncExternalStore } from 'react'
import { useServices } from '../../context/ServicesContext'
import { outboxCollection } from '../../store/collections/outbox'
import { useUserId } from '../account/useSession'
import { useCollection } from '../useCollection'

/** @returns {import('../../domain/community/outboxItems').OutboxItem[]} Those of the signed-in account. */
export function useOutboxItems() {
  const [items] = useCollection(outboxCollection)
  const userId = useUserId()
  return useMemo(() => items.filter(item => item.authorId === userId), [items, userId])
}

/** @returns {import('../../store/community/createOutbox').OutboxActivity} */
export function useOutboxActivity() {
  const { outbox } = useServices()
  return useSyncExternalStore(outbox.subscribe, outbox.getActivity)
}

/** @returns {() => void} Sends the queued items without waiting for the retry delay. */
export function useRetryUploads() {
  const { outbox } = useServices()
  return () => outbox.sendNow()
}
