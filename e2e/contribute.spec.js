import { API_URL } from './support/addresses'
import { expect, getField, getVisibleText, pressButton, scrollToButton, setAirplaneMode, test } from './support/app'
import { choosePhoto, fillRecipe, openMore, restartOnMore, signIn } from './support/communityActions'
import {
  createAccount,
  createEmail,
  createSubmission,
  createUniqueName,
  fetchSubmissions,
  revokeToken,
} from './support/communityApi'

async function openFilledForm(page) {
  const account = await createAccount()
  await openMore(page, { account })
  await pressButton(page, 'Contribute a recipe')
  await fillRecipe(page, 'Sunday Pot Roast')
  return account
}

test('asks a signed-out cook to sign in, and then opens the form', async ({ page }) => {
  await openMore(page)

  await pressButton(page, 'Contribute a recipe')
  await expect(page.getByRole('heading', { name: 'Sign in to contribute' })).toBeVisible()
  await signIn(page, createEmail())
  await getField(page, 'Display name').fill('Robin')
  await pressButton(page, 'Continue')

  await expect(getField(page, 'Recipe name')).toBeVisible()
})

test('queues a recipe offline, keeps it over a restart and sends it on reconnect', async ({ page }) => {
  const account = await openFilledForm(page)
  await setAirplaneMode(page, true)

  await pressButton(page, 'Submit recipe')
  await expect(getVisibleText(page, 'Queued')).toBeVisible()
  await restartOnMore(page)
  await pressButton(page, 'My Submissions 1 queued')
  await setAirplaneMode(page, false)

  await expect(getVisibleText(page, 'Pending')).toBeVisible()
  expect(await fetchSubmissions(account)).toMatchObject([
    { status: 'pending', recipe: { name: 'Sunday Pot Roast', ingredients: [{ quantity: 1.5, unit: 'kg' }] } },
  ])
})

test('shows a rejection with its reason at once, and returns the edited recipe to pending', async ({
  page,
  browser,
}) => {
  const name = createUniqueName('Empanadas')
  const author = await createAccount()
  await createSubmission(author, { name })
  await openMore(page, { account: author })
  await pressButton(page, 'My Submissions')
  await expect(getVisibleText(page, 'Pending')).toBeVisible()

  const moderatorPage = await browser.newPage()
  await openMore(moderatorPage, { account: await createAccount({ role: 'moderator' }) })
  await pressButton(moderatorPage, 'Moderation')
  await (await scrollToButton(moderatorPage, `Reject ${name}`)).click()
  await getField(moderatorPage, 'Reason').fill('blurry photo')
  await pressButton(moderatorPage, 'Reject recipe')

  await expect(getVisibleText(page, 'Rejected')).toBeVisible()
  await expect(getVisibleText(page, 'blurry photo')).toBeVisible()
  await moderatorPage.close()

  await pressButton(page, 'Edit and resubmit')
  await choosePhoto(page)
  await pressButton(page, 'Submit recipe')

  await expect(getVisibleText(page, 'Pending')).toBeVisible()
  expect(await fetchSubmissions(author)).toMatchObject([{ status: 'pending', revision: 2 }])
})

test('scrolls to an inline error and uploads nothing when there are no steps', async ({ page }) => {
  const account = await openFilledForm(page)
  await pressButton(page, 'Remove step 1')
  await getField(page, 'Recipe name').scrollIntoViewIfNeeded()

  await pressButton(page, 'Submit recipe')

  await expect(getVisibleText(page, 'Add at least one step.')).toBeInViewport()
  expect(await fetchSubmissions(account)).toEqual([])
})

test('ends with one submission when the response to an upload is lost', async ({ page }) => {
  const account = await openFilledForm(page)
  // The browser does not expose a file part to Playwright, so the response is dropped after the server sent it.
  const session = await page.context().newCDPSession(page)
  await session.send('Fetch.enable', { patterns: [{ urlPattern: `${API_URL}/submissions`, requestStage: 'Response' }] })
  session.on('Fetch.requestPaused', ({ requestId, request }) =>
    request.method === 'POST'
      ? session.send('Fetch.failRequest', { requestId, errorReason: 'ConnectionReset' })
      : session.send('Fetch.continueRequest', { requestId }),
  )
  await pressButton(page, 'Submit recipe')
  await expect(getVisibleText(page, 'Couldn’t send it yet')).toBeVisible()
  expect(await fetchSubmissions(account)).toHaveLength(1)

  await session.send('Fetch.disable')
  await pressButton(page, 'Retry now')

  await expect(getVisibleText(page, 'Pending')).toBeVisible()
  expect(await fetchSubmissions(account)).toHaveLength(1)
})

test('keeps a recipe whose upload meets an expired session, and sends it after sign-in', async ({ page }) => {
  const account = await openFilledForm(page)
  await setAirplaneMode(page, true)
  await pressButton(page, 'Submit recipe')
  await expect(getVisibleText(page, 'Queued')).toBeVisible()
  await revokeToken(account)

  await setAirplaneMode(page, false)
  await signIn(page, account.profile.email)

  await expect(getVisibleText(page, 'Pending')).toBeVisible()
})

test('reopens a draft with its photo after a restart', async ({ page }) => {
  await openFilledForm(page)
  await pressButton(page, 'Close')

  await restartOnMore(page)
  await pressButton(page, 'My Submissions')
  await pressButton(page, /^Sunday Pot Roast Draft/)

  await expect(getField(page, 'Ingredient 1 quantity')).toHaveValue('1½')
  await expect(page.getByRole('button', { name: 'Change photo' })).toBeVisible()
})

test('deletes a pending submission from the server', async ({ page }) => {
  const account = await createAccount()
  await createSubmission(account, { name: 'Picnic Empanadas' })
  await openMore(page, { account })
  await pressButton(page, 'My Submissions')

  await pressButton(page, 'Options for Picnic Empanadas')
  await pressButton(page, 'Delete')
  await pressButton(page.getByRole('alertdialog'), 'Delete')

  await expect(page.getByRole('heading', { name: 'No recipes yet' })).toBeVisible()
  expect(await fetchSubmissions(account)).toEqual([])
})
