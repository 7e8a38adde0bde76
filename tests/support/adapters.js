import { randomUUID } from 'node:crypto'
import { createObservable } from '../../app/store/createObservable'
import { createFakeCommunityAdapters } from './communityAdapters'
import { createFakeCookingAdapters } from './cookingAdapters'

const MAX_READABLE_ROW_BYTES = 2_000_000

/** Like AsyncStorage on Android, it cannot read back a row over 2 MB. */
function createFakeStorage() {
  const rows = new Map()

  return {
    rows,
    getItem: jest.fn(async key => {
      if (Buffer.byteLength(rows.get(key) ?? '') > MAX_READABLE_ROW_BYTES) {
        throw new Error(`row "${key}" is too big to read`)
      }
      return rows.get(key) ?? null
    }),
    setItem: jest.fn(async (key, text) => rows.set(key, text)),
    removeItem: async key => rows.delete(key),
    getAllKeys: async () => [...rows.keys()],
    multiRemove: async keys => keys.forEach(key => rows.delete(key)),
  }
}

/** files maps each file name to the URI that it was copied or downloaded from. */
function createFakeFileDirectory() {
  const files = new Map()

  return {
    files,
    hasFile: fileName => files.has(fileName),
    getUri: fileName => `file:///documents/${fileName}`,
    listFileNames: () => [...files.keys()],
    copyFile: jest.fn(async (sourceUri, fileName) => {
      if (files.has(fileName)) {
        throw new Error(`file "${fileName}" already exists`)
      }
      files.set(fileName, sourceUri)
    }),
    downloadFile: jest.fn(async (url, fileName) => files.set(fileName, url)),
    removeFile: fileName => files.delete(fileName),
  }
}

function createFakeNetwork() {
  const isOnline = createObservable(true)

  return {
    setOnline: isOnline.setValue,
    checkConnection: async () => isOnline.getValue(),
    subscribe(listener) {
      listener(isOnline.getValue())
      return isOnline.subscribe(listener)
    },
  }
}

function createFakeAppState() {
  const { getValue, setValue, subscribe } = createObservable(true)
  return { isActive: getValue, setActive: setValue, subscribe }
}

export function createFakeAdapters() {
  return {
    appState: createFakeAppState(),
    haptics: { signalSelection: jest.fn(), signalSuccess: jest.fn(), signalAlert: jest.fn() },
    ids: { createId: () => randomUUID() },
    locale: { getFirstWeekday: () => 1 },
    sharing: { shareText: jest.fn(async () => {}) },
    storage: createFakeStorage(),
    network: createFakeNetwork(),
    imageFiles: createFakeFileDirectory(),
    photoFiles: createFakeFileDirectory(),
    ...createFakeCookingAdapters(),
    ...createFakeCommunityAdapters(),
  }
}
