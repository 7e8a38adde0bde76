import { suggestRelaxations } from '../../../app/domain/search/suggestRelaxations'
import { buildIngredientRow, buildRecipe } from '../../support/factories'
import { buildSearchIndex, excludeTag } from '../../support/search'

const searchIndex = buildSearchIndex([
  buildRecipe({ name: 'Curry', tasteTags: ['spicy'], timeMin: 120 }),
  buildRecipe({ name: 'Rendang', tasteTags: ['spicy'], timeMin: 180 }),
  buildRecipe({ name: 'Satay', timeMin: 20, ingredients: [buildIngredientRow({ ingredientId: 'peanuts' })] }),
])
const defaultCriteria = { query: '', searchMode: 'recipe', filters: {}, exclusions: [] }

test.each([
  [
    'each filter that can be dropped',
    { filters: { taste: ['spicy'], maxTime: [30] } },
    [
      { label: 'Remove “Spicy”', recipeCount: 1 },
      { label: 'Remove “Up to 30 min”', recipeCount: 2 },
    ],
  ],
  [
    'a typed phrase, or the word beside it',
    { query: 'quick curry' },
    [
      { label: 'Remove “Up to 30 min”', recipeCount: 1 },
      { label: 'Remove “curry”', recipeCount: 1 },
    ],
  ],
  [
    'the exclusion that hides the match',
    { query: 'satay', exclusions: [excludeTag('egg'), excludeTag('peanuts')] },
    [{ label: 'Stop excluding peanuts', recipeCount: 1 }],
  ],
  [
    'the other search mode',
    { query: 'rendang', searchMode: 'ingredient' },
    [{ label: 'Search by recipe', recipeCount: 1 }],
  ],
  ['a region as one filter', { query: 'asian' }, [{ label: 'Remove “Asian”', recipeCount: 3 }]],
  ['the word that matches nothing', { query: 'healthy curry' }, [{ label: 'Remove “healthy”', recipeCount: 1 }]],
  [
    'all filters when no single one is enough',
    { filters: { taste: ['sweet'], course: ['soup'] } },
    [{ label: 'Remove all filters', recipeCount: 3 }],
  ],
  [
    'one word alone when removing one is not enough',
    { query: 'grandmas famous curry' },
    [{ label: 'Search for just “curry”', recipeCount: 1 }],
  ],
  ['nothing for one unknown word', { query: 'pizza' }, []],
])('offers %s', (_, criteria, expectedRelaxations) => {
  expect(suggestRelaxations(searchIndex, { ...defaultCriteria, ...criteria })).toMatchObject(expectedRelaxations)
})
