import { API_URL } from '../support/addresses'
import { expect, getField, getVisibleText, pressButton, setAirplaneMode, test } from '../support/app'
import { fillRecipe, openMore, requestCode } from '../support/communityActions'
import {
  createAccount,
  createEmail,
  createSubmission,
  fetchSignInCode,
  reviewSubmission,
} from '../support/communityApi'
import { captureAllSizes, captureScreen, scrollToElement } from '../support/screenshots'

const LONG_NAME = 'Great-Grandmother Ludmila’s Slow Winter Borscht with Short Ribs and Sour Cream'
const LONG_REASON =
  'Step 2 leaves the beef at room temperature overnight. Please chill it, and say how long it simmers.'

function scrollToHeading(page, name) {
  return scrollToElement(page.getByRole('heading', { name, exact: true }))
}

test('Sign-in', async ({ page }) => {
  const email = createEmail()
  await openMore(page)
  await pressButton(page, 'Contribute a recipe')
  await captureAllSizes(page, 'sign-in')
  await setAirplaneMode(page, true)
  await captureScreen(page, 'sign-in-offline')
  await setAirplaneMode(page, false)
  await getField(page, 'Email').fill('robin@example')
  await pressButton(page, 'Send me a code')
  await captureScreen(page, 'sign-in-invalid-email')
  await requestCode(page, email)
  await getField(page, '6-digit code').fill('481')
  await captureAllSizes(page, 'sign-in-code')
  await getField(page, '6-digit code').fill('481000')
  await captureScreen(page, 'sign-in-wrong-code')
  await getField(page, '6-digit code').fill(await fetchSignInCode(email))
  await captureScreen(page, 'sign-in-name')
})

test('Contribute', async ({ page }) => {
  await openMore(page, { account: await createAccount() })
  await pressButton(page, 'Contribute a recipe')
  await captureAllSizes(page, 'contribute-empty')
  await pressButton(page, 'Submit recipe')
  await captureScreen(page, 'contribute-errors')
  await pressButton(page, 'Add a photo')
  await captureScreen(page, 'contribute-photo-source')
  await page.evaluate(() => sessionStorage.setItem('deniedPhotoSource', 'camera'))
  await pressButton(page, 'Take a photo')
  await captureAllSizes(page, 'contribute-permission-denied')
  await fillRecipe(page, 'Sunday Pot Roast')
  await scrollToHeading(page, 'Photo')
  await captureScreen(page, 'contribute-filled')

  await pressButton(page, 'Add ingredient')
  await getField(page, 'Ingredient 2 name').fill('toma')
  await scrollToHeading(page, 'Ingredients')
  await captureScreen(page, 'contribute-suggestions')
  await pressButton(page, 'Add tomato paste')
  await getField(page, 'Ingredient 2 quantity').fill('2-3')
  await pressButton(page, /^Ingredient 2 unit/)
  await captureScreen(page, 'contribute-units')
  await page.getByRole('radio', { name: 'tablespoons' }).click()
  await pressButton(page, 'Add step')
  await scrollToHeading(page, 'Steps')
  await captureAllSizes(page, 'contribute-steps')
  await pressButton(page, 'Remove step 2')
  await pressButton(page, 'Remove step 1')
  await scrollToHeading(page, 'Ingredients')
  await captureAllSizes(page, 'contribute-rows')
})

test('My Submissions', async ({ page }) => {
  const account = await createAccount()
  await reviewSubmission(await createSubmission(account, { name: LONG_NAME }), LONG_REASON)
  await reviewSubmission(await createSubmission(account, { name: 'Salteñas' }))
  await createSubmission(account, { name: 'Hand Pies' })
  await reviewSubmission(await createSubmission(account, { name: 'Picnic Empanadas' }), 'Blurry photo')
  await openMore(page, { account })
  await pressButton(page, 'My Submissions')
  await pressButton(page, /^Hand Pies/)
  await captureScreen(page, 'submission-pending')
  await pressButton(page, 'Back')
  await pressButton(page, 'Contribute')
  await getField(page, 'Recipe name').fill('Oxtail Stew')
  await pressButton(page, 'Close')
  await pressButton(page, 'Contribute')
  await fillRecipe(page, 'Sunday Pot Roast')
  await setAirplaneMode(page, true)
  await pressButton(page, 'Submit recipe')
  await captureAllSizes(page, 'submissions-offline')

  await page.route(`${API_URL}/submissions`, route => route.abort())
  await setAirplaneMode(page, false)
  await captureAllSizes(page, 'submissions-retry')
  await page.route(`${API_URL}/submissions`, () => {})
  await pressButton(page, 'Retry now')
  await captureScreen(page, 'submissions-sending')
  await getVisibleText(page, LONG_REASON).scrollIntoViewIfNeeded()
  await captureScreen(page, 'submissions-long-text')
  await pressButton(page, `Options for ${LONG_NAME}`)
  await captureScreen(page, 'submission-options')
  await pressButton(page, 'Delete')
  await captureScreen(page, 'submission-delete')
})

test('My Submissions with nothing to list', async ({ page }) => {
  await openMore(page, { account: await createAccount() })
  await pressButton(page, 'My Submissions')
  await expect(page.getByRole('heading', { name: 'No recipes yet' })).toBeVisible()
  await captureAllSizes(page, 'submissions-empty')
})
