import { applyNegations } from './applyNegations'
import { applyFilters, countMatchingRecipes } from './facets'
import { addFilters } from './filters'
import { matchTerm } from './matchTerm'
import { parseQuery } from './query/parseQuery'
import { isQueryTooLong } from './query/tokenizeQuery'
import { sortRecipes } from './sortRecipes'

/**
 * @typedef {object} SearchCriteria
 * @property {string} [query] Its recognized phrases, such as "no chili", apply as filters.
 * @property {'recipe' | 'ingredient'} [searchMode]
 * @property {import('./filters').Filters} [filters]
 * @property {import('../exclusions/applyExclusions').Exclusion[]} [exclusions]
 * @property {import('./sortRecipes').SortOrder} [sortOrder]
 *
 * @typedef {object} SearchResult
 * @property {import('../catalog').Recipe[]} recipes Empty when isQueryTooLong(query).
 * @property {import('./filters').Filters} filters The filters of the criteria and of the query's phrases, but for 'without'.
 * @property {import('./facets').FacetCounts} facetCounts
 * @property {number} hiddenCount How many more recipes the search would return without exclusions.
 * @property {string[]} unknownNegations Negated words that name nothing in the catalog.
 * @property {import('./query/segmentQuery').Segment[]} segments The parsed query.
 * @property {import('./matchTerm').TermMatches[]} termMatches One entry per term of the query.
 */

/**
 * @param {import('./createSearchIndex').SearchIndex} searchIndex
 * @param {SearchCriteria} [criteria]
 * @returns {SearchResult}
 */
export function searchRecipes(searchIndex, criteria = {}) {
  const { query = '', searchMode = 'recipe', filters = {}, exclusions = [], sortOrder = 'bestMatch' } = criteria
  const { catalog } = searchIndex
  const { segments, terms, phraseFilters } = parseQuery(searchIndex, query)
  const { without = [], ...facetFilters } = addFilters(filters, phraseFilters)

  const termMatches = terms.map(term => matchTerm(searchIndex, term, searchMode))
  const matchingRecipes = termMatches.reduce(
    (remaining, matches) => remaining.filter(recipe => matches.has(recipe)),
    isQueryTooLong(query) ? [] : catalog.recipes,
  )
  const { recipes: candidates, unknownNegations } = applyNegations(searchIndex, matchingRecipes, without)
  const visibleRecipes = searchIndex.getVisibleRecipes(exclusions)
  const visibleCandidates = candidates.filter(recipe => visibleRecipes.has(recipe))
  const hiddenCandidates = candidates.filter(recipe => !visibleRecipes.has(recipe))
  const { recipes, facetCounts } = applyFilters(visibleCandidates, facetFilters)

  return {
    recipes: sortRecipes(recipes, sortOrder, termMatches),
    filters: facetFilters,
    facetCounts,
    hiddenCount: countMatchingRecipes(hiddenCandidates, facetFilters),
    unknownNegations,
    segments,
    termMatches,
  }
}
