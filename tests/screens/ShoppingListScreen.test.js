import { act, fireEventAsync, screen, userEvent } from '@testing-library/react-native'
import * as rowContentModule from '../../app/components/shopping/RowContent'
import { recipeCopiesCollection } from '../../app/store/collections/recipeCopies'
import { pressButton, pressControl } from '../support/actions'
import { buildCommunityRecipe } from '../support/factories'
import { buildNumberedLines, buildRecipeWith, buildShoppingList, buildTextLine } from '../support/planning'
import { renderApp } from '../support/renderApp'

// Neither recipe is in the catalog, as after an update that removed them.
const SATAY = buildRecipeWith('Satay', [500, 'g', 'flank-steak'], [1, 'tbsp', 'soy-sauce'])
const SALAD = buildRecipeWith('Salad', [1, 'tbsp', 'soy-sauce'])

function renderShoppingList(shoppingList) {
  return renderApp('Shopping', { stored: { shoppingList } })
}

function getRowLabels(options) {
  return screen
    .queryAllByRole('checkbox', options)
    .map(row => row.props.accessibilityLabel)
    .sort()
}

function runAccessibilityAction(name, actionName) {
  return fireEventAsync(screen.getByRole('checkbox', { name }), 'accessibilityAction', { nativeEvent: { actionName } })
}

function submitItem(text) {
  return userEvent.type(screen.getByLabelText('Add an item'), text, { submitEditing: true })
}

beforeEach(() => jest.useFakeTimers())

test('shows the empty state', async () => {
  await renderShoppingList([])

  expect(screen.getByText('Your list is empty — add ingredients from any recipe.')).toBeOnTheScreen()
})

test('adds a typed item', async () => {
  await renderShoppingList([])

  await submitItem(' Foil ')

  expect(getRowLabels()).toEqual(['Foil'])
})

test('ignores a blank item', async () => {
  await renderShoppingList([])

  await submitItem('  ')

  expect(getRowLabels()).toEqual([])
})

test('keeps the typed text when the write fails', async () => {
  const { adapters } = await renderShoppingList([])
  adapters.storage.setItem.mockRejectedValueOnce(new Error('disk full'))

  await submitItem('Foil')

  expect(screen.getByLabelText('Add an item')).toHaveDisplayValue('Foil')
})

test('counts checked items', async () => {
  await renderShoppingList(buildNumberedLines(3))

  await pressControl('checkbox', 'Item 2')

  expect(screen.getByText('1 of 3')).toBeOnTheScreen()
})

test('checking one of 500 items renders only its row', async () => {
  const renderSpy = jest.spyOn(rowContentModule, 'RowContent')
  await renderShoppingList(buildNumberedLines(500))
  renderSpy.mockClear()

  await pressControl('checkbox', 'Item 2')

  expect(renderSpy.mock.calls.map(([props]) => props.labels.text)).toEqual(['Item 2'])
})

test('keeps five checks made while storage is slow, after a restart', async () => {
  const { adapters } = await renderShoppingList(buildNumberedLines(6))
  let finishFirstWrite
  adapters.storage.setItem.mockImplementationOnce(async (key, text) => {
    await new Promise(resolve => (finishFirstWrite = resolve))
    adapters.storage.rows.set(key, text)
  })

  await pressControl('checkbox', 'Item 1')
  await pressControl('checkbox', 'Item 2')
  await pressControl('checkbox', 'Item 3')
  await pressControl('checkbox', 'Item 4')
  await pressControl('checkbox', 'Item 5')
  await act(async () => finishFirstWrite())
  await screen.unmountAsync()
  await renderApp('Shopping', { adapters })

  expect(getRowLabels({ checked: true })).toEqual(['Item 1', 'Item 2', 'Item 3', 'Item 4', 'Item 5'])
})

test('"Clear checked" removes only checked items', async () => {
  await renderShoppingList([buildTextLine('Foil', { checked: true }), buildTextLine('Soap')])

  await pressButton('Clear checked')

  expect(getRowLabels()).toEqual(['Soap'])
})

