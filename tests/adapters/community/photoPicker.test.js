import * as ImagePicker from 'expo-image-picker'
import { photoPicker } from '../../../app/adapters/community/photoPicker'
import { mockPlatform } from '../../support/platform'

jest.mock('expo-image-picker', () => ({
  getPendingResultAsync: jest.fn(),
  launchCameraAsync: jest.fn(),
  launchImageLibraryAsync: jest.fn(),
  requestCameraPermissionsAsync: jest.fn(),
}))

const PICKED = { canceled: false, assets: [{ uri: 'file:///cache/picked.heic', width: 0, height: 0 }] }

beforeEach(() => {
  ImagePicker.requestCameraPermissionsAsync.mockResolvedValue({ granted: true })
  ImagePicker.launchCameraAsync.mockResolvedValue(PICKED)
  ImagePicker.launchImageLibraryAsync.mockResolvedValue(PICKED)
})

afterEach(() => jest.restoreAllMocks())

test.each([
  ['android', true],
  ['ios', false],
])('on %s, sets allowsEditing to %s', async (os, allowsEditing) => {
  mockPlatform(os)

  await photoPicker.pickPhoto('camera')

  expect(ImagePicker.launchCameraAsync).toHaveBeenLastCalledWith({
    mediaTypes: ['images'],
    allowsEditing,
    aspect: [4, 3],
  })
})

test.each([
  ['camera', { errorCode: 'denied' }],
  ['gallery', { uri: 'file:///cache/picked.heic' }],
])('without the camera permission, the %s gives %j', async (source, expectedResult) => {
  ImagePicker.requestCameraPermissionsAsync.mockResolvedValue({ granted: false, canAskAgain: false })

  expect(await photoPicker.pickPhoto(source)).toEqual(expectedResult)
})

test.each([
  ['ERR_USER_REJECTED_PERMISSIONS', 'denied'],
  ['ERR_MISSING_ACTIVITY_TO_HANDLE_INTENT', 'unavailable'],
])('reports the rejection %s as %s', async (code, errorCode) => {
  ImagePicker.launchCameraAsync.mockRejectedValue({ code })

  expect(await photoPicker.pickPhoto('camera')).toEqual({ errorCode })
})

test('gives neither a photo nor a errorCode after a cancel', async () => {
  ImagePicker.launchImageLibraryAsync.mockResolvedValue({ canceled: true, assets: null })

  expect(await photoPicker.pickPhoto('gallery')).toEqual({})
})

test.each([
  ['a photo', PICKED, { uri: 'file:///cache/picked.heic' }],
  ['nothing', null, {}],
  ['an error', { code: 'ERR_FAILED_TO_READ_FILE', message: 'Failed to read a file' }, {}],
])('recovers from %s left pending by Android', async (_, pendingResult, expectedResult) => {
  ImagePicker.getPendingResultAsync.mockResolvedValue(pendingResult)

  expect(await photoPicker.recoverPhoto()).toEqual(expectedResult)
})
