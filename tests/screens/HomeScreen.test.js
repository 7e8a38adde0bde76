import { screen } from '@testing-library/react-native'
import { formatLocalDate } from '../../app/domain/plan/dates'
import { pressButton } from '../support/actions'
import { bundledCatalog } from '../support/catalog'
import { buildIngredientRow, buildRecipe } from '../support/factories'
import { renderApp } from '../support/renderApp'
import { createTestServices } from '../support/services'

const UNREADABLE_ROW = 'x'.repeat(3_000_000)

describe('content', () => {
  test('opens the recipes of a category', async () => {
    await renderApp('Home')

    await pressButton(/^Desserts/)

    expect(screen.getByText('Caramel Flan')).toBeOnTheScreen()
  })

  test("opens today's plan entry at its servings", async () => {
    const date = formatLocalDate(new Date())
    const entry = { id: '1', date, slot: 'dinner', recipeId: 'beef-pho', recipeName: 'Beef Pho', servings: 9 }
    await renderApp('Home', { stored: { menuPlan: [entry] } })

    await pressButton(/Beef Pho/)

    expect(screen.getByText('9 servings')).toBeOnTheScreen()
  })

  test('never features an excluded recipe', async () => {
    const recipes = [buildRecipe({ ingredients: [buildIngredientRow({ ingredientId: 'jalapeno' })] })]
    const stored = { exclusions: [{ kind: 'ingredient', value: 'chili' }] }

    await renderApp('Home', { stored, catalog: { ...bundledCatalog, recipes } })

    expect(screen.queryByText('Seared Steak')).not.toBeOnTheScreen()
    expect(screen.getByText(/1 recipe.* hidden/)).toBeOnTheScreen()
  })
})

describe('launch', () => {
  test('does not wait for the server', async () => {
    const services = createTestServices()
    services.apiMock.onGet('/catalog/version').reply(() => new Promise(() => {}))

    await renderApp('Home', { services })

    expect(screen.getByText('Recipe of the day')).toBeOnTheScreen()
  })

  test('skips the update check while offline', async () => {
    const services = createTestServices()
    services.adapters.network.setOnline(false)

    await renderApp('Home', { services })

    expect(services.apiMock.history.get).toEqual([])
  })

  test('shows a notice when the update check fails', async () => {
    const services = createTestServices()
    services.apiMock.onGet('/catalog/version').timeout()

    await renderApp('Home', { services })

    expect(await screen.findByText(/^Couldn’t check for new recipes/)).toBeOnTheScreen()
  })

  test('names a damaged list that was reset', async () => {
    const services = createTestServices()
    services.adapters.storage.rows.set('collection:pantry', 'unparsable')

    await renderApp('Home', { services })

    expect(screen.getByRole('alert', { name: 'We couldn’t restore your pantry.' })).toBeOnTheScreen()
  })

  test('recovers from a failed read on retry', async () => {
    // React logs each error that a boundary catches.
    jest.spyOn(console, 'error').mockImplementation(() => {})
    const services = createTestServices()
    const { storage } = services.adapters
    storage.rows.set('collection:bookmarks', UNREADABLE_ROW)
    await renderApp('Home', { services })
    storage.rows.delete('collection:bookmarks')

    await pressButton('Try again')

    expect(await screen.findByText('Recipe of the day')).toBeOnTheScreen()
  })
})
