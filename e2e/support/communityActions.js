import { expect, getField, openApp, openTab, pressButton } from './app'
import { fetchSignInCode } from './communityApi'

/** Launches the app on More, signed in when there is an account. */
export async function openMore(page, { account, stored } = {}) {
  if (account) {
    await page.addInitScript(token => {
      if (!sessionStorage.hasSeededToken) {
        localStorage.setItem('secure:token', token)
        sessionStorage.hasSeededToken = true
      }
    }, account.token)
  }
  await openApp(page, { stored: { ...stored, profile: account?.profile ?? null } })
  await openTab(page, 'More')
}

export async function restartOnMore(page) {
  await page.reload()
  await openTab(page, 'More')
}

export async function requestCode(page, email) {
  await getField(page, 'Email').fill(email)
  await pressButton(page, 'Send me a code')
  await expect(page.getByRole('heading', { name: 'Check your email' })).toBeVisible()
}

export async function signIn(page, email) {
  await requestCode(page, email)
  await getField(page, '6-digit code').fill(await fetchSignInCode(email))
}

export async function choosePhoto(page) {
  await pressButton(page, /^(Add a|Change) photo$/)
  const fileChooser = page.waitForEvent('filechooser')
  await pressButton(page.getByRole('dialog'), 'Choose from gallery')
  await (await fileChooser).setFiles('assets/catalog/images/pot-roast.webp')
  await expect(page.getByRole('button', { name: 'Change photo' })).toBeEnabled()
}

/** Fills every required field of the Contribute form. */
export async function fillRecipe(page, name) {
  await choosePhoto(page)
  await getField(page, 'Recipe name').fill(name)
  await getField(page, 'Total time').fill('210')
  await page.getByRole('checkbox', { name: 'Main' }).click()
  await getField(page, 'Ingredient 1 name').fill('Chuck roast')
  await getField(page, 'Ingredient 1 quantity').fill('1½')
  await pressButton(page, /^Ingredient 1 unit/)
  await page.getByRole('radio', { name: 'kilograms' }).click()
  await expect(page.getByRole('dialog')).toBeHidden()
  await getField(page, 'Step 1').fill('Brown the beef on every side, cover and braise for 3 hours.')
}
