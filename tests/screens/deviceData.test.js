import { act, screen } from '@testing-library/react-native'
import { bookmarksCollection } from '../../app/store/collections/bookmarks'
import { settingsCollection } from '../../app/store/collections/settings'
import { pressButton } from '../support/actions'
import { bundledCatalog } from '../support/catalog'
import { advanceTime } from '../support/cooking'
import { buildRecipe } from '../support/factories'
import { renderApp } from '../support/renderApp'

const WRITE_DELAY_MS = 1000
const recipeParams = { recipe: buildRecipe(), servings: 4 }

beforeEach(() => jest.useFakeTimers())

describe('while storage is slow', () => {
  function delayWrites({ storage }) {
    storage.setItem.mockImplementation(async (key, text) => {
      await new Promise(resolve => setTimeout(resolve, WRITE_DELAY_MS))
      storage.rows.set(key, text)
    })
  }

  test('two quick presses of a stepper both count', async () => {
    const { adapters, collections } = await renderApp('Settings')
    delayWrites(adapters)

    await pressButton('Faster speech')
    await pressButton('Faster speech')
    await advanceTime(2 * WRITE_DELAY_MS)

    expect(await collections.read(settingsCollection)).toMatchObject({ speechRate: 1.5 })
  })

  test('two quick presses of "Add bookmark" store one bookmark', async () => {
    const { adapters, collections } = await renderApp('RecipeDetail', { params: recipeParams })
    delayWrites(adapters)

    await pressButton('Add bookmark')
    await pressButton('Add bookmark')
    await advanceTime(2 * WRITE_DELAY_MS)

    expect(await collections.read(bookmarksCollection)).toMatchObject([{ recipeId: 'seared-steak' }])
  })
})

test('a stepper returns to the stored value after a failed write', async () => {
  const { adapters } = await renderApp('Settings')
  adapters.storage.setItem.mockRejectedValue(new Error('disk full'))

  await pressButton('Faster speech')

  expect(screen.getByText('1×')).toBeOnTheScreen()
})

describe('after a catalog update removes its item', () => {
  const catalog = {
    ...bundledCatalog,
    recipes: [buildRecipe()],
    articles: [{ ...bundledCatalog.articles[0], id: 'iron', title: 'On iron' }],
  }

  function installEmptyCatalog({ apiMock, catalogStore }) {
    const emptyLists = { recipes: [], ingredients: [], appliances: [], articles: [] }
    apiMock.onGet('/catalog/version').reply(200, { catalogVersion: 99 })
    apiMock.onGet('/catalog').reply(200, { ...catalog, ...emptyLists, catalogVersion: 99 })
    return act(() => catalogStore.update())
  }

  test.each([
    ['IngredientDetail', { ingredientId: 'soy-sauce' }, 'Soy sauce'],
    ['ApplianceDetail', { applianceId: 'wok' }, 'Wok'],
    ['Article', { articleId: 'iron' }, 'On iron'],
  ])('an open %s screen still shows it', async (routeName, params, expectedTitle) => {
    const services = await renderApp(routeName, { params, catalog })

    await installEmptyCatalog(services)

    expect(screen.getByRole('heading', { name: expectedTitle })).toBeOnTheScreen()
  })

  test('an open recipe can still be cooked', async () => {
    const services = await renderApp('RecipeDetail', { params: recipeParams, catalog })
    await installEmptyCatalog(services)

    await pressButton('Cook hands-free')

    expect(services.adapters.speech.getActiveTexts()).toEqual(['Step 1. Sear the steak.'])
  })
})
