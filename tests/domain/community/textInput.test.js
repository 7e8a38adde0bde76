import { extractCode } from '../../../app/domain/community/signInCode'
import { validateDisplayName, validateReason } from '../../../app/domain/community/validateText'

test.each([
  ['012', '012'],
  ['012 345', '012345'],
  ['012-345\n', '012345'],
  ['０１２３４５', '012345'],
  ['0123456', '012345'],
  ['Valid for 10 minutes: 012345', '012345'],
])('reads the code in %j as %s', (text, expectedCode) => {
  expect(extractCode(text)).toBe(expectedCode)
})

test.each([
  ['Jo', undefined],
  ['', 'Enter the name to show on your recipes.'],
  ['J', 'Use at least 2 characters.'],
  ['J'.repeat(41), 'Use at most 40 characters. This has 41.'],
])('validates the display name %j', (displayName, expectedMessage) => {
  expect(validateDisplayName(displayName)).toBe(expectedMessage)
})

test('refuses a reason over the limit of the server', () => {
  expect(validateReason('a'.repeat(501))).toBe('Use at most 500 characters. This has 501.')
})
