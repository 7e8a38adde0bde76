import { buildMenuPlan } from '../../tests/support/planning'
import { expect, openApp, openTab, pressButton } from './app'

export const MONDAY_NOON = new Date(2027, 0, 11, 12)

export const WEEK_PLAN = buildMenuPlan(
  ['2027-01-11', 'lunch', 'beef-pho'],
  ['2027-01-11', 'dinner', 'mongolian-beef'],
  ['2027-01-12', 'breakfast', 'corned-beef-hash'],
  ['2027-01-12', 'dinner', 'taiwanese-beef-noodle-soup'],
  ['2027-01-13', 'dinner', 'beef-tamales'],
  ['2027-01-13', 'snack', 'beef-satay'],
)

export async function openShoppingList(page, shoppingList) {
  await openApp(page, { stored: { shoppingList } })
  await openTab(page, 'Shopping')
}

export async function openPlanner(page, stored) {
  await page.clock.setSystemTime(MONDAY_NOON)
  await openApp(page, { stored })
  await openTab(page, 'Planner')
}

export async function openCookWith(page, stored) {
  await openApp(page, { stored })
  await pressButton(page, /^Cook With/)
}

export function getDragHandle(page, name) {
  return page.getByRole('button', { name: `Move or remove ${name}`, exact: true })
}

/** A recycling list positions its rows absolutely, so their document order is not their order on screen. */
export function readTopToBottom(locator) {
  return locator.evaluateAll(elements =>
    elements
      .sort((first, second) => first.getBoundingClientRect().top - second.getBoundingClientRect().top)
      .map(element => element.ariaLabel ?? element.textContent),
  )
}

export function expectRows(page, expectedLabels) {
  return expect.poll(() => readTopToBottom(page.getByRole('checkbox'))).toEqual(expectedLabels)
}
