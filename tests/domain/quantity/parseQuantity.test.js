import { parseQuantity } from '../../../app/domain/quantity/parseQuantity'

test.each([
  ['1,5', 1.5],
  ['1 1/2', 1.5],
  ['1  1/2', 1.5],
  ['1-1/2', 1.5],
  ['1½', 1.5],
  ['1 ½', 1.5],
  [' 1.5 ', 1.5],
  ['.5', 0.5],
  ['0,125', 0.125],
  ['1.125', 1.125],
  ['1/3', 1 / 3],
  ['1000', 1000],
])('parses "%s" as %d', (text, expectedQuantity) => {
  expect(parseQuantity(text)).toEqual({ quantity: expectedQuantity })
})

test('accepts blank text as no quantity', () => {
  expect(parseQuantity('  ')).toEqual({ quantity: null })
})

test.each([
  ['1,000', 'ambiguousSeparator'],
  ['1.000', 'ambiguousSeparator'],
  ['2-3', 'range'],
  ['2 to 3', 'range'],
  ['½–1', 'range'],
  ['1/0', 'zeroDenominator'],
  ['0', 'notPositive'],
  ['-2', 'notPositive'],
  ['1e3', 'notANumber'],
  ['1 000', 'notANumber'],
  ['2 cups', 'notANumber'],
  ['1.2.3', 'notANumber'],
  ['9'.repeat(21), 'notANumber'],
])('rejects "%s" with %s', (text, expectedErrorCode) => {
  expect(parseQuantity(text)).toEqual({ errorCode: expectedErrorCode })
})
