import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister'
import { getByteLength } from '../getByteLength'
import { ACCOUNT_KEY, createOwnSubmissionsQuery, isPersistedKey, SERVER_KEY } from './serverQueries'

const STORAGE_KEY = 'serverCache'
// Raise it when the shape of a persisted response changes; the saved copy is then discarded.
const FORMAT_VERSION = '1'
const MAX_LIST_BYTES = 400_000

function truncateList(items) {
  let byteLength = 0
  return items.filter(item => {
    byteLength += getByteLength(JSON.stringify(item))
    return byteLength <= MAX_LIST_BYTES
  })
}

/** A paged list keeps its first page without nextCursor, which would skip the truncated items. */
function truncateData(data) {
  if (!data.pages) {
    return truncateList(data)
  }
  return { pages: [{ items: truncateList(data.pages[0].items), nextCursor: null }], pageParams: [null] }
}

/** Truncates here, where calls are throttled; the serializeData option runs on every change of any query. */
function serializeClient(client) {
  const truncateQuery = query => ({ ...query, state: { ...query.state, data: truncateData(query.state.data) } })
  return JSON.stringify({ ...client, clientState: { queries: client.clientState.queries.map(truncateQuery) } })
}

/** Server data that can be fetched again, and its saved copy for offline use. */
export function createServerCache({ apiClient, queryClient, storage }) {
  const persister = createAsyncStoragePersister({ storage, key: STORAGE_KEY, serialize: serializeClient })

  function persistUnlessEmpty(client) {
    return client.clientState.queries.length > 0 ? persister.persistClient(client) : undefined
  }

  function removeQueries(queryKey) {
    queryClient.removeQueries({ queryKey })
    // Finished mutations hold what was typed, such as an email address.
    queryClient.getMutationCache().clear()
    // This also drops a throttled write that still holds the removed data.
    return persister.removeClient()
  }

  function invalidateAll() {
    return queryClient.invalidateQueries({ queryKey: SERVER_KEY })
  }

  function replaceSubmission(authorId, submissionId, replacements) {
    const { queryKey } = createOwnSubmissionsQuery(apiClient, authorId)
    queryClient.setQueryData(queryKey, (cached = []) => [
      ...replacements,
      ...cached.filter(submission => submission.id !== submissionId),
    ])
    invalidateAll()
  }

  return {
    /** For PersistQueryClientProvider. */
    persistOptions: {
      persister: { ...persister, persistClient: persistUnlessEmpty },
      buster: FORMAT_VERSION,
      maxAge: Infinity,
      dehydrateOptions: {
        // The default drops a query whose refetch failed, although it still has data.
        shouldDehydrateQuery: query => isPersistedKey(query.queryKey) && query.state.data !== undefined,
      },
    },
    invalidateAll,
    setSubmission: (authorId, submission) => replaceSubmission(authorId, submission.id, [submission]),
    removeSubmission: (authorId, submissionId) => replaceSubmission(authorId, submissionId, []),
    removeAccountData: () => removeQueries(ACCOUNT_KEY),
    removeAll: () => removeQueries(SERVER_KEY),
  }
}
