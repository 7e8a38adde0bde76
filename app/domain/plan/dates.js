import { addDays } from 'date-fns/addDays'
import { format } from 'date-fns/format'
import { parseISO } from 'date-fns/parseISO'
import { startOfWeek } from 'date-fns/startOfWeek'

// A date here is a local calendar date, "YYYY-MM-DD". parseISO reads it as local time; the Date constructor reads UTC.

export const DAYS_PER_WEEK = 7

/** @param {Date} time */
export function formatLocalDate(time) {
  return format(time, 'yyyy-MM-dd')
}

export function shiftDate(date, dayCount) {
  return formatLocalDate(addDays(parseISO(date), dayCount))
}

/**
 * @param {string} date
 * @param {number} firstWeekday 0 for Sunday to 6 for Saturday.
 * @returns {string[]} The dates of the week that contains date.
 */
export function getWeekDates(date, firstWeekday) {
  const firstDate = formatLocalDate(startOfWeek(parseISO(date), { weekStartsOn: firstWeekday }))
  return Array.from({ length: DAYS_PER_WEEK }, (_, dayIndex) => shiftDate(firstDate, dayIndex))
}

/** @returns For example { weekday: 'Monday', shortWeekday: 'Mon', monthDay: 'Jan 11', day: '11' }. */
export function getDateLabels(date) {
  const time = parseISO(date)
  return {
    weekday: format(time, 'EEEE'),
    shortWeekday: format(time, 'EEE'),
    monthDay: format(time, 'MMM d'),
    day: format(time, 'd'),
  }
}

/** @returns {string} For example "Jan 11 – 17"; with the year when the week ends in another year than today. */
export function formatWeekRange(weekDates, today) {
  const [start, end] = [parseISO(weekDates[0]), parseISO(weekDates.at(-1))]
  const endText = format(end, start.getMonth() === end.getMonth() ? 'd' : 'MMM d')
  const yearSuffix = end.getFullYear() === parseISO(today).getFullYear() ? '' : `, ${end.getFullYear()}`
  return `${format(start, 'MMM d')} – ${endText}${yearSuffix}`
}

/** @returns {string} For example "Monday dinner". */
export function formatSlot({ date, slot }) {
  return `${getDateLabels(date).weekday} ${slot}`
}
