import { convertAmount, needsConversion } from './convertAmount'
import { formatDecimal, formatFraction, roundQuantity } from './formatNumber'

/** The unit of an ingredient that is counted by itself, as in "2 onions". It has no label. */
export const WHOLE_UNIT_ID = 'whole'
const DECIMAL_UNIT_IDS = ['g', 'kg', 'ml', 'l', 'oz']

/**
 * Scales, converts and rounds an amount for display. An amount that is neither scaled nor converted is not rounded.
 *
 * @param {{ quantity: number, unit: string | null }} amount
 * @param {object} options
 * @param {Map<string, import('../catalog').Unit>} options.unitsById
 * @param {'metric' | 'us'} options.unitSystem
 * @param {number} [options.scaleFactor]
 * @param {boolean} [options.isScaled] Pass true for a quantity that was scaled earlier, such as a shopping total.
 * @returns {{ text: string, numberText: string, unit: import('../catalog').Unit, isPlural: boolean }}
 */
export function formatAmount(amount, { unitsById, unitSystem, scaleFactor = 1, isScaled = scaleFactor !== 1 }) {
  const isAsWritten = !isScaled && !needsConversion(amount.unit, unitSystem)
  const shownAmount = isAsWritten
    ? amount
    : convertAmount({ quantity: amount.quantity * scaleFactor, unit: amount.unit }, unitSystem)

  const unitId = shownAmount.unit ?? WHOLE_UNIT_ID
  const shownQuantity = isAsWritten ? shownAmount.quantity : roundQuantity(shownAmount.quantity)
  const fractionText = DECIMAL_UNIT_IDS.includes(unitId) ? null : formatFraction(shownAmount.quantity)
  const numberText = fractionText ?? formatDecimal(shownQuantity)
  const isPlural = shownQuantity > 1 && numberText !== '1'

  // A community recipe can use a unit from a newer catalog than the one on this device.
  const unit = unitsById.get(unitId) ?? { id: unitId, name: unitId, pluralName: unitId }
  const text = unitId === WHOLE_UNIT_ID ? numberText : `${numberText} ${isPlural ? unit.pluralName : unit.name}`
  return { text, numberText, unit, isPlural }
}
