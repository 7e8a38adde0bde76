import { createApiValidator } from '../domain/apiSchemas'

/** @returns {Promise<number>} */
export async function fetchCatalogVersion(apiClient) {
  const response = await apiClient.get('/catalog/version')
  return createApiValidator('CatalogVersion').parse(response.data).catalogVersion
}

/** @returns {Promise<import('../domain/catalog').Catalog>} Rejects a truncated or invalid catalog. */
export async function fetchCatalog(apiClient) {
  const response = await apiClient.get('/catalog')
  return createApiValidator('Catalog').parse(response.data)
}
