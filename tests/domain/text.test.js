import { formatClock, formatCount, formatList, formatMinutes } from '../../app/domain/text'

test.each([
  [0, '0 recipes'],
  [1, '1 recipe'],
  [2, '2 recipes'],
])('formats a count of %d as "%s"', (count, expectedText) => {
  expect(formatCount(count, 'recipe')).toBe(expectedText)
})

test.each([
  [['soy'], 'soy'],
  [['soy', 'fish'], 'soy and fish'],
  [['soy', 'fish', 'egg'], 'soy, fish and egg'],
])('formats the list %j as "%s"', (words, expectedText) => {
  expect(formatList(words)).toBe(expectedText)
})

test.each([
  [45, '45 min'],
  [120, '2 hr'],
  [90, '1 hr 30 min'],
])('formats %d minutes as "%s"', (minutes, expectedText) => {
  expect(formatMinutes(minutes)).toBe(expectedText)
})

test.each([
  [45, '0:45'],
  [300, '5:00'],
  [5400, '1:30:00'],
])('shows %i s as %s', (totalSec, expectedText) => {
  expect(formatClock(totalSec)).toBe(expectedText)
})
