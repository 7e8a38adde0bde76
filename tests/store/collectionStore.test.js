import * as z from 'zod'
import { createTestServices } from '../support/services'

const notesCollection = { name: 'notes', version: 1, schema: z.array(z.string()), defaultValue: [] }
const STORAGE_KEY = 'collection:notes'
const STORED_TEXT = '{"version":1,"data":["salt"]}'

function createStoreWithText(text) {
  const { adapters, collections, queryClient } = createTestServices()
  adapters.storage.rows.set(STORAGE_KEY, text)
  const addNote = note => collections.update(notesCollection, notes => [...notes, note])
  const readAfterRestart = () => createTestServices({ adapters }).collections.read(notesCollection)
  return { storage: adapters.storage, network: adapters.network, collections, queryClient, addNote, readAfterRestart }
}

test('reads a missing key as the default value', async () => {
  const { collections } = createTestServices()

  await expect(collections.read(notesCollection)).resolves.toEqual([])
})

test('reads while offline', async () => {
  const { collections, network } = createStoreWithText(STORED_TEXT)

  network.setOnline(false)

  await expect(collections.read(notesCollection)).resolves.toEqual(['salt'])
})

test('keeps every one of several concurrent changes, in order', async () => {
  const { addNote, readAfterRestart } = createStoreWithText(STORED_TEXT)

  await Promise.all([addNote('rice'), addNote('eggs'), addNote('milk')])

  await expect(readAfterRestart()).resolves.toEqual(['salt', 'rice', 'eggs', 'milk'])
})

test('keeps stored data when the query cache is cleared', async () => {
  const { queryClient, addNote } = createStoreWithText(STORED_TEXT)
  await addNote('rice')

  queryClient.clear()

  await expect(addNote('eggs')).resolves.toEqual(['salt', 'rice', 'eggs'])
})

test('does not write after a failed read', async () => {
  const { storage, addNote } = createStoreWithText(STORED_TEXT)
  storage.getItem.mockRejectedValueOnce(new Error('database locked'))

  await expect(addNote('rice')).rejects.toThrow('database locked')

  expect(storage.rows.get(STORAGE_KEY)).toBe(STORED_TEXT)
})

test('does not show a change whose write failed', async () => {
  const { storage, collections, addNote } = createStoreWithText(STORED_TEXT)
  storage.setItem.mockRejectedValueOnce(new Error('disk full'))

  await expect(addNote('rice')).rejects.toThrow('disk full')

  await expect(collections.read(notesCollection)).resolves.toEqual(['salt'])
})

test('refuses a value that it could not read back', async () => {
  const { storage, addNote } = createStoreWithText(STORED_TEXT)

  await expect(addNote(42)).rejects.toThrow(z.ZodError)

  expect(storage.rows.get(STORAGE_KEY)).toBe(STORED_TEXT)
})

test('refuses a value that is too large for one storage row', async () => {
  const { addNote, readAfterRestart } = createStoreWithText(STORED_TEXT)

  await expect(addNote('牛'.repeat(700_000))).rejects.toThrow('collection "notes": value is over 1000000 bytes')

  await expect(readAfterRestart()).resolves.toEqual(['salt'])
})

test('sets unparsable text aside before it starts again from empty', async () => {
  const { storage, addNote } = createStoreWithText('{"version":1,"da')

  await addNote('rice')

  expect([...storage.rows.values()]).toEqual(['{"version":1,"da', '{"version":1,"data":["rice"]}'])
})

test('leaves the data of a later release untouched', async () => {
  const { storage, addNote } = createStoreWithText('{"version":2,"data":{}}')

  await expect(addNote('rice')).rejects.toThrow('collection "notes": stored version 2 is above 1')

  expect(storage.rows.get(STORAGE_KEY)).toBe('{"version":2,"data":{}}')
})

test('applies only the migrations after the stored version', async () => {
  const { collections } = createStoreWithText('{"version":2,"data":["salt"]}')
  const migrations = [notes => [...notes, 'to 2'], notes => [...notes, 'to 3']]

  await expect(collections.read({ ...notesCollection, version: 3, migrations })).resolves.toEqual(['salt', 'to 3'])
})

test('erases a collection with the text that was set aside', async () => {
  const { storage, collections, addNote } = createStoreWithText('unparsable')
  await addNote('rice')

  await collections.erase([notesCollection])

  expect([...storage.rows.keys()].filter(key => key.startsWith(STORAGE_KEY))).toEqual([])
})
