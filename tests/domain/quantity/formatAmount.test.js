import { formatAmount } from '../../../app/domain/quantity/formatAmount'
import { catalog } from '../../support/catalog'

const { unitsById } = catalog

test.each([
  [500, 'g', 6 / 4, '750 g'],
  [500, 'g', 5 / 4, '630 g'],
  [500, 'g', 20 / 4, '2.5 kg'],
  [499, 'g', 2, '1 kg'],
  [1.5, 'kg', 1 / 6, '250 g'],
  [1, 'cup', 2, '2 cups'],
  [3, 'tbsp', 6 / 4, '4½ tbsp'],
  [1, 'tsp', 1 / 3, '⅓ tsp'],
  [1, 'tsp', 7 / 6, '1.2 tsp'],
  [0.25, 'tsp', 1 / 8, '0.031 tsp'],
  [7, 'clove', 6 / 4, '11 cloves'],
])('scales %d %s by %d to "%s"', (quantity, unit, scaleFactor, expectedText) => {
  expect(formatAmount({ quantity, unit }, { unitsById, unitSystem: 'metric', scaleFactor }).text).toBe(expectedText)
})

test.each([
  [680, 'g', '1½ lb'],
  [450, 'g', '1 lb'],
  [100, 'g', '3.5 oz'],
  [240, 'ml', '1 cup'],
  [30, 'ml', '2 tbsp'],
  [2, 'clove', '2 cloves'],
  [6, 'tbsp', '6 tbsp'],
])('shows %d %s in US units as "%s"', (quantity, unit, expectedText) => {
  expect(formatAmount({ quantity, unit }, { unitsById, unitSystem: 'us' }).text).toBe(expectedText)
})

test('converts pounds to metric', () => {
  expect(formatAmount({ quantity: 1, unit: 'lb' }, { unitsById, unitSystem: 'metric' }).text).toBe('450 g')
})

test('does not round an amount that is neither scaled nor converted', () => {
  expect(formatAmount({ quantity: 125, unit: 'g' }, { unitsById, unitSystem: 'metric' }).text).toBe('125 g')
})

test('shows a unit that the catalog lacks', () => {
  expect(formatAmount({ quantity: 1, unit: 'dash' }, { unitsById, unitSystem: 'metric' }).text).toBe('1 dash')
})
