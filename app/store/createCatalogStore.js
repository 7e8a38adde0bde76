import { fetchCatalog, fetchCatalogVersion } from '../api/catalog'
import { getPhotoUris, indexCatalog } from '../domain/catalog'
import { readStoredCatalog, writeStoredCatalog } from './catalogStorage'
import { createDeviceQuery } from './deviceQuery'

const INDEX_NAMES = ['recipesById', 'ingredientsById', 'appliancesById', 'articlesById', 'tagsById']

/** Keeps the items that an update removes in the id indexes until the next launch, for any open screen. */
function retainRemovedItems(catalog, previousCatalog) {
  const mergedIndexes = INDEX_NAMES.map(name => [name, new Map([...previousCatalog[name], ...catalog[name]])])
  return { ...catalog, ...Object.fromEntries(mergedIndexes) }
}

export function createCatalogStore({ bundledCatalog, storage, images, apiClient, queryClient }) {
  const query = createDeviceQuery('catalog', async () => {
    // An unreadable stored catalog falls back to bundledCatalog; the next update check downloads it again.
    const storedCatalog = await readStoredCatalog(storage, bundledCatalog.catalogVersion).catch(() => null)
    return indexCatalog(storedCatalog ?? bundledCatalog)
  })
  const readCatalog = () => queryClient.fetchQuery(query)
  let runningUpdate = null

  async function installNewerCatalog() {
    const localCatalog = await readCatalog()
    const localVersion = localCatalog.catalogVersion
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
    queryClient.setQueryData(query.queryKey, retainRemovedItems(indexCatalog(catalog), localCatalog))
    return true
  }

  return {
    query,
    read: readCatalog,

    /** Resolves once the running update, if there is one, has succeeded or failed. */
    waitForUpdate: () => Promise.allSettled([runningUpdate]),

    /** @returns {Promise<boolean>} Whether a newer catalog was installed. Concurrent calls share one update. */
    update() {
      runningUpdate ??= installNewerCatalog().finally(() => {
        runningUpdate = null
      })
      return runningUpdate
    },
  }
}
