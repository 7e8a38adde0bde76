import { buildStepSegments } from '../../../app/domain/cooking/stepSegments'
import { buildRecipe } from '../../support/factories'

test('splits a step around its durations, with each number bound to its unit', () => {
  const recipe = buildRecipe({ steps: ['Roast at 200 °C for 1 hour. Rest 10 minutes.'] })

  expect(buildStepSegments(recipe, 'us')[0]).toMatchObject([
    { text: 'Roast at 400\u00a0°F for ' },
    { text: '1\u00a0hour', preset: { id: 'seared-steak:0:0', durationSec: 3600 } },
    { text: '. Rest ' },
    { text: '10\u00a0minutes', preset: { id: 'seared-steak:0:1', durationSec: 600 } },
    { text: '.' },
  ])
})

test('keeps a step with no duration whole', () => {
  expect(buildStepSegments(buildRecipe({ steps: ['Serve.'] }), 'metric')).toEqual([[{ text: 'Serve.' }]])
})
