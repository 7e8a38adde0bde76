import { focusManager, onlineManager, QueryClient } from '@tanstack/react-query'

export function createQueryClient({ network, appState }) {
  // React Query listens to browser events by default, and React Native has none.
  onlineManager.setEventListener(network.subscribe)
  focusManager.setEventListener(appState.subscribe)

  return new QueryClient({ defaultOptions: { queries: { gcTime: Infinity }, mutations: { gcTime: 0 } } })
}
