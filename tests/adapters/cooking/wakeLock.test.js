import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake'
import { createWakeLock } from '../../../app/adapters/cooking/wakeLock'

jest.mock('expo-keep-awake', () => ({ activateKeepAwakeAsync: jest.fn(), deactivateKeepAwake: jest.fn() }))

describe.each([
  ['acquire', activateKeepAwakeAsync],
  ['release', deactivateKeepAwake],
])('%s', (methodName, nativeFunction) => {
  test('uses a tag of its own', async () => {
    nativeFunction.mockResolvedValue()

    await createWakeLock()[methodName]()

    expect(nativeFunction).toHaveBeenLastCalledWith('hands-free-cooking')
  })

  test('resolves when the Android activity is gone', async () => {
    nativeFunction.mockRejectedValue(new Error('The current activity is no longer available'))

    await expect(createWakeLock()[methodName]()).resolves.toBeUndefined()
  })
})
