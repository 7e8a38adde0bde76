import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister'
import { ACCOUNT_KEY, createOwnSubmissionsQuery, isPersistedKey, SERVER_KEY } from './serverQueries'

const STORAGE_KEY = 'serverCache'
// Raise it when the shape of a persisted response changes; the saved copy is then discarded.
const FORMAT_VERSION = '1'

/** Bounds the saved copy, because Android cannot read a row over about 2 MB. */
function keepFirstPage(data) {
  return data.pages ? { pages: data.pages.slice(0, 1), pageParams: data.pageParams.slice(0, 1) } : data
}

/** Server data that can be fetched again, and its saved copy for offline use. */
export function createServerCache({ apiClient, queryClient, storage }) {
  const persister = createAsyncStoragePersister({ storage, key: STORAGE_KEY })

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

  const invalidate = () => queryClient.invalidateQueries({ queryKey: SERVER_KEY })

  function replaceSubmission(authorId, submissionId, replacements) {
    const { queryKey } = createOwnSubmissionsQuery(apiClient, authorId)
    queryClient.setQueryData(queryKey, (cached = []) => [
      ...replacements,
      ...cached.filter(submission => submission.id !== submissionId),
    ])
    invalidate()
  }

  return {
    /** For PersistQueryClientProvider. */
    persistOptions: {
      persister: { ...persister, persistClient: persistUnlessEmpty },
      buster: FORMAT_VERSION,
      maxAge: Infinity,
      dehydrateOptions: {
        // A query whose refetch failed still has data worth keeping.
        shouldDehydrateQuery: query => isPersistedKey(query.queryKey) && query.state.data !== undefined,
        serializeData: keepFirstPage,
      },
    },
    invalidateAccountData: () => queryClient.invalidateQueries({ queryKey: ACCOUNT_KEY }),
    setSubmission: (authorId, submission) => replaceSubmission(authorId, submission.id, [submission]),
    removeSubmission: (authorId, submissionId) => replaceSubmission(authorId, submissionId, []),
    removeAccountData: () => removeQueries(ACCOUNT_KEY),
    removeAll: () => removeQueries(SERVER_KEY),
  }
}
