import { API_URL } from '../support/addresses'
import { expect, getField, pressButton, scrollToButton, setAirplaneMode, test } from '../support/app'
import { openMore, restartOnMore } from '../support/communityActions'
import { createAccount, publishRecipe, reportSubmission } from '../support/communityApi'
import { captureAllSizes, captureScreen, scrollToElement } from '../support/screenshots'

const LONG_NAME = 'Abuela’s Sunday Empanadas with Olives, Raisins and a Very Bright Chimichurri'
const LONG_AUTHOR_NAME = 'María de los Ángeles Fernández-Whitworth'
const EMPTY_PAGE = { json: { items: [], nextCursor: null } }

test('Community', async ({ page }) => {
  await publishRecipe({ name: LONG_NAME }, LONG_AUTHOR_NAME)
  const stored = { exclusions: [{ kind: 'ingredient', value: 'chili' }] }
  await openMore(page, { account: await createAccount(), stored })
  await pressButton(page, 'Community')
  await captureAllSizes(page, 'community-long-text')
  const recipeCard = await scrollToButton(page, 'Weeknight Bulgogi')
  await recipeCard.scrollIntoViewIfNeeded()
  await captureScreen(page, 'community')
  await setAirplaneMode(page, true)
  await captureScreen(page, 'community-saved')
  await setAirplaneMode(page, false)
  await recipeCard.click()
  await captureAllSizes(page, 'community-recipe')
  await pressButton(page, 'Report or block')
  await captureAllSizes(page, 'community-report-or-block')
  await pressButton(page, /^Report this recipe/)
  await page.getByRole('radio', { name: 'Unsafe advice' }).click()
  await captureAllSizes(page, 'report')
  await pressButton(page, 'Send report')
  await captureScreen(page, 'report-sent')
})

test('Community without a list', async ({ page }) => {
  const communityUrl = `${API_URL}/community`
  await page.route(communityUrl, () => {})
  await openMore(page)
  await pressButton(page, 'Community')
  await captureScreen(page, 'community-loading')
  await setAirplaneMode(page, true)
  await captureScreen(page, 'community-offline')
  await setAirplaneMode(page, false)
  await page.route(communityUrl, route => route.abort())
  await restartOnMore(page)
  await pressButton(page, 'Community')
  await expect(page.getByRole('button', { name: 'Try again' })).toBeVisible()
  await captureScreen(page, 'community-error')
  await page.route(communityUrl, route => route.fulfill(EMPTY_PAGE))
  await pressButton(page, 'Try again')
  await captureScreen(page, 'community-empty')
})

test('Moderation', async ({ page }) => {
  await reportSubmission(await publishRecipe({ name: LONG_NAME }, LONG_AUTHOR_NAME), 'This is copied from a magazine.')
  await openMore(page, { account: await createAccount({ role: 'moderator' }) })
  await scrollToElement(page.getByRole('heading', { name: 'Share' }))
  await captureScreen(page, 'more-moderator')
  await pressButton(page, 'Moderation')
  await captureAllSizes(page, 'moderation')
  await pressButton(page, 'Approve Backyard Steak Tacos')
  await captureScreen(page, 'moderation-publish')
  await pressButton(page, 'Cancel')
  await pressButton(page, /^Backyard Steak Tacos/)
  await captureAllSizes(page, 'moderation-preview')
  await pressButton(page, 'Reject Backyard Steak Tacos')
  await pressButton(page, 'Reject recipe')
  await captureAllSizes(page, 'moderation-reason')
  await pressButton(page.getByRole('dialog'), 'Close')
  await pressButton(page, 'Back')
  await page.getByRole('radio', { name: 'Reported' }).click()
  await captureAllSizes(page, 'moderation-reports')
  await page.route(`${API_URL}/moderation/*`, route => route.fulfill(EMPTY_PAGE))
  await restartOnMore(page)
  await pressButton(page, 'Moderation')
  await captureScreen(page, 'moderation-empty')
})

test('Account', async ({ page }) => {
  const stored = { blockedAuthors: [{ authorId: 'blocked-author', authorName: LONG_AUTHOR_NAME }] }
  await openMore(page, { account: await createAccount({ role: 'moderator' }), stored })
  await pressButton(page, 'Settings')
  await captureAllSizes(page, 'account')
  await pressButton(page, 'Change display name')
  await captureScreen(page, 'account-name')
  await pressButton(page, 'Save')
  await scrollToElement(page.getByRole('heading', { name: 'Blocked cooks' }))
  await captureScreen(page, 'account-end')
  await pressButton(page, 'Delete my account and data')
  await getField(page, 'Type DELETE to confirm').fill('DELETE')
  await captureAllSizes(page, 'account-delete')
  await pressButton(page, 'Cancel')
  await pressButton(page, 'About Braise')
  await captureScreen(page, 'about')
  await pressButton(page, 'Back')
  await pressButton(page, 'Sign out')
  await scrollToElement(page.getByRole('button', { name: 'Sign in' }))
  await captureScreen(page, 'account-signed-out')
})
