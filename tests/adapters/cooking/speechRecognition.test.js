import { requireOptionalNativeModule } from 'expo'
import { createSpeechRecognition } from '../../../app/adapters/cooking/speechRecognition'
import { mockPlatform } from '../../support/platform'

jest.mock('expo', () => ({ requireOptionalNativeModule: jest.fn() }))

afterEach(() => jest.restoreAllMocks())

function installRecognizer(overrides) {
  requireOptionalNativeModule.mockReturnValue({
    supportsOnDeviceRecognition: () => true,
    getSupportedLocales: async () => ({ installedLocales: ['en-US'] }),
    getMicrophonePermissionsAsync: async () => ({ granted: true, canAskAgain: true }),
    ...overrides,
  })
}

test('reports a missing native module, as in Expo Go', async () => {
  requireOptionalNativeModule.mockReturnValue(null)

  expect(await createSpeechRecognition().getStatus()).toBe('moduleMissing')
})

test.each([
  ['android', 32, 'systemTooOld'],
  ['android', 33, 'ready'],
  ['ios', '17.5', 'ready'],
])('on %s %s the status is %s', async (os, version, expectedStatus) => {
  mockPlatform(os, version)
  installRecognizer()

  expect(await createSpeechRecognition().getStatus()).toBe(expectedStatus)
})

test.each([
  ['unsupported', { supportsOnDeviceRecognition: () => false }],
  ['modelMissing', { getSupportedLocales: async () => ({ installedLocales: ['de-DE'] }) }],
  ['permissionNeeded', { getMicrophonePermissionsAsync: async () => ({ granted: false, canAskAgain: true }) }],
  ['permissionDenied', { getMicrophonePermissionsAsync: async () => ({ granted: false, canAskAgain: false }) }],
])('reports %s', async (expectedStatus, overrides) => {
  installRecognizer(overrides)

  expect(await createSpeechRecognition().getStatus()).toBe(expectedStatus)
})

test('requests the microphone permission alone', async () => {
  installRecognizer({ requestMicrophonePermissionsAsync: async () => ({ granted: true }) })

  expect(await createSpeechRecognition().requestPermission()).toBe(true)
})
