import { fetchCommunityPage } from '../../api/community'
import { fetchPendingPage, fetchReportPage } from '../../api/moderation'
import { fetchOwnSubmissions } from '../../api/submissions'
import { refreshRecipeCopies } from './refreshRecipeCopies'

export const SERVER_KEY = ['server']
const COMMUNITY_KEY = [...SERVER_KEY, 'community']
/** Every key under this one continues with a userId, so one account cannot read another's entry. */
export const ACCOUNT_KEY = [...SERVER_KEY, 'account']

const PERSISTED_QUERY_NAMES = ['community', 'submissions']

export function isPersistedKey(queryKey) {
  return queryKey[0] === SERVER_KEY[0] && PERSISTED_QUERY_NAMES.includes(queryKey.at(-1))
}

function flattenPages({ pages }) {
  return pages.flatMap(page => page.items)
}

function createPagedQuery(queryKey, fetchPage) {
  return {
    queryKey,
    queryFn: ({ pageParam }) => fetchPage(pageParam),
    initialPageParam: null,
    getNextPageParam: page => page.nextCursor,
    select: flattenPages,
  }
}

export function createCommunityQuery(services) {
  return createPagedQuery(COMMUNITY_KEY, async cursor => {
    const page = await fetchCommunityPage(services.apiClient, cursor)
    // Not awaited: a failed refresh is repeated by the next fetch.
    Promise.allSettled([refreshRecipeCopies(services, page.items)])
    return page
  })
}

export function createOwnSubmissionsQuery(apiClient, userId) {
  return { queryKey: [...ACCOUNT_KEY, userId, 'submissions'], queryFn: () => fetchOwnSubmissions(apiClient) }
}

export function createPendingQuery(apiClient, userId) {
  return createPagedQuery([...ACCOUNT_KEY, userId, 'pending'], cursor => fetchPendingPage(apiClient, cursor))
}

export function createReportsQuery(apiClient, userId) {
  return createPagedQuery([...ACCOUNT_KEY, userId, 'reports'], cursor => fetchReportPage(apiClient, cursor))
}
