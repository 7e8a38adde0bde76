import * as Notifications from 'expo-notifications'
import { Linking, Platform } from 'react-native'

const CHANNEL_ID = 'timers'
const ANDROID_14_API_LEVEL = 34
// iOS rounds a date down to whole seconds and rejects one that is not in the future.
const MIN_LEAD_TIME_MS = 2000
const FOREGROUND_BEHAVIOR = {
  shouldShowBanner: true,
  shouldShowList: true,
  shouldPlaySound: true,
  shouldSetBadge: false,
}

/** @typedef {{ id: string, title: string, body: string, deadlineMs: number }} LocalNotification */

// Expo Go on Android rejects channel calls. A notification whose channel is missing uses the library's fallback channel.
function ignoreChannelError() {}

function createChannel() {
  return Notifications.setNotificationChannelAsync(CHANNEL_ID, {
    name: 'Cooking timers',
    importance: Notifications.AndroidImportance.HIGH,
    audioAttributes: { usage: Notifications.AndroidAudioUsage.ALARM },
  }).catch(ignoreChannelError)
}

async function scheduleNotification({ id, title, body, deadlineMs }) {
  if (deadlineMs - Date.now() >= MIN_LEAD_TIME_MS) {
    await Notifications.scheduleNotificationAsync({
      identifier: id,
      content: { title, body, sound: true },
      trigger: { type: Notifications.SchedulableTriggerInputTypes.DATE, date: deadlineMs, channelId: CHANNEL_ID },
    })
  }
}

async function writeSchedule(notifications) {
  await createChannel()
  await Notifications.cancelAllScheduledNotificationsAsync()
  await Promise.all(notifications.map(scheduleNotification))
}

export function createNotifications() {
  let lastWrite = Promise.resolve()
  Notifications.setNotificationHandler({ handleNotification: async () => FOREGROUND_BEHAVIOR })

  return {
    /** From Android 14, a notification can be late until the user allows exact alarms. No API here reads that setting. */
    needsAlarmPermission: Platform.OS === 'android' && Platform.Version >= ANDROID_14_API_LEVEL,

    hasPermission: async () => (await Notifications.getPermissionsAsync()).granted,

    /** A request pauses the Android activity, and reading with it, so none is made unless it can show a prompt. */
    async requestPermission() {
      const { granted, canAskAgain } = await Notifications.getPermissionsAsync()
      if (!granted && canAskAgain) {
        // Android 13 shows the prompt only once a channel exists.
        await createChannel()
        await Notifications.requestPermissionsAsync()
      }
    },

    /**
     * Replaces every scheduled notification. Calls take effect in order.
     *
     * @param {LocalNotification[]} notifications
     */
    replaceSchedule(notifications) {
      lastWrite = Promise.allSettled([lastWrite]).then(() => writeSchedule(notifications))
      return lastWrite
    },

    dismissDelivered: () => Notifications.dismissAllNotificationsAsync(),
    openSettings: () => Linking.openSettings(),
    openAlarmSettings: () => Linking.sendIntent('android.settings.REQUEST_SCHEDULE_EXACT_ALARM'),
  }
}
