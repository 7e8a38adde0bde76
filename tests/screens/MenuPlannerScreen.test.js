import { act, fireEventAsync, screen, userEvent } from '@testing-library/react-native'
import { enterText, pressButton, pressControl } from '../support/actions'
import { catalog } from '../support/catalog'
import { buildBookmarks, buildCommunityRecipe } from '../support/factories'
import { buildMenuPlan, buildPlanEntry } from '../support/planning'
import { renderApp } from '../support/renderApp'

const MENU_PLAN = buildMenuPlan(['2027-01-11', 'dinner', 'mongolian-beef', 2])
const MONDAY_DINNER = 'Monday dinner, Mongolian Beef, 2 servings'
const BOOKMARKS = buildBookmarks(['caramel-flan'])
const UNAVAILABLE_ENTRY = buildPlanEntry({ slot: 'lunch', recipeId: 'beef-wellington', recipeName: 'Beef Wellington' })
const HOUR_MS = 3_600_000

function renderPlanner(stored) {
  return renderApp('Planner', { stored: { menuPlan: MENU_PLAN, bookmarks: BOOKMARKS, ...stored } })
}

function findButton(name) {
  return screen.findByRole('button', { name })
}

beforeEach(() => jest.useFakeTimers({ now: new Date(2027, 0, 11, 23, 30) }))

test('shows the empty state in a week with no meals', async () => {
  await renderPlanner()

  await pressButton('Next week')

  expect(screen.getByText('Nothing planned yet')).toBeOnTheScreen()
})

test('returns to this week', async () => {
  await renderPlanner()
  await pressButton('Previous week')

  await pressButton('This week')

  expect(screen.getByText('Jan 11 – 17')).toBeOnTheScreen()
})

test('fills an empty slot from the bookmarks', async () => {
  await renderPlanner()

  await pressButton('Add Tuesday breakfast')
  await pressButton(/^Caramel Flan/)

  expect(await findButton(/^Tuesday breakfast, Caramel Flan/)).toBeOnTheScreen()
})

test("applies exclusions to the picker's search", async () => {
  await renderPlanner({ exclusions: [{ kind: 'tag', value: 'peanuts' }] })
  await pressButton('Add Tuesday breakfast')

  await userEvent.paste(await screen.findByPlaceholderText('Search recipes'), 'satay')

  expect(screen.getByText('1 recipe hidden by your exclusions')).toBeOnTheScreen()
})

test("warns of an unknown negation in the picker's search", async () => {
  await renderPlanner()
  await pressButton('Add Tuesday breakfast')

  await enterText('Search recipes', 'satay without xyzzy')

  expect(screen.getByText(/^We couldn’t filter out “xyzzy”/)).toBeOnTheScreen()
})

test('opens a recipe at the planned servings', async () => {
  await renderPlanner()

  await pressButton(MONDAY_DINNER)
  await pressButton('Open recipe')

  expect(screen.getByText('250 g')).toBeOnTheScreen()
})

test('changes the servings of a meal', async () => {
  await renderPlanner()
  await pressButton(MONDAY_DINNER)

  await pressButton('More servings')
  await pressButton('Close')

  expect(await findButton('Monday dinner, Mongolian Beef, 3 servings')).toBeOnTheScreen()
})

describe('replacing a meal', () => {
  beforeEach(async () => {
    await renderPlanner()
    await pressButton(MONDAY_DINNER)
    await pressButton('Replace recipe')
    await pressButton(/^Caramel Flan/)
  })

  test('keeps its servings', async () => {
    expect(await findButton('Monday dinner, Caramel Flan, 2 servings')).toBeOnTheScreen()
  })

  test('can be undone', async () => {
    await pressButton('Undo')

    expect(await findButton(MONDAY_DINNER)).toBeOnTheScreen()
  })
})

test('removes a meal from its sheet', async () => {
  await renderPlanner()

  await pressButton(MONDAY_DINNER)
  await pressButton('Remove from plan')

  expect(await findButton('Add Monday dinner')).toBeOnTheScreen()
})

test('removes a meal through its accessibility action', async () => {
  await renderPlanner()

  await fireEventAsync(await findButton(MONDAY_DINNER), 'accessibilityAction', {
    nativeEvent: { actionName: 'remove' },
  })

  expect(await findButton('Add Monday dinner')).toBeOnTheScreen()
})

test('adding the week twice lists the planned servings once', async () => {
  await renderPlanner()

  await pressButton('Add week to shopping list')
  await pressButton('Add week to shopping list')
  await pressButton('View')

  expect(screen.getByRole('checkbox', { name: '250 g flank steak' })).toBeOnTheScreen()
})

describe('a meal whose recipe left the catalog', () => {
  test('says so in its sheet', async () => {
    await renderPlanner({ menuPlan: [UNAVAILABLE_ENTRY] })

    await pressButton(/^Monday lunch/)

    expect(await screen.findByText('Beef Wellington is no longer in the cookbook.')).toBeOnTheScreen()
  })

  test('is reported as skipped when the week is added', async () => {
    await renderPlanner({ menuPlan: [UNAVAILABLE_ENTRY, ...MENU_PLAN] })

    await pressButton('Add week to shopping list')

    expect(screen.getByText('Added 1 of 2 meals to your list')).toBeOnTheScreen()
  })

  test('is omitted from Home', async () => {
    await renderApp('Home', { stored: { menuPlan: [UNAVAILABLE_ENTRY] } })

    expect(screen.getByText('Recipe of the day')).toBeOnTheScreen()
  })
})

test("Home shows the next day's meals after midnight", async () => {
  const menuPlan = [...MENU_PLAN, ...buildMenuPlan(['2027-01-12', 'lunch', 'beef-pho'])]
  await renderApp('Home', { stored: { menuPlan } })

  await act(async () => jest.advanceTimersByTime(HOUR_MS))

  expect(screen.getByText('Beef Pho')).toBeOnTheScreen()
  expect(screen.queryByText('Mongolian Beef')).not.toBeOnTheScreen()
})

describe('the date and meal picker of Recipe Detail', () => {
  async function openPicker(recipe) {
    const services = await renderApp('RecipeDetail', {
      params: { recipe, servings: 6 },
      stored: { menuPlan: MENU_PLAN },
    })
    await pressButton('Add to plan')
    return services
  }

  test('names the meal that an occupied slot would lose', async () => {
    await openPicker(catalog.recipesById.get('orange-beef'))

    expect(await findButton('Replace Mongolian Beef')).toBeOnTheScreen()
  })

  test('plans a community recipe that still opens after a restart', async () => {
    const { adapters } = await openPicker(buildCommunityRecipe())

    await pressControl('radio', 'Friday, Jan 15')
    await pressControl('radio', 'Lunch')
    await pressButton('Add to Friday lunch')
    await screen.unmountAsync()
    await renderApp('Planner', { adapters })
    await pressButton('Friday lunch, Backyard Steak, 6 servings')

    expect(await findButton('Open recipe')).toBeOnTheScreen()
  })
})
