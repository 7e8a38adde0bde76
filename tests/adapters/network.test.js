import { configure, fetch as fetchNetworkState } from '@react-native-community/netinfo'
import { createNetwork } from '../../app/adapters/network'

jest.mock('@react-native-community/netinfo', () => require('@react-native-community/netinfo/jest/netinfo-mock'))

test('turns off the reachability check, which would call a third-party host', () => {
  createNetwork()

  expect(configure.mock.lastCall[0].reachabilityShouldRun()).toBe(false)
})

test.each([
  [true, true],
  [null, true],
  [false, false],
])('reports isConnected %s as online: %s', async (isConnected, expectedIsOnline) => {
  fetchNetworkState.mockResolvedValue({ isConnected, isInternetReachable: false })

  await expect(createNetwork().checkConnection()).resolves.toBe(expectedIsOnline)
})
