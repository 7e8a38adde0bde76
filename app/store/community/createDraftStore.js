import { applyRefusal, getPhotoFileNames } from '../../domain/community/outboxItems'
import { outboxCollection } from '../collections/outbox'

function upsertItem(items, item) {
  return [...items.filter(({ id }) => id !== item.id), item]
}

/** Stores OutboxItems and their photo files. A file is removed only after the last item that used it is gone. */
export function createDraftStore({ adapters, collections }) {
  const { ids, photoEncoder, photoFiles, temporaryFiles } = adapters
  // Unlike collections.read, an update waits for earlier writes, such as the last save of a form that just closed.
  const readItems = () => collections.update(outboxCollection, items => items)

  function removePhotosExcept(fileNames, items) {
    const usedFileNames = getPhotoFileNames(items)
    fileNames.filter(fileName => !usedFileNames.includes(fileName)).forEach(photoFiles.removeFile)
  }

  async function updateItems(applyChange) {
    const previousFileNames = []
    const items = await collections.update(outboxCollection, storedItems => {
      previousFileNames.push(...getPhotoFileNames(storedItems))
      return applyChange(storedItems)
    })
    removePhotosExcept(previousFileNames, items)
  }

  /** The result of a request must not overwrite an edit or a deletion that the user made meanwhile. */
  function replaceIfUnchanged({ id, status, updatedAt }, replacements) {
    const isUnchanged = item => item.id === id && item.status === status && item.updatedAt === updatedAt
    return updateItems(items => items.flatMap(item => (isUnchanged(item) ? replacements : item)))
  }

  return {
    readItems,
    saveItem: item => updateItems(items => upsertItem(items, { ...item, updatedAt: new Date().toISOString() })),
    removeItem: id => updateItems(items => items.filter(item => item.id !== id)),
    removeSentItem: item => replaceIfUnchanged(item, []),
    markRefused: (item, refusal) => replaceIfUnchanged(item, [applyRefusal(item, refusal, ids.createId())]),

    /**
     * Crops and compresses a picked image, and moves it out of the cache directory, which the system may empty.
     *
     * @returns {Promise<{ fileName: string }>}
     */
    async importPhoto(pickedUri) {
      const fileName = `${ids.createId()}.jpg`
      const jpegUri = await photoEncoder.encodeJpeg(pickedUri).finally(() => temporaryFiles.removeFile(pickedUri))
      await photoFiles.copyFile(jpegUri, fileName).finally(() => temporaryFiles.removeFile(jpegUri))
      return { fileName }
    },

    /** Removes the photos that were imported just before the app ended, and so reached no draft. */
    async removeUnusedPhotos() {
      removePhotosExcept(photoFiles.listFileNames(), await readItems())
    },
  }
}
