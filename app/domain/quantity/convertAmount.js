import { roundQuantity } from './formatNumber'

// size is in grams or milliliters. Each list is in ascending order of size.
const MASS_UNITS = {
  metric: [
    { id: 'g', size: 1, minQuantity: 0 },
    { id: 'kg', size: 1000, minQuantity: 1 },
  ],
  us: [
    { id: 'oz', size: 28.349523125, minQuantity: 0 },
    // 450 g is 0.99 lb, and reads better as 1 lb than as 16 oz.
    { id: 'lb', size: 453.59237, minQuantity: 0.99 },
  ],
}
const VOLUME_UNITS = {
  metric: [
    { id: 'ml', size: 1, minQuantity: 0 },
    { id: 'l', size: 1000, minQuantity: 1 },
  ],
  us: [
    { id: 'tsp', size: 5, minQuantity: 0 },
    { id: 'tbsp', size: 15, minQuantity: 1 },
    { id: 'cup', size: 240, minQuantity: 0.25 },
  ],
}

function describeUnits(unitsBySystem, unitSystem) {
  return unitsBySystem[unitSystem].map(({ id, size }) => [id, { size, unitSystem, unitsBySystem }])
}

// Spoons, cups and counts are absent: they read the same in both unit systems.
const CONVERTIBLE_UNITS = new Map([
  ...describeUnits(MASS_UNITS, 'metric'),
  ...describeUnits(MASS_UNITS, 'us'),
  ...describeUnits(VOLUME_UNITS, 'metric'),
])

/** @returns {boolean} Whether an amount in unit has to be converted to be shown in unitSystem. */
export function needsConversion(unit, unitSystem) {
  return CONVERTIBLE_UNITS.has(unit) && CONVERTIBLE_UNITS.get(unit).unitSystem !== unitSystem
}

/**
 * @param {{ quantity: number, unit: string | null }} amount
 * @param {'metric' | 'us'} unitSystem
 * @returns {{ quantity: number, unit: string | null }} The amount in the largest unit of unitSystem that it fills.
 */
export function convertAmount(amount, unitSystem) {
  const sourceUnit = CONVERTIBLE_UNITS.get(amount.unit)
  if (!sourceUnit) {
    return amount
  }
  const baseQuantity = amount.quantity * sourceUnit.size
  const targetUnit = sourceUnit.unitsBySystem[unitSystem].findLast(
    ({ size, minQuantity }) => roundQuantity(baseQuantity / size) >= minQuantity,
  )
  return { quantity: baseQuantity / targetUnit.size, unit: targetUnit.id }
}
