import { formatMinutes } from '../text'
import { isLimitFacet } from './facets'

/**
 * @typedef {'diet' | 'taste' | 'course' | 'mealTime' | 'method' | 'cuisine' | 'appliance'
 *   | 'maxTime' | 'minTime' | 'maxKcal' | 'minKcal' | 'maxFat' | 'without'} Facet
 * @typedef {{ facet: Facet, value: string | number }} Filter value is a tag id, an appliance id, a limit, or the words
 *   that follow "without".
 * @typedef {Partial<Record<Facet, (string | number)[]>>} Filters The selected values. A limit facet has at most one.
 */

const LABEL_FORMATTERS = {
  appliance: (applianceId, catalog) => catalog.appliancesById.get(applianceId)?.name,
  maxTime: minutes => `Up to ${formatMinutes(minutes)}`,
  minTime: minutes => `At least ${formatMinutes(minutes)}`,
  maxKcal: kcal => `Up to ${kcal} kcal`,
  minKcal: kcal => `At least ${kcal} kcal`,
  maxFat: grams => `Up to ${grams} g fat`,
  without: (text, catalog) => (catalog.tagsById.get(text)?.group === 'taste' ? `Not ${text}` : `No ${text}`),
}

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

export function removeFilter(filters, { facet, value }) {
  return { ...filters, [facet]: filters[facet].filter(selectedValue => selectedValue !== value) }
}

export function toggleFilter(filters, filter) {
  return hasFilter(filters, filter) ? removeFilter(filters, filter) : addFilter(filters, filter)
}

/** @returns {string} The text of the filter's chip, such as "Spicy", "No peanuts" or "Up to 30 min". */
export function getFilterLabel({ facet, value }, catalog) {
  const label = LABEL_FORMATTERS[facet]?.(value, catalog) ?? catalog.tagsById.get(value)?.name
  // A catalog update can remove a tag or an appliance while it is selected.
  return label ?? 'No longer available'
}
