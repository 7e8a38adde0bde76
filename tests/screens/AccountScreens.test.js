import { act, screen } from '@testing-library/react-native'
import { enterText, pressButton } from '../support/actions'
import { buildErrorBody, buildOutboxItem, SAM } from '../support/communityFactories'
import { createSignedInServices } from '../support/communityServices'
import { buildBookmarks } from '../support/factories'
import { renderApp } from '../support/renderApp'

jest.useFakeTimers()

async function requestCode(...reply) {
  const services = await renderApp('Contribute')
  services.apiMock.onPost('/auth/code').reply(...reply)
  await enterText('Email', 'sam@example.com')
  await pressButton('Send me a code')
  return services
}

async function confirmDeletion(rowLabel, buttonLabel) {
  await pressButton(rowLabel)
  await enterText('Type DELETE to confirm', 'DELETE ')
  await pressButton(buttonLabel)
}

describe('sign-in', () => {
  test('says how long to wait after too many codes', async () => {
    await requestCode(429, buildErrorBody('rate_limited'), { 'retry-after': '2500' })

    expect(screen.getByText('You’ve asked for too many codes. Try again in 42 minutes.')).toBeOnTheScreen()
  })

  test('clears a refused code and says why', async () => {
    const { apiMock } = await requestCode(204)
    apiMock.onPost('/auth/verify').reply(400, buildErrorBody('expired_code', { message: 'That code has expired.' }))

    await enterText('6-digit code', '012345')

    expect(await screen.findByText('That code has expired.')).toBeOnTheScreen()
    expect(screen.getByLabelText('6-digit code')).toHaveDisplayValue('')
  })

  test('can send the same code again after a network error', async () => {
    const { apiMock } = await requestCode(204)
    apiMock.onPost('/auth/verify').networkErrorOnce()
    apiMock.onPost('/auth/verify').reply(200, { token: 'token-Sam', profile: SAM })
    await enterText('6-digit code', '012345')

    await pressButton('Sign in')

    expect(screen.getByLabelText('Recipe name')).toBeOnTheScreen()
  })

  test.each([
    [6000, 'Send again in 0:24'],
    [30_000, 'Send a new code'],
  ])('%d ms after a code was sent, shows "%s"', async (elapsedMs, expectedText) => {
    await requestCode(204)

    await act(() => jest.advanceTimersByTimeAsync(elapsedMs + 250))

    expect(screen.getByText(expectedText)).toBeOnTheScreen()
  })
})

describe('Settings', () => {
  test('keeps deletion disabled until DELETE is typed', async () => {
    await renderApp('Settings', { services: await createSignedInServices() })
    await pressButton('Delete my account and data')

    await enterText('Type DELETE to confirm', 'DELET')

    expect(screen.getByRole('button', { name: 'Delete everything' })).toBeDisabled()
  })

  test('shows a failed account deletion in the dialog', async () => {
    const { apiMock } = await renderApp('Settings', { services: await createSignedInServices() })
    apiMock.onAny('/account').networkError()

    await confirmDeletion('Delete my account and data', 'Delete everything')

    expect(await screen.findByText('Couldn’t reach Braise. Check your connection and try again.')).toBeOnTheScreen()
  })

  test('completes an account deletion whose response was lost', async () => {
    const { apiMock } = await renderApp('Settings', { services: await createSignedInServices() })
    apiMock.onGet('/account').replyOnce(200, SAM)
    apiMock.onDelete('/account').networkErrorOnce()
    apiMock.onDelete('/account').replyOnce(401, buildErrorBody('unauthenticated'))

    await confirmDeletion('Delete my account and data', 'Delete everything')

    expect(await screen.findByText('Your account and data were deleted.')).toBeOnTheScreen()
  })

  test('erases local data while signed out', async () => {
    const stored = { bookmarks: buildBookmarks(['beef-pho']) }
    const { adapters } = await renderApp('Settings', { stored })

    await confirmDeletion('Erase my data on this phone', 'Erase everything')

    expect(await adapters.storage.getAllKeys()).toEqual([])
  })

  test.each([
    ['queued', 'Signed out. Your unsent recipes will be here when you sign in again.'],
    ['withdrawn', 'Signed out'],
  ])('after sign-out with a %s outbox item, says "%s"', async (status, expectedText) => {
    const stored = { outbox: [buildOutboxItem({ status })] }
    await renderApp('Settings', { services: await createSignedInServices({ stored, isOnline: false }) })

    await pressButton('Sign out')

    expect(screen.getByText(expectedText)).toBeOnTheScreen()
  })

  test('unblocks an author', async () => {
    await renderApp('Settings', { stored: { blockedAuthors: [{ authorId: 'maya', authorName: 'Maya' }] } })

    await pressButton('Unblock Maya')

    expect(screen.queryByText('Blocked cooks')).not.toBeOnTheScreen()
  })
})
