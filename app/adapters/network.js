import { addEventListener, configure, fetch as fetchNetworkState } from '@react-native-community/netinfo'

// isConnected is null while the state is unknown, when a request is still worth trying.
function isConnected(networkState) {
  return networkState.isConnected !== false
}

export function createNetwork() {
  // Otherwise NetInfo polls a third-party host on iOS.
  configure({ reachabilityShouldRun: () => false })

  return {
    checkConnection: async () => isConnected(await fetchNetworkState()),

    /** @param {(isOnline: boolean) => void} listener Also called with the current state. */
    subscribe: listener => addEventListener(networkState => listener(isConnected(networkState))),
  }
}
