import { deleteAccount, fetchProfile } from '../../api/account'
import { erasePersonalData } from './erasePersonalData'

/**
 * @returns {() => Promise<void>} Deletes the account, and erases the device only after the server confirms. It can be
 *   called again after any failure, including a lost response.
 */
export function createAccountDeletion(services) {
  const { apiClient } = services
  let isTokenVerified = false

  return async function deleteAccountAndData() {
    if (!isTokenVerified) {
      await fetchProfile(apiClient)
      isTokenVerified = true
    }
    try {
      await deleteAccount(apiClient)
    } catch (error) {
      // The token was valid before the first attempt, so a 401 means that an earlier attempt deleted the account.
      if (error.code !== 'unauthenticated') {
        throw error
      }
    }
    await erasePersonalData(services)
  }
}
