import { fetchProfile, patchProfile, revokeToken, verifyCode } from '../../api/account'
import { profileCollection } from '../collections/profile'
import { createObservable } from '../createObservable'

/**
 * @typedef {object} Session
 * @property {string | null} token
 * @property {import('../../domain/apiSchemas').ApiSchemas['Profile'] | null} profile null while signed out.
 * @property {boolean} [hasExpired] The server, not the user, ended the last session.
 */

const SIGNED_OUT = { token: null, profile: null }

export function createSessionStore({ apiClient, tokenStore, collections }) {
  const { getValue: getSession, setValue: setSession, subscribe } = createObservable(SIGNED_OUT)
  const getUserId = () => getSession().profile?.userId
  const writeProfile = profile => collections.update(profileCollection, () => profile)
  let isRestored = false

  async function endSession({ hasExpired = false } = {}) {
    setSession({ ...SIGNED_OUT, hasExpired })
    // Either removal is enough: a session is restored only from both parts.
    await Promise.allSettled([tokenStore.removeToken(), collections.erase([profileCollection])])
  }

  async function replaceProfile(profile) {
    setSession({ ...getSession(), profile })
    await writeProfile(profile)
  }

  return {
    getSession,
    getUserId,
    subscribe,
    end: endSession,

    /** Calls listener on sign-in and sign-out, but not on a change of profile. */
    subscribeToAccount: listener =>
      subscribe((session, previousSession) => {
        if (session.token !== previousSession.token) {
          listener()
        }
      }),

    /** Reads the stored session once. Rejects, and can be called again, when a read fails, as on a locked iPhone. */
    async restore() {
      if (isRestored) {
        return
      }
      const [token, profile] = await Promise.all([tokenStore.readToken(), collections.read(profileCollection)])
      isRestored = true
      if (token && profile) {
        setSession({ token, profile })
      } else if (token || profile) {
        // A token outlives an uninstall on iOS, and is lost with its encryption key on Android.
        await endSession()
      }
    },

    async signIn({ email, code }) {
      const { token, profile } = await verifyCode(apiClient, { email, code })
      // In this order, an interruption cannot pair the new token with an earlier account's profile.
      await writeProfile(null)
      await tokenStore.writeToken(token)
      await writeProfile(profile)
      isRestored = true
      setSession({ token, profile })
    },

    signOut() {
      // Not awaited, so that signing out works offline; the token is discarded either way.
      Promise.allSettled([revokeToken(apiClient)])
      return endSession()
    },

    /** A late 401 for an earlier token does not end the current session. */
    handleRefusedToken(token) {
      if (token === getSession().token) {
        endSession({ hasExpired: true })
      }
    },

    async setDisplayName(displayName) {
      const profile = await patchProfile(apiClient, { displayName })
      if (profile.userId === getUserId()) {
        await replaceProfile(profile)
      }
    },

    /** Fetches a role or name that changed on the server, unless the session changed during the request. */
    async refreshProfile() {
      const sessionAtRequest = getSession()
      const profile = await fetchProfile(apiClient)
      if (getSession() === sessionAtRequest) {
        await replaceProfile(profile)
      }
    },
  }
}
