import MockAdapter from 'axios-mock-adapter'
import { createServices } from '../../app/createServices'
import { createFakeAdapters } from './adapters'
import { bundledCatalog } from './catalog'
import { buildStorageRows } from './storageRows'

/**
 * The app's real services on in-memory adapters. Passing the adapters of an earlier call simulates a restart.
 *
 * @param {object} [options]
 * @param {Record<string, any>} [options.stored] Values to store first, by collection name.
 * @returns The services, and apiMock to set the server's replies.
 */
export function createTestServices({ adapters = createFakeAdapters(), stored = {}, catalog = bundledCatalog } = {}) {
  buildStorageRows(stored).forEach(([key, text]) => adapters.storage.rows.set(key, text))

  const services = createServices({ adapters, apiBaseUrl: 'https://braise.test', bundledCatalog: catalog })
  const apiMock = new MockAdapter(services.apiClient)
  apiMock.onGet('/catalog/version').reply(200, { catalogVersion: catalog.catalogVersion })

  return { ...services, apiMock }
}
