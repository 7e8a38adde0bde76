import { notificationAsync, NotificationFeedbackType, selectionAsync } from 'expo-haptics'

export const haptics = {
  signalSelection: () => selectionAsync(),
  signalSuccess: () => notificationAsync(NotificationFeedbackType.Success),
  signalAlert: () => notificationAsync(NotificationFeedbackType.Warning),
}
