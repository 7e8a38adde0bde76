import { focusManager, onlineManager, QueryClient } from '@tanstack/react-query'

function shouldRetry(retryCount, error) {
  return retryCount === 0 && !error.isRefusal
}

export function createQueryClient({ network, appState }) {
  // React Query listens to browser events by default, and React Native has none.
  onlineManager.setEventListener(network.subscribe)
  focusManager.setEventListener(appState.subscribe)

  return new QueryClient({
    defaultOptions: {
      queries: { gcTime: Infinity, retry: shouldRetry },
      // Offline, a mutation fails with a message instead of pausing; only the outbox defers work.
      mutations: { gcTime: Infinity, networkMode: 'always' },
    },
  })
}
