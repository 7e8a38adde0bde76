import { File } from 'expo-file-system'
import { createFileDirectory } from '../../app/adapters/files'

const mockExistingUris = new Set()

jest.mock('expo-crypto', () => ({ randomUUID: () => 'temporary' }))
// As strict as the library: deleting a missing file throws.
jest.mock('expo-file-system', () => {
  class Entry {
    static downloadFileAsync = jest.fn(async (url, file) => mockExistingUris.add(file.uri))
    constructor(parent, name) {
      this.uri = `${parent.uri}/${name}`
    }
    get exists() {
      return mockExistingUris.has(this.uri)
    }
    create() {}
    delete() {
      if (!mockExistingUris.delete(this.uri)) {
        throw new Error(`${this.uri} does not exist`)
      }
    }
    async move(destination) {
      this.delete()
      mockExistingUris.add(destination.uri)
    }
  }
  return { File: Entry, Directory: Entry, Paths: { document: { uri: 'documents' }, cache: { uri: 'cache' } } }
})

beforeEach(() => mockExistingUris.clear())

test('downloads a file into the documents directory', async () => {
  await createFileDirectory('images').downloadFile('https://braise.test/pho.webp', 'pho', 1000)

  expect([...mockExistingUris]).toEqual(['documents/images/pho'])
})

test('does not keep the partial file that Android leaves after a failed download', async () => {
  const directory = createFileDirectory('images')
  File.downloadFileAsync.mockImplementationOnce(async (url, file) => {
    mockExistingUris.add(file.uri)
    throw new Error('connection lost')
  })

  await expect(directory.downloadFile('https://braise.test/pho.webp', 'pho', 1000)).rejects.toThrow('connection lost')

  expect(directory.hasFile('pho')).toBe(false)
})

test('ignores the removal of a missing file', () => {
  expect(() => createFileDirectory('images').removeFile('missing')).not.toThrow()
})
