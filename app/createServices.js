import catalogSnapshot from '../assets/catalog/catalog.json'
import { createApiClient } from './api/createApiClient'
import { catalogImages } from './generated/catalogImages'
import { createDraftStore } from './store/community/createDraftStore'
import { createItemSender } from './store/community/createItemSender'
import { createOutbox } from './store/community/createOutbox'
import { createServerCache } from './store/community/createServerCache'
import { createSessionStore } from './store/community/createSessionStore'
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
  const apiClient = createApiClient(apiBaseUrl, {
    getToken: () => session.getSession().token,
    onTokenRefused: token => session.handleRefusedToken(token),
  })
  const queryClient = createQueryClient(adapters)
  const collections = createCollectionStore({ storage, queryClient })
  const images = createImageStore({ bundledImages: catalogImages, files: adapters.imageFiles, apiClient })
  const catalogStore = createCatalogStore({ bundledCatalog, storage, images, apiClient, queryClient })

  const session = createSessionStore({ apiClient, tokenStore: adapters.tokenStore, collections })
  const serverCache = createServerCache({ apiClient, queryClient, storage })
  const drafts = createDraftStore({ adapters, collections })
  const sendItem = createItemSender({ adapters, apiClient, drafts, serverCache })
  const outbox = createOutbox({ drafts, session, sendItem })

  return { adapters, apiClient, queryClient, collections, images, catalogStore, session, serverCache, drafts, outbox }
}
