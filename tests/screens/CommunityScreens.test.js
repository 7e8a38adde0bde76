import { act, screen, userEvent } from '@testing-library/react-native'
import { RefreshControl } from 'react-native'
import { recipeCopiesCollection } from '../../app/store/collections/recipeCopies'
import { pressButton } from '../support/actions'
import { buildErrorBody, buildOutboxItem, buildSubmission, MORGAN, SUBMISSION_ID } from '../support/communityFactories'
import { createSignedInServices } from '../support/communityServices'
import { buildBookmarks, buildCommunityRecipe } from '../support/factories'
import { renderApp } from '../support/renderApp'
import { createTestServices } from '../support/services'

jest.useFakeTimers()

const STEAK = buildCommunityRecipe({ name: 'Backyard Steak', authorName: 'Maya' })
const CHILI = buildCommunityRecipe({
  id: 'chili',
  name: 'Match Day Chili',
  tasteTags: ['spicy'],
  authorId: MORGAN.userId,
})

function renderCommunity(pages, stored) {
  const services = createTestServices({ stored })
  pages.forEach(page => services.apiMock.onGet('/community').replyOnce(200, { nextCursor: null, ...page }))
  return renderApp('Community', { services })
}

async function renderModeration() {
  const services = await createSignedInServices({ profile: MORGAN })
  services.apiMock
    .onGet('/moderation/pending')
    .reply(200, { items: [buildSubmission({ revision: 2 })], nextCursor: null })
  return renderApp('Moderation', { services })
}

async function renderSubmissions(itemOverrides, submissions = []) {
  const services = await createSignedInServices({ stored: { outbox: [buildOutboxItem(itemOverrides)] } })
  services.apiMock.onGet('/submissions/mine').reply(200, { items: submissions })
  services.apiMock.onAny().networkError()
  return renderApp('MySubmissions', { services })
}

function emitStatusChange({ adapters }) {
  return act(async () => adapters.sockets.emitEvent({ type: 'statusChanged' }))
}

async function confirmOption(name) {
  await pressButton('Options for Sunday Pot Roast')
  await pressButton(name)
  // The sheet's row of the same name stays mounted, because its closing animation never ends in tests.
  await userEvent.press(screen.getAllByRole('button', { name }).at(-1))
}

describe('Community', () => {
  test('loads the next page when exclusions hide all of the first', async () => {
    const stored = { exclusions: [{ kind: 'tag', value: 'spicy' }] }

    await renderCommunity([{ items: [CHILI], nextCursor: 'next' }, { items: [STEAK] }], stored)

    expect(await screen.findByText('Backyard Steak')).toBeOnTheScreen()
    expect(screen.getByText('1 recipe hidden by your exclusions')).toBeOnTheScreen()
  })

  test('shows new recipes after a pull to refresh', async () => {
    await renderCommunity([{ items: [STEAK] }, { items: [CHILI, STEAK] }])

    await act(() => screen.UNSAFE_getByType(RefreshControl).props.onRefresh())

    expect(screen.getByText('Match Day Chili')).toBeOnTheScreen()
  })

  test('shows a recipe after its live approval', async () => {
    const services = await createSignedInServices()
    services.apiMock.onGet('/community').reply(200, { items: [STEAK], nextCursor: null })
    await renderApp('Community', { services })
    services.apiMock.onGet('/community').reply(200, { items: [CHILI, STEAK], nextCursor: null })

    await emitStatusChange(services)

    expect(screen.getByText('Match Day Chili')).toBeOnTheScreen()
  })

  test('refreshes a saved copy and saves no other recipe', async () => {
    const stored = { bookmarks: buildBookmarks([STEAK.id]), recipeCopies: [{ ...STEAK, authorName: 'Old name' }] }

    const { collections } = await renderCommunity([{ items: [CHILI, STEAK] }], stored)

    expect(await collections.read(recipeCopiesCollection)).toEqual([STEAK])
  })

  test('downloads the missing photo of a saved copy', async () => {
    const stored = { bookmarks: buildBookmarks([STEAK.id]), recipeCopies: [STEAK] }

    const { images } = await renderCommunity([{ items: [STEAK] }], stored)

    expect(images.getSource(STEAK.photoUri).uri).toMatch(/^file:/)
  })

  test('hides only the recipes of an author who is blocked', async () => {
    await renderCommunity([{ items: [STEAK, CHILI] }])
    await pressButton(/^Backyard Steak/)

    await pressButton('Report or block')
    await pressButton(/^Block Maya/)

    expect(screen.queryByText('Backyard Steak')).not.toBeOnTheScreen()
    expect(screen.getByText('Match Day Chili')).toBeOnTheScreen()
  })

  test('keeps the bookmarked recipe of a blocked author, and marks its byline', async () => {
    const stored = {
      blockedAuthors: [{ authorId: STEAK.authorId, authorName: 'Maya' }],
      bookmarks: buildBookmarks([STEAK.id]),
      recipeCopies: [STEAK],
    }
    await renderApp('Bookmarks', { stored })

    await pressButton(/^Backyard Steak/)

    expect(screen.getByText('You blocked this cook')).toBeOnTheScreen()
  })
})

describe('My Submissions', () => {
  test('does not list the recipes of another account', async () => {
    await renderSubmissions({ authorId: MORGAN.userId })

    expect(screen.getByText('No recipes yet')).toBeOnTheScreen()
  })

  test.each(['draft', 'queued'])('deletes a %s recipe and its photo without the server', async status => {
    const { adapters } = await renderSubmissions({ status })

    await confirmOption('Delete')

    expect(screen.getByText('No recipes yet')).toBeOnTheScreen()
    expect(adapters.photoFiles.listFileNames()).toEqual([])
  })

  test.each([
    ['approved', /^Published\. Everyone/],
    ['rejected', /^A moderator sent this back/],
  ])('updates the notice of an open pending recipe that becomes %s', async (status, expectedText) => {
    const services = await renderSubmissions({ authorId: MORGAN.userId }, [buildSubmission()])
    await pressButton(/^Sunday Pot Roast/)
    services.apiMock.onGet('/submissions/mine').reply(200, { items: [buildSubmission({ status })] })

    await emitStatusChange(services)

    expect(screen.getByText(expectedText)).toBeOnTheScreen()
  })

  test('returns to the rejected version when changes to it are discarded', async () => {
    await renderSubmissions({ status: 'draft', revision: 1 }, [buildSubmission({ status: 'rejected' })])

    await confirmOption('Discard changes')

    expect(screen.getByText('Rejected')).toBeOnTheScreen()
  })
})

describe('Moderation', () => {
  test('is not offered to an ordinary account', async () => {
    await renderApp('More', { services: await createSignedInServices() })

    expect(screen.queryByRole('button', { name: 'Moderation' })).not.toBeOnTheScreen()
  })

  test('sends no rejection without a reason', async () => {
    const { apiMock } = await renderModeration()

    await pressButton('Reject Sunday Pot Roast')
    await pressButton('Reject recipe')

    expect(screen.getByText('Pick a reason or write your own.')).toBeOnTheScreen()
    expect(apiMock.history.post).toHaveLength(0)
  })

  test('says when the revision that the moderator saw is out of date', async () => {
    const { apiMock } = await renderModeration()
    apiMock.onPost(`/moderation/${SUBMISSION_ID}/approve`, { revision: 2 }).reply(409, buildErrorBody('stale_revision'))

    await pressButton('Approve Sunday Pot Roast')
    await pressButton('Publish')

    expect(screen.getByText(/your decision wasn’t applied/)).toBeOnTheScreen()
  })
})
