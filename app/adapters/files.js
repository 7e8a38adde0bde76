import { randomUUID } from 'expo-crypto'
import { Directory, File, Paths } from 'expo-file-system'

/** @typedef {ReturnType<typeof createFileDirectory>} FileDirectory */

/** Files are addressed by name, because the absolute documents path changes with app updates on iOS. */
export function createFileDirectory(directoryName) {
  const directory = new Directory(Paths.document, directoryName)
  directory.create({ idempotent: true })
  const getFile = fileName => new File(directory, fileName)

  return {
    hasFile: fileName => getFile(fileName).exists,
    getUri: fileName => getFile(fileName).uri,
    listFileNames: () => directory.list().map(file => file.name),
    copyFile: (sourceUri, fileName) => new File(sourceUri).copy(getFile(fileName)),

    async downloadFile(url, fileName, timeoutMs) {
      // Android leaves a partial file after a failed download, so the file gets its name only once it is complete.
      const temporaryFile = new File(Paths.cache, randomUUID())
      await File.downloadFileAsync(url, temporaryFile, { signal: AbortSignal.timeout(timeoutMs) })
      await temporaryFile.move(getFile(fileName), { overwrite: true })
    },

    removeFile(fileName) {
      const file = getFile(fileName)
      if (file.exists) {
        file.delete()
      }
    },
  }
}
