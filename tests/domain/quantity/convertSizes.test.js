import { convertCookwareSizes, convertLengths } from '../../../app/domain/quantity/convertSizes'

test.each([
  ['cut into 2.5 cm cubes', 'cut into 1-inch cubes'],
  ['cut 2,5cm thick', 'cut 1 inch thick'],
  ['Roll the dough 3 mm thick.', 'Roll the dough ⅛ inch thick.'],
  ['a loaf 12 cm wide', 'a loaf 5 inches wide'],
  ['2-3 cm pieces', '¾-1¼-inch pieces'],
  ['leave 5 cm on each side', 'leave 2 inches on each side'],
  ['20 cm', '8 inches'],
  ['1/2 cm slices', '1/2 cm slices'],
])('in US units, "%s" reads "%s"', (text, expectedText) => {
  expect(convertLengths(text, 'us')).toBe(expectedText)
})

test('converts the sides and capacity of cookware to US sizes', () => {
  expect(convertCookwareSizes('33 × 23 cm dish, 6 L Dutch oven', 'us')).toBe('13 × 9-inch dish, 6-quart Dutch oven')
})

test('leaves sizes as written in metric units', () => {
  expect(convertCookwareSizes('30 cm skillet, 6 L pot', 'metric')).toBe('30 cm skillet, 6 L pot')
})
