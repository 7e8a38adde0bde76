import { getExclusionName } from '../exclusions/describeExclusions'
import { removeFilters } from './filters'
import { listFilterChips } from './listFilterChips'
import { movePhrasesToFilters, parseQuery } from './query/parseQuery'
import { joinTokens } from './query/tokenizeQuery'
import { searchRecipes } from './searchRecipes'

/**
 * A change that yields results. It either replaces some criteria or removes one exclusion.
 *
 * @typedef {object} Relaxation
 * @property {string} label
 * @property {number} recipeCount The result size after the change.
 * @property {import('./searchRecipes').SearchCriteria} [changes]
 * @property {import('../exclusions/applyExclusions').Exclusion} [removedExclusion]
 */

// Each candidate costs a search, so a long query gets candidates for its first terms only.
const MAX_TERM_COUNT = 4

function formatTerms(terms) {
  return terms.map(alternatives => alternatives.map(({ tokens }) => joinTokens(tokens)).join(' or ')).join(' ')
}

function listSingleChanges(catalog, { query, searchMode, filters, exclusions }, terms) {
  const otherMode = searchMode === 'ingredient' ? 'recipe' : 'ingredient'
  const filterChips = listFilterChips(filters, catalog)
  const hasOtherCriteria = terms.length > 1 || filterChips.length > 0
  const removableTerms = hasOtherCriteria && terms.length <= MAX_TERM_COUNT ? terms : []

  return [
    ...filterChips.map(chip => ({
      label: `Remove “${chip.label}”`,
      changes: { query, filters: removeFilters(filters, chip.filters) },
    })),
    { label: `Search by ${otherMode}`, changes: { searchMode: otherMode } },
    ...exclusions.map(exclusion => ({
      label: `Stop excluding ${getExclusionName(exclusion, catalog)}`,
      removedExclusion: exclusion,
    })),
    ...removableTerms.map(term => ({
      label: `Remove “${formatTerms([term])}”`,
      changes: { query: formatTerms(terms.filter(otherTerm => otherTerm !== term)), filters },
    })),
  ]
}

function listBroadChanges({ query }, terms) {
  const termQueries = terms.length > 1 ? terms.slice(0, MAX_TERM_COUNT).map(term => formatTerms([term])) : []
  return [
    { label: 'Remove all filters', changes: { query, filters: {} } },
    ...[...new Set(termQueries)].map(termQuery => ({
      label: `Search for just “${termQuery}”`,
      changes: { query: termQuery, filters: {} },
    })),
  ]
}

function selectEffectiveChanges(searchIndex, criteria, candidates) {
  return candidates
    .map(candidate => {
      const exclusions = criteria.exclusions.filter(exclusion => exclusion !== candidate.removedExclusion)
      const { recipes } = searchRecipes(searchIndex, { ...criteria, ...candidate.changes, exclusions })
      return { ...candidate, recipeCount: recipes.length }
    })
    .filter(({ recipeCount }) => recipeCount > 0)
}

/**
 * @param {import('./createSearchIndex').SearchIndex} searchIndex
 * @param {Required<import('./searchRecipes').SearchCriteria>} criteria A search with no results.
 * @returns {Relaxation[]} The single changes that bring results back or, when there is none, broader ones.
 */
export function suggestRelaxations(searchIndex, criteria) {
  const explicitCriteria = movePhrasesToFilters(searchIndex, criteria)
  const { terms } = parseQuery(searchIndex, explicitCriteria.query)

  const singleChanges = listSingleChanges(searchIndex.catalog, explicitCriteria, terms)
  const relaxations = selectEffectiveChanges(searchIndex, criteria, singleChanges)
  return relaxations.length > 0
    ? relaxations
    : selectEffectiveChanges(searchIndex, criteria, listBroadChanges(explicitCriteria, terms))
}
