import { screen } from '@testing-library/react-native'
import { enterText, pressButton } from '../support/actions'
import { bundledCatalog } from '../support/catalog'
import { buildPantry, buildRecipeWith } from '../support/planning'
import { renderApp } from '../support/renderApp'

const RECIPES = [
  buildRecipeWith('Bowl', [500, 'g', 'flank-steak'], [200, 'g', 'rice'], [1, 'tsp', 'salt']),
  buildRecipeWith('Tacos', [500, 'g', 'ground-beef'], [1, 'whole', 'jalapeno'], [1, 'clove', 'garlic']),
]

function renderCookWith(pantryIds, stored) {
  return renderApp('CookWith', {
    catalog: { ...bundledCatalog, recipes: RECIPES },
    stored: { pantry: buildPantry(...pantryIds), ...stored },
  })
}

beforeEach(() => jest.useFakeTimers())

test('shows the empty state', async () => {
  await renderCookWith([])

  expect(screen.getByText('Add what you have to see matching recipes.')).toBeOnTheScreen()
})

test('shows the match and the missing ingredients after a quick suggestion is added', async () => {
  await renderCookWith([])

  await pressButton('Add beef')

  expect(screen.getByRole('button', { name: /^Bowl/ })).toHaveTextContent('Bowl50%Missing: rice')
})

test('adds an ingredient that is typed by its alias', async () => {
  await renderCookWith([])

  await enterText('Add what you have', 'mince')
  await pressButton('Add ground beef')

  expect(screen.getByRole('button', { name: 'Remove Ground beef' })).toBeOnTheScreen()
})

test('names typed text that matches no ingredient', async () => {
  await renderCookWith([])

  await enterText('Add what you have', 'xylophone')

  expect(screen.getByText(/^Couldn’t find “xylophone”/)).toBeOnTheScreen()
})

test('says when nothing is missing', async () => {
  await renderCookWith(['flank-steak', 'rice'])

  expect(screen.getByText('You have everything')).toBeOnTheScreen()
})

test('says when no recipe matches', async () => {
  await renderCookWith(['salt'])

  expect(screen.getByText('No matches yet')).toBeOnTheScreen()
})

test('hides and counts a match that contains an excluded ingredient', async () => {
  await renderCookWith(['beef'], { exclusions: [{ kind: 'ingredient', value: 'chili' }] })

  expect(screen.queryByText('Tacos')).not.toBeOnTheScreen()
  expect(screen.getByText('1 recipe hidden by your exclusions')).toBeOnTheScreen()
})

test('adds only the missing ingredients to the shopping list', async () => {
  await renderCookWith(['beef'])

  await pressButton('Add missing to list: Bowl')
  await pressButton('View')

  expect(screen.getByRole('checkbox')).toHaveAccessibleName('200 g rice')
})

test.each(['Remove Beef', 'Clear pantry'])('Undo after "%s" keeps an item added since', async buttonName => {
  await renderCookWith(['beef'])
  await pressButton(buttonName)
  await pressButton('Add rice')

  await pressButton('Undo')

  expect(screen.getByText('100%')).toBeOnTheScreen()
})

test('shows the oldest items of a large pantry on request', async () => {
  await renderCookWith(['beef', 'onion', 'garlic', 'oil', 'rice', 'egg', 'potato', 'tomato', 'butter', 'flour'])

  await pressButton('Show all 10')

  expect(screen.getByRole('button', { name: 'Remove Beef' })).toBeOnTheScreen()
})

test('measures keyboard avoidance in window coordinates, which include the timer bar', async () => {
  await renderCookWith([])

  expect(screen.UNSAFE_getByProps({ behavior: 'padding' }).props.automaticOffset).toBe(true)
})
