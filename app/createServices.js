import catalogSnapshot from '../assets/catalog/catalog.json'
import { createApiClient } from './api/createApiClient'
import { catalogImages } from './generated/catalogImages'
import { createCatalogStore } from './store/createCatalogStore'
import { createCollectionStore } from './store/createCollectionStore'
import { createImageStore } from './store/createImageStore'
import { createQueryClient } from './store/createQueryClient'

/**
 * Builds everything that the app needs outside React. The entry point chooses the adapters.
 *
 * @param {object} options
 * @param {import('./adapters/createDeviceAdapters').Adapters} options.adapters
 * @param {string} options.apiBaseUrl
 * @param {import('./domain/catalog').Catalog} [options.bundledCatalog]
 */
export function createServices({ adapters, apiBaseUrl, bundledCatalog = catalogSnapshot }) {
  const { storage } = adapters
  const apiClient = createApiClient(apiBaseUrl)
  const queryClient = createQueryClient(adapters)
  const collections = createCollectionStore({ storage, queryClient })
  const images = createImageStore({ bundledImages: catalogImages, files: adapters.imageFiles, apiClient })
  const catalogStore = createCatalogStore({ bundledCatalog, storage, images, apiClient, queryClient })

  return { adapters, apiClient, queryClient, collections, images, catalogStore }
}
