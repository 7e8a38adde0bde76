import * as fc from 'fast-check'
import { searchRecipes } from '../../../app/domain'
import { listFacetOptions } from '../../../app/domain/search/listFacetOptions'
import { movePhrasesToFilters } from '../../../app/domain/search/query/parseQuery'
import { suggestCompletions } from '../../../app/domain/search/suggestions'
import { suggestRelaxations } from '../../../app/domain/search/suggestRelaxations'
import { catalog } from '../../support/catalog'
import { excludeIngredient, excludeTag, searchIndex, searchRecipeIds } from '../../support/search'

fc.configureGlobal({ seed: 20_270_109, numRuns: 200 })

const FACETS = ['diet', 'taste', 'course', 'mealTime', 'method', 'cuisine', 'appliance', 'maxTime']
const TERMS = ['beef', 'steak', 'rice', 'onions', 'garlik', 'to', 's', 'chili', 'sour cream', 'pepp']
const PHRASES = ['spicy', 'dinner', 'gluten free', 'no egg', 'without nuts', 'under 50 min', 'asian']

function listOptions(facet, facetCounts = { [facet]: {} }) {
  return listFacetOptions(facet, { catalog, filters: {}, facetCounts })
}

function buildQueryArbitrary(parts) {
  return fc.shuffledSubarray(parts, { maxLength: 2 }).map(selectedParts => selectedParts.join(' '))
}

function buildValuesArbitrary(facet) {
  const values = listOptions(facet).map(option => option.filter.value)
  return fc.subarray(values, { maxLength: facet === 'maxTime' ? 1 : 3 })
}

const facetArbitrary = fc.constantFrom(...FACETS)
const ingredientArbitrary = fc.constantFrom(...catalog.ingredients)
const exclusionArbitrary = fc.oneof(
  ingredientArbitrary.map(({ id }) => excludeIngredient(id)),
  fc.constantFrom(...catalog.tags).map(({ id }) => excludeTag(id)),
)
const filtersArbitrary = fc
  .array(
    facetArbitrary.chain(facet => fc.tuple(fc.constant(facet), buildValuesArbitrary(facet))),
    { maxLength: 3 },
  )
  .map(Object.fromEntries)
const criteriaArbitrary = fc.record({
  query: buildQueryArbitrary([...TERMS, ...PHRASES]),
  searchMode: fc.constantFrom('recipe', 'ingredient'),
  filters: filtersArbitrary,
  exclusions: fc.array(exclusionArbitrary, { maxLength: 4 }),
})
const submittedCriteriaArbitrary = criteriaArbitrary.map(criteria => movePhrasesToFilters(searchIndex, criteria))

/** The oracle walks up from an ingredient, whereas the implementation walks down from an exclusion. */
function listIngredientContents(ingredientId) {
  const { parentId, componentIds, allergens } = catalog.ingredientsById.get(ingredientId)
  const sourceIds = [parentId, ...componentIds].filter(Boolean)
  return [excludeIngredient(ingredientId), ...allergens.map(excludeTag), ...sourceIds.flatMap(listIngredientContents)]
}

function holdsAnyExclusion(recipeId, exclusions) {
  const { ingredients, cuisine, tasteTags, courseTags, methodTags, dietTags, mealTimes } =
    catalog.recipesById.get(recipeId)
  const contents = [
    ...ingredients.flatMap(row => listIngredientContents(row.ingredientId)),
    ...[cuisine, tasteTags, courseTags, methodTags, dietTags, mealTimes].flat().map(excludeTag),
  ]
  return contents.some(item => exclusions.some(({ kind, value }) => kind === item.kind && value === item.value))
}

function checkProperty(arbitraries, assertion) {
  fc.assert(fc.property(...arbitraries, assertion))
}

test('exclusions remove exactly the results that hold an excluded item', () => {
  checkProperty([criteriaArbitrary], criteria => {
    const unrestrictedIds = searchRecipeIds({ ...criteria, exclusions: [] })

    expect(searchRecipeIds(criteria)).toEqual(unrestrictedIds.filter(id => !holdsAnyExclusion(id, criteria.exclusions)))
  })
})

test('no result holds an ingredient that the query negates by any of its names', () => {
  const namedIngredientArbitrary = ingredientArbitrary.chain(({ id, name, pluralName, aliases }) =>
    fc.tuple(fc.constant(id), fc.constantFrom(name, pluralName, ...aliases)),
  )

  checkProperty([fc.constantFrom('no', 'beef without'), namedIngredientArbitrary], (negation, [ingredientId, name]) => {
    const recipeIds = searchRecipeIds({ query: `${negation} ${name}` })

    expect(recipeIds.filter(id => holdsAnyExclusion(id, [excludeIngredient(ingredientId)]))).toEqual([])
  })
})

test('the hidden count is the number of results that lifting the exclusions adds', () => {
  checkProperty([criteriaArbitrary], criteria => {
    const { recipes, hiddenCount } = searchRecipes(searchIndex, criteria)

    expect(searchRecipeIds({ ...criteria, exclusions: [] })).toHaveLength(recipes.length + hiddenCount)
  })
})

test('every facet count is the size of the result that selecting its value gives', () => {
  function countResults(criteria, { facet, value }) {
    const { diet = [] } = criteria.filters
    const values = facet === 'diet' ? [...diet, value] : [value]
    return searchRecipeIds({ ...criteria, filters: { ...criteria.filters, [facet]: values } }).length
  }

  checkProperty([submittedCriteriaArbitrary, facetArbitrary], (criteria, facet) => {
    const options = listOptions(facet, searchRecipes(searchIndex, criteria).facetCounts)

    expect(options.map(option => option.recipeCount)).toEqual(
      options.map(({ filter }) => countResults(criteria, filter)),
    )
  })
})

test('every relaxation count is the size of the result that its change gives', () => {
  function countResults(criteria, { changes, removedExclusion }) {
    const exclusions = criteria.exclusions.filter(exclusion => exclusion !== removedExclusion)
    return searchRecipeIds({ ...criteria, ...changes, exclusions }).length
  }

  checkProperty([criteriaArbitrary], criteria => {
    const relaxations = suggestRelaxations(searchIndex, criteria)

    expect(relaxations.map(({ recipeCount }) => recipeCount)).toEqual(
      relaxations.map(change => countResults(criteria, change)),
    )
  })
})

test('every completion has results', () => {
  checkProperty([criteriaArbitrary], criteria => {
    const completions = suggestCompletions(searchIndex, searchRecipes(searchIndex, criteria))

    expect(completions.filter(({ query }) => searchRecipeIds({ ...criteria, query }).length === 0)).toEqual([])
  })
})

test('turning phrases into chips does not change the results', () => {
  checkProperty([criteriaArbitrary], criteria => {
    expect(searchRecipeIds(movePhrasesToFilters(searchIndex, criteria))).toEqual(searchRecipeIds(criteria))
  })
})

test('no text makes a search throw', () => {
  const fragmentArbitrary = fc.oneof(
    fc.string({ unit: 'binary', maxLength: 4 }),
    fc.constantFrom('no', 'free', 'or', 'and', 'under', '30', 'h', ',', '-', 'beef', 'spicy', '__proto__', '½'),
  )

  checkProperty([fc.array(fragmentArbitrary)], fragments => {
    expect(() => searchRecipes(searchIndex, { query: fragments.join(' ') })).not.toThrow()
  })
})
