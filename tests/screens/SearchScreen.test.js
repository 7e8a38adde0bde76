import { screen, userEvent } from '@testing-library/react-native'
import { exclusionsCollection } from '../../app/store/collections/exclusions'
import { pressButton, pressControl } from '../support/actions'
import { bundledCatalog } from '../support/catalog'
import { buildIngredientRow, buildRecipe } from '../support/factories'
import { renderApp } from '../support/renderApp'
import { excludeIngredient, excludeTag } from '../support/search'

function buildRows(...ingredientIds) {
  return ingredientIds.map(ingredientId => buildIngredientRow({ ingredientId }))
}

const curry = buildRecipe({
  id: 'curry',
  name: 'Curry',
  tasteTags: ['spicy'],
  timeMin: 120,
  ingredients: buildRows('beef-chuck', 'cayenne'),
})
const larb = buildRecipe({
  id: 'larb',
  name: 'Larb',
  tasteTags: ['sour', 'spicy'],
  courseTags: ['salad'],
  timeMin: 25,
  ingredients: buildRows('ground-beef', 'scallion'),
})
const satay = buildRecipe({
  id: 'satay',
  name: 'Satay',
  tasteTags: ['sweet'],
  ingredients: buildRows('sirloin-steak', 'peanut-butter'),
})
const catalog = { ...bundledCatalog, recipes: [curry, larb, satay] }

function getListedNames() {
  return screen.queryAllByText(/^(Curry|Larb|Satay)$/).map(element => element.props.children)
}

function changeQuery(query) {
  return userEvent.paste(screen.getByLabelText('Search query'), query)
}

function submitQuery(query) {
  return userEvent.type(screen.getByLabelText('Search query'), query, { submitEditing: true })
}

describe('Search', () => {
  test('answers a lone keystroke without waiting for the debounce', async () => {
    await renderApp('Search', { catalog })

    await changeQuery('l')

    expect(screen.getByText('Larb')).toBeOnTheScreen()
  })

  test('answers the last keystroke of a burst', async () => {
    await renderApp('Search', { catalog })

    await changeQuery('x')
    await changeQuery('l')

    expect(await screen.findByText('Larb')).toBeOnTheScreen()
  })

  test('shows the taste that a result was filtered by', async () => {
    await renderApp('Search', { catalog })

    await changeQuery('spicy larb')

    expect(screen.getByRole('button', { name: /Larb/ })).toHaveTextContent(/Spicy/)
  })

  test('says which ingredient matched', async () => {
    await renderApp('Search', { catalog })
    await pressControl('radio', 'By ingredient')

    await submitQuery('mince')

    expect(screen.getByText('With ground beef')).toBeOnTheScreen()
  })

  test('completes the query with a suggested ingredient', async () => {
    await renderApp('Search', { catalog })
    await changeQuery('sirl')

    await userEvent.press(await screen.findByRole('button', { name: 'Search for sirloin steak' }))

    expect(screen.getByLabelText('Search query')).toHaveDisplayValue('sirloin steak')
  })

  test('removing the chip of a phrase widens the results', async () => {
    await renderApp('Search', { catalog })
    await submitQuery('quick spicy')

    await pressButton('Remove Up to 30 min')

    expect(getListedNames().sort()).toEqual(['Curry', 'Larb'])
  })

  test('removing the chip of a region removes all its cuisines', async () => {
    await renderApp('Search', { catalog })
    await submitQuery('sweet european')

    await pressButton('Remove European')

    expect(getListedNames()).toEqual(['Satay'])
  })

  test('warns that an unknown negated word left nothing out', async () => {
    await renderApp('Search', { catalog })

    await submitQuery('no kiwi')

    expect(screen.getByRole('alert')).toHaveTextContent(/We couldn’t filter out “kiwi”/)
  })

  test('repeats a recent search after a restart', async () => {
    const { adapters } = await renderApp('Search', { catalog })
    await submitQuery('chuck')
    await renderApp('Search', { catalog, adapters })

    await pressButton('chuck')

    expect(getListedNames()).toEqual(['Curry'])
  })

  test('with no results, applies the offered change', async () => {
    await renderApp('Search', { catalog })
    await submitQuery('sweet salad')

    await pressButton(/Remove “Salad”/)

    expect(getListedNames()).toEqual(['Satay'])
  })

  test('says that a pasted page of text is too long', async () => {
    await renderApp('Search', { catalog })

    await changeQuery('beef '.repeat(2000))

    expect(await screen.findByText('That’s too long to search')).toBeOnTheScreen()
  })
})

