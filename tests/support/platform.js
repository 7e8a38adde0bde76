import { Platform } from 'react-native'

/** jest.restoreAllMocks undoes it. */
export function mockPlatform(os, version) {
  jest.replaceProperty(Platform, 'OS', os)
  jest.spyOn(Platform, 'Version', 'get').mockReturnValue(version)
}
