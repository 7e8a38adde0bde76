import { createFakeAdapters } from './adapters'
import { SAM } from './communityFactories'
import { createTestServices } from './services'

/** Test services on a device where profile is signed in and the photo of buildValues exists. */
export async function createSignedInServices({ profile = SAM, stored, isOnline = true } = {}) {
  const adapters = createFakeAdapters()
  adapters.tokenStore.token = `token-${profile.displayName}`
  adapters.photoFiles.files.set('roast.jpg', 'file:///cache/encoded.jpg')
  adapters.network.setOnline(isOnline)

  const services = createTestServices({ adapters, stored: { profile, ...stored } })
  await services.session.restore()
  return services
}

export async function restartServices({ adapters }) {
  const services = createTestServices({ adapters })
  await services.session.restore()
  return services
}

export function signInAs({ apiMock, session }, profile) {
  apiMock.onPost('/auth/verify').replyOnce(200, { token: `token-${profile.displayName}`, profile })
  return session.signIn({ email: profile.email, code: '012345' })
}

/** A reply for apiMock that stays pending until sendReply(status, body) is called. */
export function createDelayedReply() {
  let resolveReply
  const reply = new Promise(resolve => {
    resolveReply = resolve
  })
  return { getReply: () => reply, sendReply: (...response) => resolveReply(response) }
}

/** @returns {Record<string, string>[]} The multipart fields of each upload so far. */
export function getUploads({ apiMock }) {
  return apiMock.history
    .filter(request => request.data instanceof FormData)
    .map(request => Object.fromEntries(request.data.entries()))
}
