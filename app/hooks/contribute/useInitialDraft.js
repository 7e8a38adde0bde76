import { useNavigation } from '@react-navigation/native'
import { useEffect, useState } from 'react'
import { useServices } from '../../context/ServicesContext'
import { createBlankDraft, createRevisionDraft } from '../../domain/community/outboxItems'
import { useOutboxItems } from './useOutbox'

/**
 * @param {{ submissionId?: string, rejectedSubmission?: object }} routeParams
 * @returns {import('../../domain/community/outboxItems').OutboxItem} What the form opens with. It never belongs to
 *   another account, even if that account opened the route.
 */
export function useInitialDraft({ submissionId, rejectedSubmission }) {
  const { adapters, session } = useServices()
  const navigation = useNavigation()
  const outboxItems = useOutboxItems()

  function createDraft() {
    const userId = session.getUserId()
    return rejectedSubmission?.recipe.authorId === userId
      ? createRevisionDraft(rejectedSubmission)
      : createBlankDraft(adapters.ids.createId(), userId)
  }

  const [draft] = useState(() => outboxItems.find(item => item.id === submissionId) ?? createDraft())

  // If the session expires, the form reopens with this draft after sign-in.
  useEffect(() => navigation.setParams({ submissionId: draft.id }), [navigation, draft])

  return draft
}
