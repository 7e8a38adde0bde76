import { useIsFocused } from '@react-navigation/native'
import { act, renderHookAsync } from '@testing-library/react-native'
import { array, assert, asyncProperty, constantFrom, nat, record } from 'fast-check'
import { AppProviders } from '../../app/AppProviders'
import { PRIMARY_PHRASES } from '../../app/domain/cooking/voiceCommands'
import { useCookingSession } from '../../app/hooks/cooking/useCookingSession'
import { preloadDeviceData } from '../../app/store/preloadDeviceData'
import { advanceTime, setAppActive } from '../support/cooking'
import { buildTimer } from '../support/cookingFactories'
import { buildRecipe, buildSettings } from '../support/factories'
import { createTestServices } from '../support/services'

jest.mock('@react-navigation/native', () => ({
  ...jest.requireActual('@react-navigation/native'),
  useIsFocused: jest.fn(),
}))

// Every sentence names its step's pan, so a spoken text shows which step it belongs to.
const recipe = buildRecipe({
  steps: [0, 1, 2, 3].map(stepIndex => `Heat pan ${stepIndex}. Sear in pan ${stepIndex} for 5 seconds.`),
})
const settings = buildSettings({ autoAdvance: true, stepDelaySec: 0, voiceCommands: true })
const CONTROLS = ['next', 'back', 'repeat', 'pause', 'resume']

const pickItem = (items, choice) => items[choice % items.length]

const EVENT_HANDLERS = {
  control: ({ hook }, choice) => act(async () => hook.result.current.controlPlayback(pickItem(CONTROLS, choice))),
  phrase: ({ speechRecognition }, choice) =>
    act(async () => speechRecognition.emitResult(pickItem(PRIMARY_PHRASES, choice))),
  speechDone: ({ speech }) => act(async () => speech.settleUtterance(speech.utterances.at(-1), 'onDone')),
  lateDone: ({ speech }, choice) =>
    act(async () => speech.settleUtterance(pickItem(speech.utterances, choice), 'onDone')),
  lateError: ({ speech }, choice) =>
    act(async () => speech.settleUtterance(pickItem(speech.utterances, choice), 'onError')),
  delay: (session, choice) => advanceTime(choice * 50),
  appState: (session, choice) => setAppActive(session, choice % 4 > 0),
}

async function renderSession() {
  // This timer expires during most runs, so its alert competes with the reading.
  const timers = [buildTimer({ id: 'other-dish', deadlineMs: Date.now() + 2000 })]
  const services = createTestServices({ stored: { settings, timers } })
  await preloadDeviceData(services)
  useIsFocused.mockReturnValue(true)
  const hook = await renderHookAsync(() => useCookingSession(recipe, { servings: 4, isAutoAdvanceSuspended: false }), {
    wrapper: ({ children }) => <AppProviders services={services}>{children}</AppProviders>,
  })
  return { ...services.adapters, hook }
}

function getSpokenStepIndexes({ speech }) {
  return speech
    .getActiveTexts()
    .flatMap(text => text.match(/(?<=pan )\d/) ?? [])
    .map(Number)
}

function expectExclusiveAudio(session) {
  const { speech, speechRecognition, hook } = session
  const { stepIndex } = hook.result.current.playback

  expect(speech.getActiveTexts().length + Number(speechRecognition.isListening())).toBeLessThanOrEqual(1)
  expect(getSpokenStepIndexes(session).filter(spokenIndex => spokenIndex !== stepIndex)).toEqual([])
}

function expectResourcesReleased(session) {
  expect(getSpokenStepIndexes(session)).toEqual([])
  expect(session.speechRecognition.isListening()).toBe(false)
  expect(session.wakeLock.isHeld).toBe(false)
}

async function applyEvents(session, events, expectInvariant) {
  expectInvariant(session)
  for (const { type, choice } of events) {
    await EVENT_HANDLERS[type](session, choice)
    expectInvariant(session)
  }
}

function coverScreen({ hook }) {
  useIsFocused.mockReturnValue(false)
  return hook.rerenderAsync()
}

// speechDone is repeated so that most runs get past the reading, to where the microphone is on.
const eventType = constantFrom(...Object.keys(EVENT_HANDLERS), 'speechDone', 'speechDone', 'phrase')
const eventList = array(record({ type: eventType, choice: nat(120) }), { maxLength: 40, size: 'max' })

beforeEach(() => jest.useFakeTimers())

test.each([
  ['left', ({ hook }) => hook.unmountAsync()],
  ['covered', coverScreen],
])('in any event order, speaks one step at a time and none once the screen is %s', async (description, leaveScreen) => {
  const property = asyncProperty(eventList, eventList, async (earlierEvents, laterEvents) => {
    const session = await renderSession()

    await applyEvents(session, earlierEvents, expectExclusiveAudio)
    await leaveScreen(session)
    await applyEvents(session, laterEvents, expectResourcesReleased)
    await session.hook.unmountAsync()
  })

  await assert(property, { seed: 20270109, numRuns: 50 })
})
