import { deleteSubmission, uploadSubmission } from '../../api/submissions'
import { buildSubmissionInput } from '../../domain/community/formValues'

const MISSING_PHOTO_REFUSAL = {
  userMessage: 'Its photo is no longer on this phone.',
  fieldErrors: { photo: 'Add the photo again.' },
}

/**
 * @returns A function that makes one attempt at a queued or withdrawn OutboxItem and stores the result. It rejects,
 *   leaving the item as it is, when another attempt could succeed.
 */
export function createItemSender({ adapters, apiClient, drafts, serverCache }) {
  const { photoFiles, uploads } = adapters

  async function uploadItem(item, options) {
    const { id, revision, values } = item
    const { fileName } = values.photo
    // React Native reports a missing file as a network error, which would be retried forever.
    if (fileName && !photoFiles.hasFile(fileName)) {
      await drafts.markRefused({ ...item, values: { ...values, photo: null } }, MISSING_PHOTO_REFUSAL)
      return
    }

    try {
      const photo = fileName ? await uploads.createJpegPart(photoFiles.getUri(fileName)) : null
      const upload = { id, revision, recipe: buildSubmissionInput(values), photo }
      serverCache.setSubmission(item.authorId, await uploadSubmission(apiClient, upload, options))
      await drafts.removeSentItem(item)
    } catch (error) {
      if (!error.isRefusal) {
        throw error
      }
      await drafts.markRefused(item, error)
    }
  }

  async function deleteItem(item, { signal }) {
    await deleteSubmission(apiClient, item.id, { signal })
    serverCache.removeSubmission(item.authorId, item.id)
    await drafts.removeSentItem(item)
  }

  return (item, options) => (item.status === 'withdrawn' ? deleteItem(item, options) : uploadItem(item, options))
}
