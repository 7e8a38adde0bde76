import { SAM } from '../../support/communityFactories'
import { createSignedInServices } from '../../support/communityServices'
import { createTestServices } from '../../support/services'
import { flushPromises, launchSync } from '../../support/sync'

async function launchSignedIn() {
  const services = await createSignedInServices()
  await launchSync(services)
  return { ...services, sockets: services.adapters.sockets }
}

test('sends the token as the first message and not in the URL', async () => {
  const [socket] = (await launchSignedIn()).sockets.openedSockets

  socket.onopen()

  expect(socket.url).toBe('wss://braise.test/events')
  expect(socket.send).toHaveBeenCalledWith('{"token":"token-Sam"}')
})

test('opens no socket while signed out', async () => {
  const services = createTestServices()

  await launchSync(services)

  expect(services.adapters.sockets.openedSockets).toEqual([])
})

test.each([
  ['in the background', ({ adapters }) => adapters.appState.setActive(false)],
  ['offline', ({ adapters }) => adapters.network.setOnline(false)],
  ['on sign-out', ({ session }) => session.signOut()],
])('closes the socket %s', async (_, changeState) => {
  const services = await launchSignedIn()

  await changeState(services)

  expect(services.sockets.openedSockets.at(-1).close).toHaveBeenCalled()
})

test.each([
  [3999, 2],
  [4000, 3],
])('%d ms after a second dropped connection, has opened %d sockets', async (elapsedMs, socketCount) => {
  const { sockets } = await launchSignedIn()
  sockets.emitClose(1006)
  jest.advanceTimersByTime(2000)

  sockets.emitClose(1006)
  jest.advanceTimersByTime(elapsedMs)

  expect(sockets.openedSockets).toHaveLength(socketCount)
})

test('signs out when the server refuses the token', async () => {
  const { session, sockets } = await launchSignedIn()

  sockets.emitClose(4401)

  expect(session.getSession().profile).toBeNull()
})

test('picks up a new role when the socket is ready', async () => {
  const { apiMock, session, sockets } = await launchSignedIn()
  apiMock.onGet('/account').reply(200, { ...SAM, role: 'moderator' })

  sockets.emitEvent({ type: 'ready' })
  await flushPromises()

  expect(session.getSession().profile.role).toBe('moderator')
})
