import { persistQueryClientRestore, persistQueryClientSubscribe } from '@tanstack/react-query-persist-client'
import { createAccountDeletion } from '../../../app/store/community/createAccountDeletion'
import { erasePersonalData } from '../../../app/store/community/erasePersonalData'
import {
  createCommunityQuery,
  createOwnSubmissionsQuery,
  createPendingQuery,
} from '../../../app/store/community/serverQueries'
import { buildErrorBody, buildOutboxItem, buildSubmission, SAM } from '../../support/communityFactories'
import { createDelayedReply, createSignedInServices, restartServices } from '../../support/communityServices'
import { buildBookmarks, buildCommunityRecipe } from '../../support/factories'
import { launchSync } from '../../support/sync'

const PERSIST_THROTTLE_MS = 1000
const recipeCopy = buildCommunityRecipe()

async function createServicesWithData() {
  const services = await createSignedInServices({
    stored: {
      bookmarks: buildBookmarks([recipeCopy.id]),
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
    const services = await createServicesWithData()
    await loadOwnSubmissions(services)

    await loadOwnSubmissions(services, 403)

    expect((await readSettledRows(services)).serverCache).toContain('Sunday Pot Roast')
  })

  test('holds only the first page of Community', async () => {
    const services = await createServicesWithData()
    const { apiMock, queryClient } = services
    apiMock
      .onGet('/community')
      .replyOnce(200, { items: [buildCommunityRecipe({ name: 'Page one' })], nextCursor: 'next' })
    apiMock
      .onGet('/community')
      .replyOnce(200, { items: [buildCommunityRecipe({ name: 'Page two' })], nextCursor: null })

    await queryClient.fetchInfiniteQuery({ ...createCommunityQuery(services), pages: 2 })

    expect((await readSettledRows(services)).serverCache.match(/Page \w+/g)).toEqual(['Page one'])
  })

  test('restores the newest submissions of a list that exceeds the row limit of Android', async () => {
    const services = await createServicesWithData()
    const recipe = buildCommunityRecipe({ steps: Array(50).fill('牛'.repeat(1000)) })
    const submissions = Array.from({ length: 20 }, (_, index) => buildSubmission({ id: `id-${index}`, recipe }))
    const { queryKey } = createOwnSubmissionsQuery(services.apiClient, SAM.userId)
    services.queryClient.setQueryData(queryKey, submissions)
    await readSettledRows(services)

    const { queryClient, serverCache } = await restartServices(services)
    await persistQueryClientRestore({ queryClient, ...serverCache.persistOptions })

    expect(queryClient.getQueryData(queryKey)).toMatchObject([{ id: 'id-0' }, { id: 'id-1' }])
  })

  test('never holds the moderation queue', async () => {
    const services = await createServicesWithData()
    services.apiMock.onGet('/moderation/pending').reply(200, { items: [buildSubmission()], nextCursor: null })

    await services.queryClient.fetchInfiniteQuery(createPendingQuery(services.apiClient, SAM.userId))

    expect(await readSettledRows(services)).not.toHaveProperty('serverCache')
  })

  test('loses My Submissions on sign-out', async () => {
    const services = await createServicesWithData()
    await loadOwnSubmissions(services)

    await services.session.signOut()

    expect(await readSettledRows(services)).not.toHaveProperty('serverCache')
  })
})

describe('erasing personal data', () => {
  test('leaves no key, although a throttled cache write was waiting', async () => {
    const services = await createServicesWithData()
    await loadOwnSubmissions(services)
    await loadOwnSubmissions(services)

    await erasePersonalData(services)

    expect(await readSettledRows(services)).toEqual({})
  })

  test('leaves no key, although an upload was in progress', async () => {
    const services = await createServicesWithData()
    const { getReply, sendReply } = createDelayedReply()
    services.apiMock.onPost('/submissions').reply(getReply)
    await services.outbox.submitItem(buildOutboxItem())
    await readSettledRows(services)

    await erasePersonalData(services)
    sendReply(201, buildSubmission())

    expect(await readSettledRows(services)).toEqual({})
  })

  test('removes draft photos, downloaded community photos and the image cache', async () => {
    const services = await createServicesWithData()
    const { imageCache, imageFiles, photoFiles } = services.adapters

    await erasePersonalData(services)

    expect(photoFiles.listFileNames()).toEqual([])
    expect(imageFiles.listFileNames()).toEqual([])
    expect(imageCache.clear).toHaveBeenCalled()
  })

  test('dismisses delivered notifications', async () => {
    const services = await createServicesWithData()

    await erasePersonalData(services)

    expect(services.adapters.notifications.dismissDelivered).toHaveBeenCalled()
  })

  test('cancels the notifications of running timers', async () => {
    const services = await createServicesWithData()
    services.adapters.notifications.schedule = [{ id: 'simmer-timer' }]

    await erasePersonalData(services)

    expect(services.adapters.notifications.schedule).toEqual([])
  })
})

describe('deleting the account', () => {
  test('erases the device once the server confirms', async () => {
    const services = await createServicesWithData()
    services.apiMock.onGet('/account').reply(200, SAM)
    services.apiMock.onDelete('/account').reply(204)

    await createAccountDeletion(services)()

    expect(await readSettledRows(services)).toEqual({})
    expect(services.adapters.tokenStore.token).toBeNull()
  })

  test.each([200, 500])('keeps the drafts when the response status is %d', async status => {
    const services = await createServicesWithData()
    services.apiMock.onGet('/account').reply(200, SAM)
    services.apiMock.onDelete('/account').reply(status)

    await expect(createAccountDeletion(services)()).rejects.toMatchObject({ status })

    expect(await services.drafts.readItems()).toHaveLength(1)
  })

  test('keeps the drafts on every attempt when the token had already expired', async () => {
    const services = await createServicesWithData()
    services.apiMock.onAny('/account').reply(401, buildErrorBody('unauthenticated'))
    const deleteAccountAndData = createAccountDeletion(services)
    await Promise.allSettled([deleteAccountAndData()])

    await expect(deleteAccountAndData()).rejects.toMatchObject({ status: 401 })

    expect(await services.drafts.readItems()).toHaveLength(1)
  })
})
