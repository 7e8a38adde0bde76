import { persistQueryClientSubscribe } from '@tanstack/react-query-persist-client'
import { deleteAccountAndData, erasePersonalData } from '../../../app/store/community/erasePersonalData'
import {
  createCommunityQuery,
  createOwnSubmissionsQuery,
  createPendingQuery,
} from '../../../app/store/community/serverQueries'
import { buildOutboxItem, buildServerRecipe, buildSubmission, SAM } from '../../support/communityFactories'
import { createDelayedReply, createSignedInServices } from '../../support/communityServices'
import { launchSync } from '../../support/sync'

const PERSIST_THROTTLE_MS = 1000
const recipeCopy = buildServerRecipe()

async function createUsedServices() {
  const services = await createSignedInServices({
    stored: {
      bookmarks: [{ recipeId: recipeCopy.id, createdAt: '2027-01-08T18:00:00.000Z' }],
      outbox: [buildOutboxItem({ status: 'draft' })],
      recipeCopies: [recipeCopy],
    },
  })
  await services.images.download(recipeCopy.photoUri)
  persistQueryClientSubscribe({ queryClient: services.queryClient, ...services.serverCache.persistOptions })
  await launchSync(services)
  return services
}

function loadOwnSubmissions({ apiClient, apiMock, queryClient }, status = 200) {
  apiMock.onGet('/submissions/mine').replyOnce(status, { items: [buildSubmission()] })
  return queryClient.prefetchQuery(createOwnSubmissionsQuery(apiClient, SAM.userId))
}

async function readSettledRows({ adapters }) {
  await jest.advanceTimersByTimeAsync(3 * PERSIST_THROTTLE_MS)
  return Object.fromEntries(adapters.storage.rows)
}

describe('the saved copy of server data', () => {
  test('keeps My Submissions after a failed refetch', async () => {
    const services = await createUsedServices()
    await loadOwnSubmissions(services)

    await loadOwnSubmissions(services, 403)

    expect((await readSettledRows(services)).serverCache).toContain('Sunday Pot Roast')
  })

  test('holds only the first page of Community', async () => {
    const services = await createUsedServices()
    const { apiClient, apiMock, queryClient } = services
    apiMock.onGet('/community').replyOnce(200, { items: [buildServerRecipe({ name: 'Page one' })], nextCursor: 'next' })
    apiMock.onGet('/community').replyOnce(200, { items: [buildServerRecipe({ name: 'Page two' })], nextCursor: null })

    await queryClient.fetchInfiniteQuery({ ...createCommunityQuery(apiClient), pages: 2 })

    expect((await readSettledRows(services)).serverCache.match(/Page \w+/g)).toEqual(['Page one'])
  })

  test('never holds the moderation queue', async () => {
    const services = await createUsedServices()
    services.apiMock.onGet('/moderation/pending').reply(200, { items: [buildSubmission()], nextCursor: null })

    await services.queryClient.fetchInfiniteQuery(createPendingQuery(services.apiClient, SAM.userId))

    expect(await readSettledRows(services)).not.toHaveProperty('serverCache')
  })

  test('loses My Submissions on sign-out', async () => {
    const services = await createUsedServices()
    await loadOwnSubmissions(services)

    await services.session.signOut()

    expect(await readSettledRows(services)).not.toHaveProperty('serverCache')
  })
})

describe('erasing personal data', () => {
  test('leaves no key, although a throttled cache write was waiting', async () => {
    const services = await createUsedServices()
    await loadOwnSubmissions(services)
    await loadOwnSubmissions(services)

    await erasePersonalData(services)

    expect(await readSettledRows(services)).toEqual({})
  })

  test('leaves no key, although an upload was in progress', async () => {
    const services = await createUsedServices()
    const { getReply, sendReply } = createDelayedReply()
    services.apiMock.onPost('/submissions').reply(getReply)
    await services.outbox.submitItem(buildOutboxItem())
    await readSettledRows(services)

    await erasePersonalData(services)
    sendReply(201, buildSubmission())

    expect(await readSettledRows(services)).toEqual({})
  })

  test('removes draft photos, downloaded community photos and the image cache', async () => {
    const services = await createUsedServices()
    const { imageCache, imageFiles, photoFiles } = services.adapters

    await erasePersonalData(services)

    expect(photoFiles.listFileNames()).toEqual([])
    expect(imageFiles.listFileNames()).toEqual([])
    expect(imageCache.clear).toHaveBeenCalled()
  })

  test('cancels the notifications of running timers', async () => {
    const services = await createUsedServices()
    services.adapters.notifications.schedule = [{ id: 'simmer-timer' }]

    await erasePersonalData(services)

    expect(services.adapters.notifications.schedule).toEqual([])
  })
})

describe('deleting the account', () => {
  test('erases the device once the server confirms', async () => {
    const services = await createUsedServices()
    services.apiMock.onDelete('/account').reply(204)

    await deleteAccountAndData(services)

    expect(await readSettledRows(services)).toEqual({})
    expect(services.adapters.tokenStore.token).toBeNull()
  })

  test.each([200, 401, 500])('keeps the drafts when the answer is %d', async status => {
    const services = await createUsedServices()
    services.apiMock.onDelete('/account').reply(status)

    await expect(deleteAccountAndData(services)).rejects.toMatchObject({ status })

    expect(await services.drafts.readItems()).toHaveLength(1)
  })
})
