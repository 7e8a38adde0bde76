import { ALL_COLLECTIONS } from '../collections'
import { removeUnusedDownloads } from '../removeUnusedDownloads'

/** Leaves only the catalog and its images on the device. It is safe to repeat after a failure. */
export async function erasePersonalData(services) {
  const { adapters, collections, serverCache, session } = services

  // First, so that no upload or refetch writes personal data again.
  await session.end()
  await serverCache.removeAll()
  await collections.erase(ALL_COLLECTIONS)
  adapters.photoFiles.listFileNames().forEach(adapters.photoFiles.removeFile)
  await Promise.all([
    removeUnusedDownloads(services),
    adapters.notifications.replaceSchedule([]),
    adapters.notifications.dismissDelivered(),
    adapters.imageCache.clear(),
  ])
}
