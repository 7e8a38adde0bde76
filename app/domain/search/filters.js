import { isLimitFacet } from './facets'

/**
 * @typedef {'diet' | 'taste' | 'course' | 'mealTime' | 'method' | 'cuisine' | 'appliance'
 *   | 'maxTime' | 'minTime' | 'maxKcal' | 'minKcal' | 'maxFat' | 'without'} Facet
 * @typedef {{ facet: Facet, value: string | number }} Filter value is a tag id, an appliance id, a limit, or the words
 *   that follow "without".
 * @typedef {Partial<Record<Facet, (string | number)[]>>} Filters The selected values. A limit facet has at most one.
 */

/** @returns {Filter[]} */
export function listFilters(filters) {
  return Object.entries(filters).flatMap(([facet, values]) => values.map(value => ({ facet, value })))
}

export function hasFilter(filters, { facet, value }) {
  return filters[facet]?.includes(value) ?? false
}

export function isOnlyValue(filters, filter) {
  return hasFilter(filters, filter) && filters[filter.facet].length === 1
}

function addFilter(filters, { facet, value }) {
  const keptValues = isLimitFacet(facet) ? [] : (filters[facet] ?? [])
  return { ...filters, [facet]: [...new Set([...keptValues, value])] }
}

export function addFilters(filters, addedFilters) {
  return addedFilters.reduce(addFilter, filters)
}

function removeFilter(filters, { facet, value }) {
  return { ...filters, [facet]: filters[facet].filter(selectedValue => selectedValue !== value) }
}

export function removeFilters(filters, removedFilters) {
  return removedFilters.reduce(removeFilter, filters)
}

export function toggleFilter(filters, filter) {
  return hasFilter(filters, filter) ? removeFilter(filters, filter) : addFilter(filters, filter)
}
