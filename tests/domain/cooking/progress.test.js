import { getInitialProgress, upsertProgress } from '../../../app/domain/cooking/progress'
import { buildProgress, MINUTE_MS } from '../../support/cookingFactories'
import { buildRecipe } from '../../support/factories'

const DAY_MS = 24 * 60 * MINUTE_MS

test('keeps one entry for each recipe, newest first', () => {
  const entries = [buildProgress({ recipeId: 'borscht' }), buildProgress({ stepIndex: 0 })]

  expect(upsertProgress(entries, buildProgress({ stepIndex: 1 }), 5)).toMatchObject([
    { recipeId: 'seared-steak', stepIndex: 1, updatedAtMs: 5 },
    { recipeId: 'borscht' },
  ])
})

test('drops expired entries when saving', () => {
  expect(upsertProgress([buildProgress({ recipeId: 'borscht' })], buildProgress(), 3 * DAY_MS)).toHaveLength(1)
})

test.each([
  ['the saved step on the next day', buildProgress(), DAY_MS, 1],
  ['the first step after three days', buildProgress(), 3 * DAY_MS, 0],
  ['the first step when the saved step no longer exists', buildProgress({ stepIndex: 2 }), 0, 0],
  ['the first step when only another recipe is saved', buildProgress({ recipeId: 'borscht' }), 0, 0],
])('starts at %s', (description, entry, nowMs, expectedStepIndex) => {
  expect(getInitialProgress([entry], buildRecipe(), nowMs).stepIndex).toBe(expectedStepIndex)
})
