import {
  extendTimer,
  getAlertDelays,
  getRemainingSec,
  getTimerStatus,
  pauseTimer,
  resumeTimer,
  sortTimers,
  startTimer,
  stopTimer,
} from '../../../app/domain/cooking/timers'
import { buildTimer, buildTimerPreset, MINUTE_MS } from '../../support/cookingFactories'

const timer = buildTimer()

test('counts down from a deadline', () => {
  const [startedTimer] = startTimer([], buildTimerPreset({ durationSec: 5400 }), 0)

  expect(getRemainingSec(startedTimer, 5 * MINUTE_MS)).toBe(5100)
})

test('starting a preset again replaces its timer', () => {
  expect(startTimer([timer], buildTimerPreset(), MINUTE_MS)).toMatchObject([{ deadlineMs: 240_000 }])
})

test('starting a preset dismisses the expired timers of its recipe only', () => {
  const timers = [timer, buildTimer({ id: 'borscht', recipeId: 'borscht' })]

  expect(startTimer(timers, buildTimerPreset({ id: 'rest' }), 4 * MINUTE_MS)).toMatchObject([
    { id: 'borscht' },
    { id: 'rest' },
  ])
})

test('expires at its deadline', () => {
  expect(getTimerStatus(timer, 3 * MINUTE_MS)).toBe('expired')
})

test('keeps its time while paused', () => {
  const [pausedTimer] = pauseTimer([timer], timer, MINUTE_MS)

  expect(getRemainingSec(pausedTimer, 60 * MINUTE_MS)).toBe(120)
})

test('cannot be paused once expired', () => {
  expect(pauseTimer([timer], timer, 4 * MINUTE_MS)).toEqual([timer])
})

test('resumes with the time that it had left', () => {
  const [resumedTimer] = resumeTimer([buildTimer({ pausedAtMs: MINUTE_MS })], timer, 60 * MINUTE_MS)

  expect(getRemainingSec(resumedTimer, 61 * MINUTE_MS)).toBe(60)
})

test.each([
  ['running', timer, MINUTE_MS, 180],
  ['paused', buildTimer({ pausedAtMs: MINUTE_MS }), 10 * MINUTE_MS, 180],
  ['expired', timer, 10 * MINUTE_MS, 60],
])('gains a minute when %s', (status, initialTimer, nowMs, expectedSec) => {
  const [extendedTimer] = extendTimer([initialTimer], initialTimer, nowMs)

  expect(getRemainingSec(extendedTimer, nowMs)).toBe(expectedSec)
})

test('stopping one timer keeps the others', () => {
  expect(stopTimer([timer, buildTimer({ id: 'other' })], timer)).toMatchObject([{ id: 'other' }])
})

test('sorts by deadline, with paused timers last', () => {
  const timers = [
    buildTimer({ id: 'paused', deadlineMs: 1, pausedAtMs: 0 }),
    buildTimer({ id: 'late', deadlineMs: 3 }),
    buildTimer({ id: 'early', deadlineMs: 2 }),
  ]

  expect(sortTimers(timers).map(({ id }) => id)).toEqual(['early', 'late', 'paused'])
})

test.each([
  [0, [10_000, 40_000, 70_000]],
  [20_000, [20_000, 50_000]],
  [600_000, []],
])('at %i ms, a deadline of 10 s alerts after %j', (nowMs, expectedDelays) => {
  expect(getAlertDelays(10_000, nowMs)).toEqual(expectedDelays)
})
