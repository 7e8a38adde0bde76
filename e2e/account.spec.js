import { buildBookmarks } from '../tests/support/factories'
import { expect, getField, getVisibleText, pressButton, test } from './support/app'
import { fillRecipe, openMore, requestCode, restartOnMore } from './support/communityActions'
import { createAccount, createSubmission, fetchSignInCode, fetchSubmissions } from './support/communityApi'

async function openSignIn(page) {
  await openMore(page)
  await pressButton(page, 'Settings')
  await pressButton(page, /^Sign in/)
}

test('accepts an email address and a code as they are pasted', async ({ page }) => {
  const { email } = (await createAccount()).profile
  await openSignIn(page)

  await requestCode(page, ` ${email.toUpperCase()} `)
  const code = await fetchSignInCode(email)
  await getField(page, '6-digit code').fill(`${code.slice(0, 3)} ${code.slice(3)}`)

  await expect(page.getByRole('button', { name: 'Sign out' })).toBeVisible()
  await expect(getVisibleText(page, email)).toBeVisible()
})

test('leaves no key or photo file after account deletion and a restart', async ({ page }) => {
  const account = await createAccount()
  await createSubmission(account, { name: 'Picnic Empanadas' })
  await openMore(page, { account, stored: { bookmarks: buildBookmarks(['mongolian-beef']) } })
  await pressButton(page, 'My Submissions')
  await pressButton(page, 'Contribute')
  await fillRecipe(page, 'Sunday Pot Roast')
  await pressButton(page, 'Close')
  await pressButton(page, 'Back')

  await pressButton(page, 'Settings')
  await pressButton(page, 'Delete my account and data')
  await getField(page, 'Type DELETE to confirm').fill('DELETE')
  await pressButton(page, 'Delete everything')
  await expect(getVisibleText(page, 'Your account and data were deleted.')).toBeVisible()
  await restartOnMore(page)

  expect(await page.evaluate(() => Object.keys(localStorage))).toEqual([])
  await expect(fetchSubmissions(account)).rejects.toThrow('returned 401')
})
