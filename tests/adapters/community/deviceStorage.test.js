import NativeFormData from 'react-native/Libraries/Network/FormData'
import { temporaryFiles } from '../../../app/adapters/community/temporaryFiles'
import { tokenStore } from '../../../app/adapters/community/tokenStore'
import { uploads } from '../../../app/adapters/community/uploads'

const mockFileUris = new Set()
const mockKeychain = new Map()

jest.mock('expo-file-system', () => ({
  Paths: { cache: { uri: 'file:///cache/' } },
  File: function File(uri) {
    this.exists = mockFileUris.has(uri)
    this.delete = () => {
      if (!mockFileUris.delete(uri)) {
        throw new Error(`file "${uri}" does not exist`)
      }
    }
  },
}))

// Only the native module is replaced, so the library still checks the characters of the key.
jest.mock('expo-secure-store/build/ExpoSecureStore', () => ({
  getValueWithKeyAsync: async key => mockKeychain.get(key) ?? null,
  setValueWithKeyAsync: async (value, key) => mockKeychain.set(key, value),
  deleteValueWithKeyAsync: async key => mockKeychain.delete(key),
}))

test('reads the token that was written', async () => {
  await tokenStore.writeToken('header.payload.signature')

  expect(await tokenStore.readToken()).toBe('header.payload.signature')
})

test('reads null after the token is removed', async () => {
  await tokenStore.writeToken('header.payload.signature')

  await tokenStore.removeToken()

  expect(await tokenStore.readToken()).toBeNull()
})

test.each([
  ['file:///cache/ImagePicker/picked.jpg', false],
  ['file:///gallery/original.jpg', true],
])('after the removal of temporary file %s, its existence is %s', (uri, expected) => {
  mockFileUris.add(uri)

  temporaryFiles.removeFile(uri)

  expect(mockFileUris.has(uri)).toBe(expected)
})

test('ignores a temporary file that the system already removed', () => {
  expect(() => temporaryFiles.removeFile('file:///cache/missing.jpg')).not.toThrow()
})

test('gives React Native a file part with a name and a content type', async () => {
  const formData = new NativeFormData()

  formData.append('photo', await uploads.createJpegPart('file:///documents/photos/roast.jpg'))

  expect(formData.getParts()).toMatchObject([
    {
      uri: 'file:///documents/photos/roast.jpg',
      headers: { 'content-disposition': 'form-data; name="photo"; filename="photo.jpg"', 'content-type': 'image/jpeg' },
    },
  ])
})
