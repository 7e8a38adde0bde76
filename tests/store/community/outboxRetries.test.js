import { buildOutboxItem, buildSubmission, MORGAN, SAM, SUBMISSION_ID } from '../../support/communityFactories'
import {
  createDelayedReply,
  createSignedInServices,
  getUploads,
  restartServices,
  signInAs,
} from '../../support/communityServices'
import { flushPromises, launchSync } from '../../support/sync'

const OTHER_ID = '1b2c3d4e-5f60-4a7b-8c9d-0e1f2a3b4c04'

function createQueuedServices(options) {
  return createSignedInServices({ stored: { outbox: [buildOutboxItem()] }, ...options })
}

function acceptUploads({ apiMock }) {
  apiMock.onPost('/submissions').reply(201, buildSubmission())
}

test.each([
  [29_999, 1],
  [30_000, 2],
  [149_999, 2],
  [150_000, 3],
  [749_999, 3],
  [750_000, 4],
  [1_349_999, 4],
  [1_350_000, 5],
])('after %d ms of server errors, has made %d attempts', async (elapsedMs, attemptCount) => {
  const services = await createQueuedServices()
  services.apiMock.onPost('/submissions').reply(500)

  await launchSync(services)
  await jest.advanceTimersByTimeAsync(elapsedMs)

  expect(getUploads(services)).toHaveLength(attemptCount)
})

test.each([
  ['a lost response', handler => handler.networkErrorOnce()],
  ['a timeout', handler => handler.timeoutOnce()],
  ['a 408', handler => handler.replyOnce(408)],
  ['a 429', handler => handler.replyOnce(429)],
  ['a 503', handler => handler.replyOnce(503, '<h1>Service Unavailable</h1>')],
  ['a 200 from a captive portal', handler => handler.replyOnce(200, '<h1>Welcome</h1>')],
])('after %s, repeats the upload under the same id and empties the outbox', async (_, failOnce) => {
  const services = await createQueuedServices()
  failOnce(services.apiMock.onPost('/submissions'))
  acceptUploads(services)

  await launchSync(services)
  await jest.advanceTimersByTimeAsync(3_600_000)

  expect(getUploads(services)).toMatchObject([{ id: SUBMISSION_ID }, { id: SUBMISSION_ID }])
  expect(await services.drafts.readItems()).toEqual([])
})

test('makes no attempt while offline', async () => {
  const services = await createQueuedServices({ isOnline: false })

  await launchSync(services)
  await jest.advanceTimersByTimeAsync(600_000)

  expect(getUploads(services)).toEqual([])
})

test.each([
  ['on reconnect', ({ adapters }) => [false, true].forEach(isOnline => adapters.network.setOnline(isOnline))],
  ['on a return to the foreground', ({ adapters }) => adapters.appState.setActive(true)],
  ['when asked', ({ outbox }) => outbox.sendNow()],
])('retries at once %s', async (_, triggerRetry) => {
  const services = await createQueuedServices()
  services.apiMock.onPost('/submissions').replyOnce(500)
  acceptUploads(services)
  await launchSync(services)

  triggerRetry(services)
  await flushPromises()

  expect(await services.drafts.readItems()).toEqual([])
})

test('sends a slow upload once, however often a retry is asked for', async () => {
  const services = await createQueuedServices()
  const { getReply, sendReply } = createDelayedReply()
  services.apiMock.onPost('/submissions').reply(getReply)
  await launchSync(services)

  services.outbox.sendNow()
  services.adapters.appState.setActive(true)
  await jest.advanceTimersByTimeAsync(60_000)
  sendReply(201, buildSubmission())
  await flushPromises()

  expect(getUploads(services)).toHaveLength(1)
})

test('repeats the same upload after a restart in the middle of it', async () => {
  const services = await createQueuedServices()
  services.apiMock.onPost('/submissions').reply(createDelayedReply().getReply)
  await launchSync(services)

  const restartedServices = await restartServices(services)
  acceptUploads(restartedServices)
  await launchSync(restartedServices)

  expect(getUploads(restartedServices)).toEqual(getUploads(services))
  expect(await restartedServices.drafts.readItems()).toEqual([])
})

test('sends a later recipe although an earlier one fails', async () => {
  const services = await createSignedInServices({
    stored: { outbox: [buildOutboxItem({ id: OTHER_ID }), buildOutboxItem()] },
  })
  services.apiMock.onPost('/submissions').replyOnce(500)
  acceptUploads(services)

  await launchSync(services)

  expect(await services.drafts.readItems()).toMatchObject([{ id: OTHER_ID }])
})

test('keeps the recipe through a 401 and sends it when its author signs in again', async () => {
  const services = await createQueuedServices()
  services.apiMock.onPost('/submissions').replyOnce(401)
  acceptUploads(services)
  await launchSync(services)
  await jest.advanceTimersByTimeAsync(600_000)
  const itemsWhileSignedOut = await services.drafts.readItems()

  await signInAs(services, SAM)
  await flushPromises()

  expect(itemsWhileSignedOut).toEqual([buildOutboxItem()])
  expect(await services.drafts.readItems()).toEqual([])
})

test('does not upload a recipe that another account queued', async () => {
  const services = await createQueuedServices({ isOnline: false })
  await launchSync(services)
  await services.session.signOut()

  services.adapters.network.setOnline(true)
  await signInAs(services, MORGAN)
  await flushPromises()

  expect(getUploads(services)).toEqual([])
})

test('sends a locked item only once it is unlocked', async () => {
  const services = await createQueuedServices()
  acceptUploads(services)
  const unlockItem = services.outbox.lockItem(SUBMISSION_ID)
  await launchSync(services)
  const uploadsWhileLocked = getUploads(services)

  unlockItem()
  await flushPromises()

  expect(uploadsWhileLocked).toEqual([])
  expect(getUploads(services)).toHaveLength(1)
})

test('does not upload an item that is unlocked while its change to a draft is being written', async () => {
  const services = await createQueuedServices()
  const unlockItem = services.outbox.lockItem(SUBMISSION_ID)
  await launchSync(services)
  services.adapters.storage.setItem.mockReturnValueOnce(new Promise(() => {}))

  services.drafts.saveItem(buildOutboxItem({ status: 'draft' }))
  unlockItem()
  await flushPromises()

  expect(getUploads(services)).toEqual([])
})

test('reports the progress of an upload', async () => {
  const services = await createQueuedServices()
  services.apiMock.onPost('/submissions').reply(createDelayedReply().getReply)
  await launchSync(services)

  services.apiMock.history.post[0].onUploadProgress({ progress: 0.4 })

  expect(services.outbox.getActivity()).toEqual({ sendingId: SUBMISSION_ID, progress: 0.4 })
})
