import { createApiValidator } from '../domain/apiSchemas'

const pageValidator = createApiValidator('CommunityPage')

/** @returns {Promise<import('../domain/apiSchemas').ApiSchemas['CommunityPage']>} */
export async function fetchCommunityPage(apiClient, cursor) {
  const response = await apiClient.get('/community', { params: { cursor } })
  return pageValidator.parse(response.data)
}

export async function createReport(apiClient, recipeId, reason) {
  await apiClient.post(`/community/${recipeId}/report`, { reason })
}
