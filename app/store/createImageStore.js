import { REQUEST_TIMEOUT_MS } from '../api/createApiClient'

/** The name has no extension: a community photoUri has none, and expo-image reads the format from the content. */
function getFileName(photoUri) {
  return photoUri.replace(/[^\w-]/g, '_')
}

/**
 * Finds the image of a photoUri: a server path that changes whenever the image does.
 *
 * @param {{ bundledImages: Record<string, number>, files: import('../adapters/files').FileDirectory }} dependencies
 */
export function createImageStore({ bundledImages, files, apiClient }) {
  const getRemoteUrl = photoUri => apiClient.getUri({ url: photoUri })
  const isOnDevice = photoUri => photoUri in bundledImages || files.hasFile(getFileName(photoUri))

  return {
    /** @param {string} [remoteUri] What to fetch when photoUri is not on the device, such as its thumbnail. */
    getSource(photoUri, remoteUri = photoUri) {
      if (!isOnDevice(photoUri)) {
        return { uri: getRemoteUrl(remoteUri) }
      }
      return bundledImages[photoUri] ?? { uri: files.getUri(getFileName(photoUri)) }
    },

    async download(photoUri) {
      if (!isOnDevice(photoUri)) {
        await files.downloadFile(getRemoteUrl(photoUri), getFileName(photoUri), REQUEST_TIMEOUT_MS)
      }
    },

    removeAllExcept(photoUris) {
      const keptFileNames = new Set(photoUris.map(getFileName))
      const unusedFileNames = files.listFileNames().filter(fileName => !keptFileNames.has(fileName))
      unusedFileNames.forEach(fileName => files.removeFile(fileName))
    },
  }
}
