import { create as createAxios } from 'axios'

export const REQUEST_TIMEOUT_MS = 10_000

export function createApiClient(baseUrl) {
  // Expo's fetch cannot send a file by its URI, so requests stay on XMLHttpRequest.
  return createAxios({ baseURL: baseUrl, timeout: REQUEST_TIMEOUT_MS, adapter: 'xhr' })
}
