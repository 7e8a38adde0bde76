import { useQuery } from '@tanstack/react-query'
import { useMemo } from 'react'
import { useServices } from '../../context/ServicesContext'
import { buildSubmissionRows } from '../../domain/community/submissionRows'
import { createOwnSubmissionsQuery } from '../../store/community/serverQueries'
import { useUserId } from '../account/useSession'
import { useOutboxItems } from '../contribute/useOutbox'

export function useOwnSubmissions() {
  const { apiClient } = useServices()
  const outboxItems = useOutboxItems()
  const query = useQuery(createOwnSubmissionsQuery(apiClient, useUserId()))
  const rows = useMemo(() => buildSubmissionRows(outboxItems, query.data ?? []), [outboxItems, query.data])

  return { query, rows }
}
