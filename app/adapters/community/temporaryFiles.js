import { File, Paths } from 'expo-file-system'

/** The files that the photo picker and encoder leave in the cache directory. */
export const temporaryFiles = {
  getSize: async uri => new File(uri).size,

  /** Never removes a file outside the cache directory, such as an original in the gallery. */
  removeFile(uri) {
    const file = new File(uri)
    if (uri.startsWith(Paths.cache.uri) && file.exists) {
      file.delete()
    }
  },
}
