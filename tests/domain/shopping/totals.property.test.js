import * as fc from 'fast-check'
import { sumQuantities } from '../../../app/domain/shopping/lines'
import { replacePlannedLines } from '../../../app/domain/shopping/merge'
import { removeRecipe, removeRow, restoreParts } from '../../../app/domain/shopping/removal'
import { catalog } from '../../support/catalog'
import { addRecipe, buildPlanEntry, buildRecipeWith } from '../../support/planning'

// The reference model is a flat array of { lineId, recipeId, date, quantity } records that is never merged.
// Quantities are multiples of 1/8, so floating-point sums are exact in any order.

const RUN_OPTIONS = { seed: 20270111, numRuns: 500 }
const RECIPES = [
  buildRecipeWith('Satay', [1, 'tbsp', 'soy-sauce'], [500, 'g', 'flank-steak'], [30, 'ml', 'olive-oil']),
  buildRecipeWith('Salad', [1.5, 'tbsp', 'soy-sauce'], [0.5, 'whole', 'onion'], [1, 'tbsp', 'olive-oil']),
  buildRecipeWith('Noodles', [2, 'tbsp', 'soy-sauce'], [2, 'whole', 'onion'], [1, 'tbsp', 'soy-sauce']),
]
const WEEKS = [
  ['2027-01-11', '2027-01-12'],
  ['2027-01-18', '2027-01-19'],
]
const LINE_IDS = ['soy-sauce:tbsp', 'flank-steak:g', 'olive-oil:ml', 'olive-oil:tbsp', 'onion:whole']

function createRecords({ recipe, servings, date = null }) {
  return recipe.ingredients.map(({ ingredientId, quantity, unit }) => ({
    lineId: `${ingredientId}:${unit}`,
    recipeId: recipe.id,
    date,
    quantity: (quantity / recipe.servings) * servings,
  }))
}

const OPERATIONS = {
  addRecipe: {
    updateLines: (lines, { recipe, servings }) => addRecipe(lines, recipe, { servings }),
    updateRecords: (records, meal) => [...records, ...createRecords(meal)],
  },
  addWeek: {
    updateLines: (lines, { dates, meals }) =>
      replacePlannedLines(lines, {
        dates,
        meals: meals.map(({ recipe, servings, date }) => ({ recipe, entry: buildPlanEntry({ servings, date }) })),
        catalog,
      }),
    updateRecords: (records, { dates, meals }) => [
      ...records.filter(record => !dates.includes(record.date)),
      ...meals.flatMap(createRecords),
    ],
  },
  removeRecipe: {
    updateLines: (lines, { recipeId }) => removeRecipe(lines, recipeId).lines,
    updateRecords: (records, { recipeId }) => records.filter(record => record.recipeId !== recipeId),
  },
  removeLine: {
    updateLines: (lines, { lineId }) => removeRow(lines, { lineId, recipeId: null }).lines,
    updateRecords: (records, { lineId }) => records.filter(record => record.lineId !== lineId),
  },
  removeRow: {
    updateLines: (lines, row) => removeRow(lines, row).lines,
    updateRecords: (records, { lineId, recipeId }) =>
      records.filter(record => record.lineId !== lineId || record.recipeId !== recipeId),
  },
}

const mealFields = { recipe: fc.constantFrom(...RECIPES), servings: fc.integer({ min: 1, max: 20 }) }
const recipeIdArbitrary = fc.constantFrom(...RECIPES.map(recipe => recipe.id))
const lineIdArbitrary = fc.constantFrom(...LINE_IDS)

function buildOperationArbitrary(type, fields) {
  return fc.record({ type: fc.constant(type), ...fields })
}

const operationsArbitrary = fc.array(
  fc.oneof(
    buildOperationArbitrary('addRecipe', mealFields),
    ...WEEKS.map(dates =>
      buildOperationArbitrary('addWeek', {
        dates: fc.constant(dates),
        meals: fc.array(fc.record({ ...mealFields, date: fc.constantFrom(...dates) }), { maxLength: 4 }),
      }),
    ),
    buildOperationArbitrary('removeRecipe', { recipeId: recipeIdArbitrary }),
    buildOperationArbitrary('removeLine', { lineId: lineIdArbitrary }),
    buildOperationArbitrary('removeRow', { lineId: lineIdArbitrary, recipeId: recipeIdArbitrary }),
  ),
  { maxLength: 30, size: 'max' },
)

function applyOperations(operations, methodName) {
  return operations.reduce((state, operation) => OPERATIONS[operation.type][methodName](state, operation), [])
}

function getLineTotals(lines) {
  return lines.map(line => [line.id, sumQuantities(line.recipeQuantities)])
}

function getRecordTotals(records) {
  const addRecord = (totals, { lineId, quantity }) => ({ ...totals, [lineId]: (totals[lineId] ?? 0) + quantity })
  return Object.entries(records.reduce(addRecord, {}))
}

test('any sequence of additions and removals leaves one line per ingredient and unit, with the expected total', () => {
  const property = fc.property(operationsArbitrary, operations => {
    const lines = applyOperations(operations, 'updateLines')
    const records = applyOperations(operations, 'updateRecords')

    expect(getLineTotals(lines).sort()).toEqual(getRecordTotals(records).sort())
  })

  fc.assert(property, RUN_OPTIONS)
})

test('undoing the removal of a recipe restores every total and index', () => {
  const property = fc.property(operationsArbitrary, recipeIdArbitrary, (operations, recipeId) => {
    const originalLines = applyOperations(operations, 'updateLines')
    const { lines, removedParts } = removeRecipe(originalLines, recipeId)

    expect(getLineTotals(restoreParts(lines, removedParts))).toEqual(getLineTotals(originalLines))
  })

  fc.assert(property, RUN_OPTIONS)
})
