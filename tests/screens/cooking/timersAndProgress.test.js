import { act, fireEventAsync, screen } from '@testing-library/react-native'
import { pressButton } from '../../support/actions'
import { createFakeAdapters } from '../../support/adapters'
import { advanceTime, finishSpeech, renderCooking, setAppActive } from '../../support/cooking'
import { buildTimer, MINUTE_MS } from '../../support/cookingFactories'
import { buildCommunityRecipe, buildRecipe } from '../../support/factories'
import { renderApp } from '../../support/renderApp'

const stored = { timers: [buildTimer()] }

beforeEach(() => jest.useFakeTimers({ now: 0 }))

async function openTimerSheet() {
  await pressButton(/^Timers/)
  await screen.findByRole('heading', { name: 'Timers' })
}

async function restartApp(adapters, downtimeMs = 0) {
  await screen.unmountAsync()
  jest.setSystemTime(Date.now() + downtimeMs)
  await renderApp('Home', { adapters })
}

describe('on Recipe Detail', () => {
  const params = { recipe: buildRecipe({ steps: ['Simmer 5-10 minutes, until soft.'] }), servings: 4 }
  const pressDuration = () => fireEventAsync.press(screen.getByText('5-10 minutes'))

  test('a duration starts a timer and schedules its notification', async () => {
    const { adapters } = await renderApp('RecipeDetail', { params })

    await pressDuration()

    expect(screen.getByText('5:00')).toBeOnTheScreen()
    expect(adapters.notifications.schedule).toMatchObject([{ title: 'Simmer timer is done', deadlineMs: 300_000 }])
  })

  test('a second press does not reset the timer', async () => {
    await renderApp('RecipeDetail', { params })
    await pressDuration()
    await advanceTime(MINUTE_MS)

    await pressDuration()

    expect(screen.getByText('4:00')).toBeOnTheScreen()
  })
})

describe('the timer sheet', () => {
  test.each([
    ['Add a minute to Sear timer', [{ deadlineMs: 240_000 }]],
    ['Pause Sear timer', []],
    ['Cancel Sear timer', []],
  ])('"%s" leaves the notifications %j', async (buttonName, expectedSchedule) => {
    const { adapters } = await renderApp('Bookmarks', { stored })
    await openTimerSheet()

    await pressButton(buttonName)

    expect(adapters.notifications.schedule).toMatchObject(expectedSchedule)
  })

  test('can undo a cancellation', async () => {
    await renderApp('Bookmarks', { stored })
    await openTimerSheet()
    await pressButton('Cancel Sear timer')

    await pressButton('Undo')

    expect(screen.getByRole('button', { name: 'Timers. Sear timer: 3 minutes left.' })).toBeOnTheScreen()
  })

  test('warns when notifications are off', async () => {
    const adapters = createFakeAdapters()
    adapters.notifications.isGranted = false
    await renderApp('Bookmarks', { stored, adapters })

    await openTimerSheet()

    expect(screen.getByRole('alert')).toHaveTextContent(/only ring while Braise is open/)
  })
})

describe('at its deadline, a timer', () => {
  test('speaks and vibrates on any screen', async () => {
    const { adapters } = await renderApp('Bookmarks', { stored })

    await advanceTime(3 * MINUTE_MS)

    expect(adapters.speech.getSpokenTexts()).toEqual(['Sear timer for Seared Steak is done.'])
    expect(adapters.haptics.signalAlert).toHaveBeenCalledTimes(1)
  })

  test('shows its alert when speech fails', async () => {
    const { adapters } = await renderApp('Bookmarks', { stored })
    await advanceTime(3 * MINUTE_MS)

    await act(async () => adapters.speech.failUtterance())

    expect(screen.getByText('Sear timer for Seared Steak is done.')).toBeOnTheScreen()
  })

  test('does not speak in the background', async () => {
    const { adapters } = await renderApp('Bookmarks', { stored })
    await setAppActive(adapters, false)

    await advanceTime(3 * MINUTE_MS)

    expect(adapters.speech.getSpokenTexts()).toEqual([])
  })

  test('interrupts a sentence, which is then read again', async () => {
    const adapters = await renderCooking({ stored })
    await pressButton('Next')

    await advanceTime(3 * MINUTE_MS)
    await finishSpeech(adapters)

    expect(adapters.speech.getSpokenTexts().slice(1)).toEqual([
      'Step 2. Sear for 3 minutes.',
      'Sear timer for Seared Steak is done.',
      'Step 2. Sear for 3 minutes.',
    ])
  })
})

describe('after a restart', () => {
  test('timers of 90 and 12 minutes have 85 and 7 left when 5 have passed', async () => {
    const recipe = buildCommunityRecipe({ steps: ['Braise for 90 minutes. Boil for 12 minutes.'] })
    const adapters = await renderCooking({ recipe })
    await pressButton(/braise timer/)
    await pressButton(/boil timer/)

    await restartApp(adapters, 5 * MINUTE_MS)
    await openTimerSheet()

    expect(screen.getByRole('timer', { name: /^Braise/ })).toHaveTextContent(/1:25:00/)
    expect(screen.getByRole('timer', { name: /^Boil/ })).toHaveTextContent(/7:00/)
  })

  test('Home continues at the same step, servings and checklist', async () => {
    const adapters = await renderCooking({ servings: 6 })
    await pressButton('Next')
    await pressButton('Ingredients')
    await fireEventAsync.press(await screen.findByRole('checkbox'))
    await restartApp(adapters)

    await pressButton('Continue cooking Backyard Steak. Step 2 of 3 · 6 servings')
    await pressButton('Ingredients')

    expect(adapters.speech.getActiveTexts()).toEqual(['Step 2. Sear for 3 minutes.'])
    expect(await screen.findByRole('checkbox', { name: '750 g flank steak' })).toBeChecked()
  })

  test('a continued recipe can start over', async () => {
    const adapters = await renderCooking()
    await pressButton('Next')
    await restartApp(adapters)
    await pressButton(/^Continue cooking/)

    await pressButton('Start over')

    expect(screen.getByRole('heading', { name: 'Step 1 of 3' })).toBeOnTheScreen()
  })

  test('Home does not offer a finished recipe', async () => {
    const adapters = await renderCooking({ recipe: buildCommunityRecipe({ steps: ['Slice and serve.'] }) })
    await pressButton('Finish')

    await restartApp(adapters)

    expect(screen.queryByText('Continue cooking')).toBeNull()
  })

  test('Home can dismiss an unfinished recipe', async () => {
    await restartApp(await renderCooking())

    await pressButton('Stop cooking Backyard Steak')

    expect(screen.queryByText('Continue cooking')).toBeNull()
  })
})
