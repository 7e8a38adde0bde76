import { act, fireEventAsync, screen } from '@testing-library/react-native'
import * as colors from '../../../app/style/colors'
import { pressButton } from '../../support/actions'
import { createFakeAdapters } from '../../support/adapters'
import { advanceTime, finishSpeech, renderCooking, setAppActive } from '../../support/cooking'
import { buildCommunityRecipe } from '../../support/factories'
import { renderApp } from '../../support/renderApp'

const AUTO_ADVANCE = { autoAdvance: true, stepDelaySec: 5 }

beforeEach(() => jest.useFakeTimers())

describe('reading', () => {
  test('speaks a sentence at a time, with symbols as words, at the chosen rate', async () => {
    const adapters = await renderCooking({ settings: { speechRate: 1.5 } })

    await finishSpeech(adapters)

    expect(adapters.speech.utterances).toMatchObject([
      { text: 'Step 1. Heat the oven to 200 degrees Celsius.', rate: 1.5 },
      { text: 'Next, dry the steak.', rate: 1.5 },
    ])
  })

  test('highlights the sentence that it speaks', async () => {
    const { speech } = await renderCooking()

    await act(async () => speech.finishUtterance())

    expect(screen.getByText('Heat the oven to 200 °C.')).toHaveStyle({ color: colors.darkTextSecondary })
    expect(screen.getByText('Next, dry the steak.')).toHaveStyle({ color: colors.darkTextPrimary })
  })

  test('stops on Pause', async () => {
    const { speech } = await renderCooking()

    await pressButton('Pause')

    expect(speech.getActiveTexts()).toEqual([])
  })

  test('resumes at the interrupted sentence', async () => {
    const { speech } = await renderCooking()
    await act(async () => speech.finishUtterance())
    await pressButton('Pause')

    await pressButton('Resume')

    expect(speech.getActiveTexts()).toEqual(['Next, dry the steak.'])
  })

  test('speaks one step and skips none after five quick presses of Next and a late onDone', async () => {
    const recipe = buildCommunityRecipe({ steps: Array(8).fill('Stir well.') })
    const { speech } = await renderCooking({ recipe, settings: { autoAdvance: true, stepDelaySec: 0 } })

    await pressButton('Next')
    await pressButton('Next')
    await pressButton('Next')
    await pressButton('Next')
    await pressButton('Next')
    await act(async () => speech.utterances[4].onDone())
    await advanceTime(1000)

    expect(speech.getActiveTexts()).toEqual(['Step 6. Stir well.'])
  })

  test('is paused after the background, with the wake lock held again', async () => {
    const adapters = await renderCooking()

    await setAppActive(adapters, false)
    await setAppActive(adapters, true)

    expect(adapters.speech.getActiveTexts()).toEqual([])
    expect(screen.getByRole('button', { name: 'Resume' })).toBeOnTheScreen()
    expect(adapters.wakeLock.isHeld).toBe(true)
  })

  test('goes on while the ingredient checklist is open', async () => {
    const { speech } = await renderCooking()

    await pressButton('Ingredients')
    await fireEventAsync.press(await screen.findByRole('checkbox', { name: '500 g flank steak' }))

    expect(speech.utterances).toMatchObject([{ isActive: true }])
  })

  test('gives way to a sample at the new rate', async () => {
    const { speech } = await renderCooking()
    await pressButton('Options')

    await fireEventAsync.press(await screen.findByRole('button', { name: 'Faster speech' }))
    await pressButton(/Play a sample/)

    expect(speech.utterances).toMatchObject([{ isActive: false }, { isActive: true, rate: 1.25 }])
  })

  test('is left to a screen reader when one is on', async () => {
    const adapters = createFakeAdapters()
    adapters.screenReader.setEnabled(true)
    await renderCooking({ adapters })

    await pressButton('Next')

    expect(adapters.speech.getSpokenTexts()).toEqual([])
    expect(adapters.screenReader.announce).toHaveBeenLastCalledWith('Step 2. Sear for 3 minutes.')
  })
})

test('shows the ingredients of a step at the chosen servings', async () => {
  await renderCooking({ servings: 6 })

  expect(screen.getByText('750 g flank steak')).toBeOnTheScreen()
})

test('with no speech engine, shows the steps with a notice and does not auto-advance', async () => {
  const { speech } = await renderCooking({ settings: AUTO_ADVANCE })

  await act(async () => speech.failUtterance())
  await pressButton('Next')
  await advanceTime(10_000)

  expect(screen.getByText('Sear for 3 minutes.')).toBeOnTheScreen()
  expect(screen.getByRole('alert')).toHaveTextContent(/can’t read aloud/)
})

test('Settings says when the sample cannot be spoken', async () => {
  const { adapters } = await renderApp('Settings')
  await pressButton(/Play a sample/)

  await act(async () => adapters.speech.failUtterance())

  expect(screen.getByText(/can’t read aloud/)).toBeOnTheScreen()
})

describe('auto-advance', () => {
  test('is off by default', async () => {
    await finishSpeech(await renderCooking())

    await advanceTime(60_000)

    expect(screen.getByText('Step 1 of 3')).toBeOnTheScreen()
  })

  test.each([
    [2000, 'Next step in 3 s'],
    [5000, 'Step 2 of 3'],
  ])('%i ms after a step is read, shows "%s"', async (elapsedMs, expectedText) => {
    await finishSpeech(await renderCooking({ settings: AUTO_ADVANCE }))

    await advanceTime(elapsedMs)

    expect(screen.getByText(expectedText)).toBeOnTheScreen()
  })

  test.each(['Pause', 'Options'])('waits after a press of %s', async buttonName => {
    await finishSpeech(await renderCooking({ settings: AUTO_ADVANCE }))

    await pressButton(buttonName)
    await advanceTime(10_000)

    expect(screen.getByText('Step 1 of 3')).toBeOnTheScreen()
  })

  test.each([
    [170_000, 'Next step when the timer ends'],
    [180_000, 'Step 3 of 3'],
  ])('5 s after a 3-minute timer has run for %i ms, shows "%s"', async (elapsedMs, expectedText) => {
    const adapters = await renderCooking({ settings: AUTO_ADVANCE })
    await pressButton('Next')
    await pressButton('Start 3 minutes sear timer')
    await finishSpeech(adapters)

    await advanceTime(elapsedMs)
    await finishSpeech(adapters)
    await advanceTime(5000)

    expect(screen.getByText(expectedText)).toBeOnTheScreen()
  })
})
