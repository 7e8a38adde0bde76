import { getCalendars } from 'expo-localization'

export const locale = {
  /** @returns {number} 0 for Sunday to 6 for Saturday; expo-localization counts from 1. */
  getFirstWeekday: () => (getCalendars()[0].firstWeekday ?? 1) - 1,
}
