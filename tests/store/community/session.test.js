import { preloadDeviceData } from '../../../app/store/preloadDeviceData'
import { MORGAN, SAM } from '../../support/communityFactories'
import { createDelayedReply, createSignedInServices, restartServices, signInAs } from '../../support/communityServices'
import { createTestServices } from '../../support/services'
import { flushPromises, launchSync } from '../../support/sync'

test('restores the session after a restart without a request', async () => {
  const services = createTestServices()
  await signInAs(services, SAM)

  const { apiMock, session } = await restartServices(services)

  expect(session.getSession()).toEqual({ token: 'token-Sam', profile: SAM })
  expect(apiMock.history).toHaveLength(0)
})

test('keeps the token out of ordinary storage', async () => {
  const services = createTestServices()

  await signInAs(services, SAM)

  expect([...services.adapters.storage.rows.values()].join()).not.toContain('token-Sam')
})

test('discards a token that outlived an uninstall', async () => {
  const services = await createSignedInServices()
  services.adapters.storage.rows.clear()

  await restartServices(services)

  expect(services.adapters.tokenStore.token).toBeNull()
})

test('starts signed out when the token is gone', async () => {
  const services = await createSignedInServices()
  services.adapters.tokenStore.token = null

  const { session } = await restartServices(services)

  expect(session.getSession().profile).toBeNull()
})

test('reads the token again in the foreground after a failed read at launch', async () => {
  const { adapters } = await createSignedInServices()
  adapters.tokenStore.readToken.mockRejectedValueOnce(new Error('User interaction is not allowed'))
  const services = createTestServices({ adapters })
  await preloadDeviceData(services)
  await launchSync(services)

  adapters.appState.setActive(true)
  await flushPromises()

  expect(services.session.getSession().profile).toEqual(SAM)
})

test('asks the server to revoke the token on sign-out', async () => {
  const { apiMock, session } = await createSignedInServices()

  await session.signOut()

  expect(apiMock.history.post).toMatchObject([{ url: '/auth/signout', headers: { Authorization: 'Bearer token-Sam' } }])
})

test('signs out without waiting for the server', async () => {
  const { adapters, apiMock, session } = await createSignedInServices()
  apiMock.onPost('/auth/signout').reply(createDelayedReply().getReply)

  await session.signOut()

  expect(adapters.tokenStore.token).toBeNull()
})

test('signs out on a 401', async () => {
  const { apiMock, session } = await createSignedInServices()
  apiMock.onGet('/account').reply(401)

  await expect(session.refreshProfile()).rejects.toMatchObject({ status: 401 })

  expect(session.getSession()).toEqual({ token: null, profile: null, hasExpired: true })
})

test.each([
  ['a 401', [401]],
  ['the profile', [200, SAM]],
])('ignores %s of an earlier session that arrives late', async (_, response) => {
  const services = await createSignedInServices()
  const { getReply, sendReply } = createDelayedReply()
  services.apiMock.onGet('/account').reply(getReply)
  const refresh = services.session.refreshProfile()
  await services.session.signOut()
  await signInAs(services, MORGAN)

  sendReply(...response)
  await Promise.allSettled([refresh])

  expect(services.session.getSession()).toEqual({ token: 'token-Morgan', profile: MORGAN })
})

test.each([
  ['https://other.test/photo', 'https://braise.test/https://other.test/photo'],
  ['//other.test/photo', 'https://braise.test/other.test/photo'],
])('resolves %s to an address on the Braise server', (url, expectedUrl) => {
  const { apiClient } = createTestServices()

  expect(apiClient.getUri({ url })).toBe(expectedUrl)
})
