import { expect, pressButton, setAirplaneMode, test } from './support/app'
import { openCookWith, readTopToBottom } from './support/planning'

test('beef, onion and garlic rank recipes by descending match, each with its missing items', async ({ page }) => {
  await setAirplaneMode(page, true)
  await openCookWith(page)

  await pressButton(page, 'Add beef')
  await page.getByLabel('Add what you have').fill('onion, garlic')
  await page.keyboard.press('Enter')
  await expect(page.getByRole('button', { name: 'Remove Garlic' })).toBeVisible()
  await expect(page.getByText(/^Missing: /).nth(4)).toBeVisible()

  const rowTexts = await readTopToBottom(page.getByRole('button', { name: /\d%/ }))
  const percentages = rowTexts.map(text => Number(text.match(/(\d+)%/)[1]))
  expect(percentages).toEqual(percentages.toSorted((first, second) => second - first))
  expect(percentages[0]).toBeGreaterThan(percentages.at(-1))
  expect(rowTexts.filter(text => !/Missing: \w/.test(text))).toEqual([])
})
