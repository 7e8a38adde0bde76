import { fetchCatalog, fetchCatalogVersion } from '../api/catalog'
import { getPhotoUris, indexCatalog } from '../domain/catalog'
import { readStoredCatalog, writeStoredCatalog } from './catalogStorage'
import { createDeviceQuery } from './deviceQuery'

export function createCatalogStore({ bundledCatalog, storage, images, apiClient, queryClient }) {
  const query = createDeviceQuery('catalog', async () => {
    // An unreadable stored catalog is no loss: the next update check downloads it again.
    const storedCatalog = await readStoredCatalog(storage, bundledCatalog.catalogVersion).catch(() => null)
    return indexCatalog(storedCatalog ?? bundledCatalog)
  })
  const readCatalog = () => queryClient.fetchQuery(query)
  let runningUpdate = null

  async function installNewerCatalog() {
    const localVersion = (await readCatalog()).catalogVersion
    if ((await fetchCatalogVersion(apiClient)) <= localVersion) {
      return false
    }
    // During a deployment, this request can reach an instance that still serves the older catalog.
    const catalog = await fetchCatalog(apiClient)
    if (catalog.catalogVersion <= localVersion) {
      return false
    }
    for (const photoUri of getPhotoUris(catalog)) {
      await images.download(photoUri)
    }
    await writeStoredCatalog(storage, catalog)
    queryClient.setQueryData(query.queryKey, indexCatalog(catalog))
    return true
  }

  return {
    query,
    read: readCatalog,

    /** @returns {Promise<boolean>} Whether a newer catalog was installed. Concurrent calls share one update. */
    update() {
      runningUpdate ??= installNewerCatalog().finally(() => {
        runningUpdate = null
      })
      return runningUpdate
    },
  }
}
