import * as Notifications from 'expo-notifications'
import { createNotifications } from '../../../app/adapters/cooking/notifications'
import { mockPlatform } from '../../support/platform'

jest.mock('expo-notifications', () => ({
  AndroidAudioUsage: { ALARM: 4 },
  AndroidImportance: { HIGH: 6 },
  SchedulableTriggerInputTypes: { DATE: 'date' },
  cancelAllScheduledNotificationsAsync: jest.fn(),
  dismissAllNotificationsAsync: jest.fn(),
  getPermissionsAsync: jest.fn(),
  requestPermissionsAsync: jest.fn(),
  scheduleNotificationAsync: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  setNotificationHandler: jest.fn(),
}))

const notification = { id: 'sear', title: 'Sear timer is done', body: 'Seared Steak, step 1', deadlineMs: 180_000 }
let scheduledRequests

beforeEach(() => {
  jest.useFakeTimers({ now: 0 })
  jest.resetAllMocks()
  scheduledRequests = []
  Notifications.setNotificationChannelAsync.mockResolvedValue(null)
  Notifications.scheduleNotificationAsync.mockImplementation(async request => scheduledRequests.push(request))
  Notifications.cancelAllScheduledNotificationsAsync.mockImplementation(async () => scheduledRequests.splice(0))
})

afterEach(() => jest.restoreAllMocks())

test('schedules with a typed trigger, since one with only a channel fires at once', async () => {
  await createNotifications().replaceSchedule([notification])

  expect(scheduledRequests).toEqual([
    {
      identifier: 'sear',
      content: { title: 'Sear timer is done', body: 'Seared Steak, step 1', sound: true },
      trigger: { type: 'date', date: 180_000, channelId: 'timers' },
    },
  ])
})

test('creates a high-importance Android channel', async () => {
  await createNotifications().replaceSchedule([notification])

  expect(Notifications.setNotificationChannelAsync.mock.lastCall).toMatchObject(['timers', { importance: 6 }])
})

test('schedules when the channel cannot be created, as in Expo Go on Android', async () => {
  Notifications.setNotificationChannelAsync.mockRejectedValue(new Error('NullPointerException'))

  await createNotifications().replaceSchedule([notification])

  expect(scheduledRequests).toHaveLength(1)
})

test('skips a deadline that iOS could round into the past', async () => {
  await createNotifications().replaceSchedule([{ ...notification, deadlineMs: 1999 }])

  expect(scheduledRequests).toEqual([])
})

test('applies overlapping schedules in order', async () => {
  const notifications = createNotifications()

  await Promise.all([notifications.replaceSchedule([notification]), notifications.replaceSchedule([])])

  expect(scheduledRequests).toEqual([])
})

test('schedules again after a failure', async () => {
  const notifications = createNotifications()
  Notifications.scheduleNotificationAsync.mockRejectedValueOnce(new Error('Failed to schedule'))

  await Promise.allSettled([
    notifications.replaceSchedule([notification]),
    notifications.replaceSchedule([notification]),
  ])

  expect(scheduledRequests).toHaveLength(1)
})

test('shows a banner with sound in the foreground', async () => {
  createNotifications()
  const [{ handleNotification }] = Notifications.setNotificationHandler.mock.lastCall

  expect(await handleNotification()).toMatchObject({ shouldShowBanner: true, shouldPlaySound: true })
})

test.each([
  [{ granted: false, canAskAgain: true }, 1],
  [{ granted: false, canAskAgain: false }, 0],
  [{ granted: true, canAskAgain: true }, 0],
])('with the permission %j, prompts %i times', async (permission, expectedPromptCount) => {
  Notifications.getPermissionsAsync.mockResolvedValue(permission)

  await createNotifications().requestPermission()

  expect(Notifications.requestPermissionsAsync).toHaveBeenCalledTimes(expectedPromptCount)
})

test.each([
  ['android', 34, true],
  ['android', 33, false],
  ['ios', '18.0', false],
])('on %s %s, needsAlarmPermission is %s', (os, version, expected) => {
  mockPlatform(os, version)

  expect(createNotifications().needsAlarmPermission).toBe(expected)
})

test('dismisses delivered notifications', async () => {
  await createNotifications().dismissDelivered()

  expect(Notifications.dismissAllNotificationsAsync).toHaveBeenCalled()
})
