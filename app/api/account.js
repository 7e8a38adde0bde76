import { createApiValidator } from '../domain/apiSchemas'

// The server responds only after the mail server accepts the message.
const CODE_REQUEST_TIMEOUT_MS = 30_000
const signInResultValidator = createApiValidator('SignInResult')
const profileValidator = createApiValidator('Profile')

export async function requestCode(apiClient, email) {
  await apiClient.post('/auth/code', { email }, { timeout: CODE_REQUEST_TIMEOUT_MS })
}

/** @returns {Promise<import('../domain/apiSchemas').ApiSchemas['SignInResult']>} */
export async function verifyCode(apiClient, { email, code }) {
  const response = await apiClient.post('/auth/verify', { email, code })
  return signInResultValidator.parse(response.data)
}

export async function revokeToken(apiClient) {
  await apiClient.post('/auth/signout')
}

export async function fetchProfile(apiClient) {
  const response = await apiClient.get('/account')
  return profileValidator.parse(response.data)
}

export async function patchProfile(apiClient, changes) {
  const response = await apiClient.patch('/account', changes)
  return profileValidator.parse(response.data)
}

export async function deleteAccount(apiClient) {
  // A captive portal answers 200 to any request, which is not a confirmation.
  await apiClient.delete('/account', { validateStatus: status => status === 204 })
}