test('Undo restores cleared items and keeps a check made since', async () => {
  await renderShoppingList([buildTextLine('Foil', { checked: true }), buildTextLine('Soap')])
  await pressButton('Clear checked')
  await pressControl('checkbox', 'Soap')

  await pressButton('Undo')

  expect(getRowLabels({ checked: true })).toEqual(['Foil', 'Soap'])
})

test("the recipe view shows each recipe's own amount", async () => {
  await renderShoppingList(buildShoppingList(SATAY, SALAD))

  await pressControl('radio', 'By recipe')

  expect(getRowLabels()).toEqual(['1 tbsp soy sauce', '1 tbsp soy sauce', '500 g flank steak'])
})

test('removing a recipe subtracts its amounts from the totals', async () => {
  await renderShoppingList(buildShoppingList(SATAY, SALAD))
  await pressControl('radio', 'By recipe')

  await pressButton('Remove Satay')
  await pressControl('radio', 'By aisle')

  expect(getRowLabels()).toEqual(['1 tbsp soy sauce'])
})

test('removes a row through its accessibility action', async () => {
  await renderShoppingList(buildNumberedLines(2))

  await runAccessibilityAction('Item 1', 'remove')

  expect(getRowLabels()).toEqual(['Item 2'])
})

test('moves a row through its accessibility action', async () => {
  await renderShoppingList(buildNumberedLines(3))

  await runAccessibilityAction('Item 3', 'moveUp')
  await pressButton('Move or remove Item 3')

  expect(await screen.findByText('Other · item 2 of 3')).toBeOnTheScreen()
})

test('moves a row with the buttons that its handle opens', async () => {
  await renderShoppingList(buildNumberedLines(3))
  await pressButton('Move or remove Item 1')

  await pressButton('Move down')
  await pressButton('Move down')

  expect(screen.getByText('Other · item 3 of 3')).toBeOnTheScreen()
})

test('shares the list as text', async () => {
  const { adapters } = await renderShoppingList(buildShoppingList(SALAD))

  await pressButton('Share list')

  expect(adapters.sharing.shareText).toHaveBeenCalledWith('Shopping list\n\nOils and sauces\n• 1 tbsp soy sauce')
})

test('reports a failure to share', async () => {
  const { adapters } = await renderShoppingList(buildShoppingList(SALAD))
  adapters.sharing.shareText.mockRejectedValueOnce(new Error('no activity'))

  await pressButton('Share list')

  expect(screen.getByText('Couldn’t share your list. Try again.')).toBeOnTheScreen()
})

describe('the checklist of Recipe Detail', () => {
  async function openChecklist({ recipe = SATAY, servings = 4, shoppingList = [] } = {}) {
    const services = await renderApp('RecipeDetail', { params: { recipe, servings }, stored: { shoppingList } })
    await pressButton('Add to shopping list')
    return services
  }

  test('adds the checked rows at the chosen servings', async () => {
    await openChecklist({ servings: 6 })

    await pressControl('checkbox', '1½ tbsp soy sauce')
    await pressButton('Add 1 item')
    await pressButton('View')

    expect(getRowLabels()).toEqual(['750 g flank steak'])
  })

  test('does not offer water', async () => {
    await openChecklist({ recipe: buildRecipeWith('Brine', [1, 'l', 'water'], [1, 'tsp', 'salt']) })

    expect(await screen.findByRole('checkbox')).toHaveTextContent(/1 tsp salt/)
  })

  test('saves a copy of a community recipe', async () => {
    const recipe = buildCommunityRecipe()
    const { collections } = await openChecklist({ recipe })

    await pressButton('Add 1 item')

    expect(await collections.read(recipeCopiesCollection)).toEqual([recipe])
  })

  test('cannot add an empty selection', async () => {
    await openChecklist()

    await pressButton('Select none')

    expect(screen.getByRole('button', { name: 'Choose what to add' })).toBeDisabled()
  })

  test('says when the recipe is already on the list', async () => {
    await openChecklist({ shoppingList: buildShoppingList(SATAY) })

    expect(await screen.findByText(/already on your list/)).toBeOnTheScreen()
  })
})

test('measures keyboard avoidance in window coordinates, which include the timer bar', async () => {
  await renderShoppingList([])

  expect(screen.UNSAFE_getByProps({ behavior: 'padding' }).props.automaticOffset).toBe(true)
})
