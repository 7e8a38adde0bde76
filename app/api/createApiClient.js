import { create as createAxios } from 'axios'
import { ApiError } from './ApiError'

export const REQUEST_TIMEOUT_MS = 10_000

export function buildAuthHeaders(token) {
  return token ? { Authorization: `Bearer ${token}` } : {}
}

/**
 * Every request goes to baseUrl, carries the current token and rejects with an ApiError.
 *
 * @param {string} baseUrl
 * @param {{ getToken: () => string | null, onTokenRefused: (token: string) => void }} authentication
 */
export function createApiClient(baseUrl, { getToken, onTokenRefused }) {
  const apiClient = createAxios({
    baseURL: baseUrl,
    allowAbsoluteUrls: false,
    timeout: REQUEST_TIMEOUT_MS,
    // Expo's fetch cannot send a file by its URI, so requests stay on XMLHttpRequest.
    adapter: 'xhr',
  })

  function addToken(config) {
    const token = getToken()
    return { ...config, token, headers: config.headers.concat(buildAuthHeaders(token)) }
  }

  function handleFailure(error) {
    if (error.response?.status === 401 && error.config.token) {
      onTokenRefused(error.config.token)
    }
    throw new ApiError(error)
  }

  // Synchronous, so that a request carries the token of the account that made the call.
  apiClient.interceptors.request.use(addToken, null, { synchronous: true })
  apiClient.interceptors.response.use(null, handleFailure)
  return apiClient
}