describe('Refine sheet', () => {
  test('its button counts the results of the selected filters', async () => {
    await renderApp('Search', { catalog })
    await pressButton('Refine')

    await pressControl('checkbox', 'Spicy, 2 recipes')

    expect(screen.getByRole('button', { name: 'Show 2 recipes' })).toBeOnTheScreen()
  })

  test('disables a value with no recipes', async () => {
    await renderApp('Search', { catalog })

    await pressButton('Refine')

    expect(await screen.findByRole('checkbox', { name: 'Soup, 0 recipes' })).toBeDisabled()
  })

  test('saves an allergen with one press', async () => {
    const { collections } = await renderApp('Search', { catalog })
    await pressButton('Exclude')

    await pressControl('checkbox', 'Peanuts')

    expect(await collections.read(exclusionsCollection)).toEqual([{ kind: 'tag', value: 'peanuts' }])
  })

  test('shows what an exclusion covers', async () => {
    await renderApp('Search', { catalog, stored: { exclusions: [excludeTag('peanuts')] } })

    await pressButton('Excluded: 1')

    expect(await screen.findByText('Also peanut butter, mixed nuts and peanut oil')).toBeOnTheScreen()
  })

  test('resetting the filters keeps the exclusions', async () => {
    await renderApp('Search', { catalog, stored: { exclusions: [excludeTag('peanuts')] } })
    await pressButton('Refine')
    await pressControl('checkbox', 'Salad, 1 recipe')

    await pressButton('Reset filters')

    expect(screen.getByRole('button', { name: 'Show 2 recipes' })).toBeOnTheScreen()
  })

  test('Undo restores a removed exclusion', async () => {
    const { collections } = await renderApp('Search', { catalog, stored: { exclusions: [excludeTag('peanuts')] } })
    await pressButton('Excluded: 1')
    await pressButton('Stop excluding peanuts')

    await pressButton('Undo')

    expect(await collections.read(exclusionsCollection)).toEqual([{ kind: 'tag', value: 'peanuts' }])
  })
})

describe('Recipe List', () => {
  test.each([
    [{}, ['Curry', 'Larb', 'Satay']],
    [{ tagId: 'main' }, ['Curry', 'Satay']],
    [{ query: 'spring onions' }, ['Larb']],
  ])('opened with %j lists %j', async (params, expectedNames) => {
    await renderApp('RecipeList', { catalog, params })

    expect(getListedNames()).toEqual(expectedNames)
  })

  test.each([
    [{ tagId: 'salad' }, '1 recipe. Sort: A to Z'],
    [{ query: 'larb' }, '1 recipe. Sort: Best match'],
  ])('opened with %j reads "%s"', async (params, name) => {
    await renderApp('RecipeList', { catalog, params })

    expect(screen.getByRole('button', { name })).toBeOnTheScreen()
  })

  test('says how many recipes are hidden', async () => {
    await renderApp('RecipeList', { catalog, params: {}, stored: { exclusions: [excludeIngredient('chili')] } })

    expect(screen.getByText('1 hidden')).toBeOnTheScreen()
  })

  test('drops the category title when a second course is selected', async () => {
    await renderApp('RecipeList', { catalog, params: { tagId: 'main' } })
    await pressButton('Refine')

    await pressControl('checkbox', 'Salad, 1 recipe')

    expect(screen.getByRole('heading', { name: 'Recipes' })).toBeOnTheScreen()
  })
})

describe('exclusions on other screens', () => {
  test('the sheet of a notice stays open when the last exclusion is removed', async () => {
    await renderApp('Home', { catalog, stored: { exclusions: [excludeTag('peanuts')] } })
    await pressButton('Edit exclusions')

    await pressButton('Stop excluding peanuts')

    expect(screen.getByRole('checkbox', { name: 'Peanuts' })).not.toBeChecked()
  })
})
