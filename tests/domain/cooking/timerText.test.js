import { buildTimerNotifications, formatSpokenDuration, formatTimerName } from '../../../app/domain/cooking/timerText'
import { buildTimer } from '../../support/cookingFactories'

test.each([
  [61, '1 minute 1 second'],
  [5400, '1 hour 30 minutes'],
])('speaks %i s as "%s"', (totalSec, expectedText) => {
  expect(formatSpokenDuration(totalSec)).toBe(expectedText)
})

test('names a timer with no verb after its step', () => {
  expect(formatTimerName(buildTimer({ verb: null, stepIndex: 2 }))).toBe('Step 3')
})

test('builds a notification for each timer that is not paused', () => {
  expect(buildTimerNotifications([buildTimer(), buildTimer({ id: 'paused', pausedAtMs: 0 })])).toEqual([
    { id: 'seared-steak:0:0', title: 'Sear timer is done', body: 'Seared Steak, step 1', deadlineMs: 180_000 },
  ])
})
