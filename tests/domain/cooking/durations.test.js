import { findDurations } from '../../../app/domain/cooking/durations'

test.each([
  ['simmer 5-10 minutes', [300]],
  ['simmer 5 to 7 minutes', [300]],
  ['simmer 5 – 7 mins', [300]],
  ['simmer 5 or 6 minutes', [300]],
  ['bake 45 minutes to 1 hour', [2700]],
  ['bake 1 hour 30 minutes to 2 hours', [5400]],
  ['bake 45 minutes to 1 hour 15 minutes', [2700]],
  ['bake 1 hour to 1 hour 15 minutes', [3600]],
  ['1 hour 30 minutes', [5400]],
  ['1 hr and 15 min', [4500]],
  ['1h30', [5400]],
  ['1h 30m', [5400]],
  ['1 h 30 minutes', [5400]],
  ['1½ hours', [5400]],
  ['1 1/2 hours', [5400]],
  ['1-1/2 hours', [5400]],
  ['1,5 hours', [5400]],
  ['1.5 HRS', [5400]],
  ['45 seconds', [45]],
  ['10mins', [600]],
  ['a 10-minute rest', [600]],
  ['5 more minutes', [300]],
  ['Forty-five minutes', [2700]],
  ['fourteen minutes', [840]],
  ['half an hour', [1800]],
  ['an hour and a half', [5400]],
  ['two and a half hours', [9000]],
  ['stir for a minute', [60]],
  ['smoke for up to 6 hours', [21600]],
  ['Sear 3 minutes a side. Rest 5 minutes.', [180, 300]],
  ['Braise for 2 hours. 10 minutes before serving, add the peas.', [7200, 600]],
  ['simmer 1 hour, stirring every 10 minutes', [3600]],
  ['chill 2 hours or up to 24 hours', [7200]],
  ['bake 40 minutes, uncovered for the last 10 minutes', [2400]],
])('finds in "%s" the durations %j', (text, expectedSeconds) => {
  expect(findDurations(text).map(duration => duration.durationSec)).toEqual(expectedSeconds)
})

test.each([
  '2 cm cubes',
  'add 2 minced cloves and 3 habaneros',
  'heat a second pan',
  'cut into 4 sections',
  'chill overnight',
  'wait 0 minutes',
  'wait 1/0 hours',
  'age for 9999 hours',
])('finds no duration in "%s"', text => {
  expect(findDurations(text)).toEqual([])
})

test('spans the whole range', () => {
  expect(findDurations('Boil for 5 to 7 minutes.')).toMatchObject([{ startIndex: 9, endIndex: 23 }])
})

test.each([
  ['Cover and simmer on low for 5 minutes.', 'simmer'],
  ['Stir-fry the garlic for 30 seconds.', 'stir-fry'],
  ['Gently whisk the eggs for 1 minute.', 'whisk'],
  ['Toss with the salt and leave for 10 minutes.', 'rest'],
  ['Let the bowls rest for 3 minutes.', 'rest'],
  ['Beat the rest of the butter and brown sugar for 3 minutes.', 'beat'],
  ['1. Sear for 2 minutes.', 'sear'],
  ['Sear the beef. Let the pressure fall, about 15 minutes.', null],
])('names the timer of "%s" %s', (text, expectedVerb) => {
  expect(findDurations(text)[0].verb).toBe(expectedVerb)
})
