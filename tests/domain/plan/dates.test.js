/** @jest-environment ./tests/support/timeZoneEnvironment.js */
import {
  formatLocalDate,
  formatSlot,
  formatWeekRange,
  getDateLabels,
  getWeekDates,
  shiftDate,
} from '../../../app/domain/plan/dates'

describe.each([
  ['America/Los_Angeles', 480],
  ['Australia/Brisbane', -600],
])('in %s', (timeZone, expectedOffsetMinutes) => {
  beforeAll(() => globalThis.setTimeZone(timeZone))

  test('Date uses the offset of the time zone', () => {
    expect(new Date('2027-01-11T00:00:00Z').getTimezoneOffset()).toBe(expectedOffsetMinutes)
  })

  test('2027-01-11 is Monday 11', () => {
    expect(getDateLabels('2027-01-11')).toEqual({
      weekday: 'Monday',
      shortWeekday: 'Mon',
      monthDay: 'Jan 11',
      day: '11',
    })
  })

  test('the week of 2027-11-07, when US daylight saving time ends, has seven distinct days', () => {
    expect(getWeekDates('2027-11-07', 0)).toEqual([
      '2027-11-07',
      '2027-11-08',
      '2027-11-09',
      '2027-11-10',
      '2027-11-11',
      '2027-11-12',
      '2027-11-13',
    ])
  })

  test('a shift across the start of US daylight saving time keeps the weekday', () => {
    expect(shiftDate('2027-03-15', -7)).toBe('2027-03-08')
  })
})

test.each([
  ['America/Los_Angeles', '2027-01-12T07:59:00Z'],
  ['Australia/Brisbane', '2027-01-10T14:00:00Z'],
])('the local date in %s at %s is 2027-01-11', (timeZone, timestamp) => {
  globalThis.setTimeZone(timeZone)

  expect(formatLocalDate(new Date(timestamp))).toBe('2027-01-11')
})

test('a week can start on a day that has no midnight', () => {
  globalThis.setTimeZone('America/Santiago')

  expect(getWeekDates('2027-09-08', 0).slice(0, 2)).toEqual(['2027-09-05', '2027-09-06'])
})

test.each([
  [0, '2027-01-10'],
  [1, '2027-01-04'],
  [6, '2027-01-09'],
])('with firstWeekday %d, the week of Sunday 2027-01-10 starts on %s', (firstWeekday, expectedDate) => {
  expect(getWeekDates('2027-01-10', firstWeekday)[0]).toBe(expectedDate)
})

test.each([
  ['2027-01-11', 'Jan 11 – 17'],
  ['2027-03-29', 'Mar 29 – Apr 4'],
  ['2027-12-27', 'Dec 27 – Jan 2, 2028'],
])('in 2027, formats the week of %s as "%s"', (date, expectedText) => {
  expect(formatWeekRange(getWeekDates(date, 1), '2027-01-09')).toBe(expectedText)
})

test('formatSlot names the weekday and the meal', () => {
  expect(formatSlot({ date: '2027-01-11', slot: 'dinner' })).toBe('Monday dinner')
})
