import { resolveTimerCommand } from '../../../app/domain/cooking/timerCommands'
import { buildTimer, buildTimerPreset, MINUTE_MS } from '../../support/cookingFactories'

const searPreset = buildTimerPreset({ id: 'sear' })
const restPreset = buildTimerPreset({ id: 'rest', verb: 'rest' })
const searTimer = buildTimer(searPreset)
const braiseTimer = buildTimer({ id: 'braise', verb: 'braise', deadlineMs: 91 * MINUTE_MS })
const expiredTimer = buildTimer({ id: 'boil', verb: 'boil', deadlineMs: 0 })

function resolveCommand(command, context) {
  return resolveTimerCommand(command, {
    timers: [],
    presets: [searPreset, restPreset],
    lastPresetId: null,
    nowMs: MINUTE_MS,
    ...context,
  })
}

describe('start timer', () => {
  test('starts the first duration of the step', () => {
    expect(resolveCommand('startTimer')).toEqual({ targets: [searPreset], reply: 'Sear timer set for 3 minutes.' })
  })

  test('starts the second duration after the first has run', () => {
    expect(resolveCommand('startTimer', { lastPresetId: 'sear' }).targets).toEqual([restPreset])
  })

  test('returns to the first duration after the last', () => {
    expect(resolveCommand('startTimer', { lastPresetId: 'rest' }).targets).toEqual([searPreset])
  })

  test('reports a running timer instead of resetting it', () => {
    expect(resolveCommand('startTimer', { presets: [searPreset], timers: [searTimer] })).toEqual({
      targets: [],
      reply: 'Sear timer: 2 minutes left.',
    })
  })

  test('says so when the step has no duration', () => {
    expect(resolveCommand('startTimer', { presets: [] })).toEqual({ targets: [], reply: 'This step has no timer.' })
  })
})

test('restart timer repeats the duration that was started last', () => {
  expect(resolveCommand('restartTimer', { lastPresetId: 'rest' }).targets).toEqual([restPreset])
})

describe('stop timer', () => {
  test.each([
    ['an expired timer first', [searTimer, expiredTimer], [expiredTimer]],
    ['the timer of the current step', [searTimer, braiseTimer], [searTimer]],
    ['the only timer', [braiseTimer], [braiseTimer]],
    ['none of several timers from other steps', [braiseTimer, buildTimer({ id: 'other' })], []],
  ])('stops %s', (description, timers, expectedTargets) => {
    expect(resolveCommand('stopTimer', { timers }).targets).toEqual(expectedTargets)
  })

  test('says so when no timer runs', () => {
    expect(resolveCommand('stopTimer').reply).toBe('No timer is running.')
  })
})

test('time left reports every timer, soonest first', () => {
  expect(resolveCommand('timeLeft', { timers: [braiseTimer, searTimer] }).reply).toBe(
    'Sear timer: 2 minutes left. Braise timer: 1 hour 30 minutes left.',
  )
})
