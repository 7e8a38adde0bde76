import { findDurations } from '../../../app/domain/cooking/durations'
import { formatSpokenText } from '../../../app/domain/cooking/spokenText'
import { findStepIngredients } from '../../../app/domain/cooking/stepIngredients'
import { catalog } from '../../support/catalog'

const catalogSteps = catalog.recipes.flatMap(recipe => recipe.steps)

function findUnmentionedRows(recipe) {
  const uses = findStepIngredients(recipe, catalog.ingredientsById).flat()
  return recipe.ingredients
    .filter((row, rowIndex) => !uses.some(use => use.rowIndex === rowIndex))
    .map(row => `${recipe.id}: ${row.ingredientId}`)
}

function removeDurations(step) {
  return findDurations(step).reduceRight(
    (text, { startIndex, endIndex }) => text.slice(0, startIndex) + text.slice(endIndex),
    step,
  )
}

test('every catalog ingredient row is found in a step', () => {
  expect(catalog.recipes.flatMap(findUnmentionedRows)).toEqual([])
})

test('every time in a catalog step has a timer', () => {
  expect(catalogSteps.filter(step => /\d (hour|minute|second)/.test(removeDurations(step)))).toEqual([])
})

test('no catalog step is spoken with a symbol or an abbreviated unit', () => {
  const spokenSteps = catalogSteps.map(step => formatSpokenText(step, catalog.units))

  expect(spokenSteps.filter(step => /[°/\p{No}]|\b(cm|mm|g|ml|tsp|tbsp)\b/u.test(step))).toEqual([])
})
