import {
  expect,
  getField,
  getVisibleText,
  openTab,
  pressButton,
  scrollToButton,
  setAirplaneMode,
  test,
} from './support/app'
import { openMore, restartOnMore } from './support/communityActions'
import {
  createAccount,
  createSubmission,
  createUniqueName,
  fetchSubmissions,
  publishRecipe,
  reviewSubmission,
} from './support/communityApi'

async function openCommunityRecipe(page, name) {
  await pressButton(page, 'Community')
  await (await scrollToButton(page, name)).click()
}

async function openPublishedRecipe(page) {
  const name = createUniqueName('Empanadas')
  await publishRecipe({ name })
  await openMore(page)
  await openCommunityRecipe(page, name)
  return name
}

test('publishes a recipe that a moderator approves from its preview', async ({ page }) => {
  const name = createUniqueName('Empanadas')
  await createSubmission(await createAccount({ displayName: 'Noor' }), { name })
  await openMore(page, { account: await createAccount({ role: 'moderator' }) })
  await pressButton(page, 'Moderation')

  await (await scrollToButton(page, `${name} By Noor`)).click()
  await expect(page.getByRole('heading', { name: 'Ingredients' })).toBeVisible()
  await pressButton(page, `Approve ${name}`)
  await expect(page.getByRole('heading', { name: 'Moderation' })).toBeVisible()
  await pressButton(page, 'Back')
  await openCommunityRecipe(page, name)

  await expect(getVisibleText(page, 'Community · Main')).toBeVisible()
  await expect(getVisibleText(page, 'Noor')).toBeVisible()
})

test('scales and cooks a bookmarked community recipe offline after a restart', async ({ page }) => {
  const name = await openPublishedRecipe(page)
  await pressButton(page, 'Add bookmark')
  await expect(getVisibleText(page, 'Added to your bookmarks')).toBeVisible()

  await setAirplaneMode(page, true)
  await restartOnMore(page)
  await pressButton(page, 'Bookmarks')
  await pressButton(page, new RegExp(`^${name}`))
  await pressButton(page, 'Fewer servings')
  await pressButton(page, 'Fewer servings')
  await expect(getVisibleText(page, '250 g')).toBeVisible()
  await pressButton(page, 'Cook hands-free')

  await expect(page.getByText('Step 1 of 2').filter({ visible: true })).toBeVisible()
})

test('adds the ingredients of a community recipe to the shopping list', async ({ page }) => {
  await openPublishedRecipe(page)

  await pressButton(page, 'Add to shopping list')
  await pressButton(page.getByRole('dialog'), /^Add 2 /)
  await expect(page.getByRole('dialog')).toBeHidden()
  await page.reload()
  await openTab(page, 'Shopping')

  await expect(page.getByRole('checkbox', { name: '500 g ground beef' })).toBeVisible()
})

test('shows the saved Community list offline after a restart', async ({ page }) => {
  await openMore(page)
  await pressButton(page, 'Community')
  await expect.poll(() => page.evaluate(() => 'serverCache' in localStorage)).toBe(true)

  await setAirplaneMode(page, true)
  await restartOnMore(page)
  await pressButton(page, 'Community')

  await expect(getVisibleText(page, 'You’re offline. These are from your last visit.')).toBeVisible()
  await expect(page.getByRole('button', { name: ', by ' }).first()).toBeVisible()
})

test('takes down a reported recipe and tells its author why', async ({ page }) => {
  const name = createUniqueName('Empanadas')
  const author = await createAccount()
  await reviewSubmission(await createSubmission(author, { name }))
  await openMore(page, { account: await createAccount({ role: 'moderator' }) })
  await openCommunityRecipe(page, name)

  await pressButton(page, 'Report or block')
  await pressButton(page, /^Report this recipe/)
  await page.getByRole('radio', { name: 'Unsafe advice' }).click()
  await pressButton(page, 'Send report')
  await pressButton(page, 'Back to the recipe')
  await restartOnMore(page)
  await pressButton(page, 'Moderation')
  await page.getByRole('radio', { name: 'Reported' }).click()
  await (await scrollToButton(page, `Take down ${name}`)).click()
  await getField(page, 'Reason').fill('Undercooked filling')
  await pressButton(page, 'Take down recipe')

  await expect
    .poll(() => fetchSubmissions(author))
    .toMatchObject([{ status: 'rejected', rejectReason: 'Undercooked filling' }])
})
