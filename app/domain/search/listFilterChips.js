import { getTagsInGroup } from '../catalog'
import { groupByKeys } from '../groupByKeys'
import { formatMinutes } from '../text'
import { listFilters } from './filters'

/** @typedef {{ label: string, filters: import('./filters').Filter[] }} FilterChip */

const LABEL_FORMATTERS = {
  appliance: (applianceId, catalog) => catalog.appliancesById.get(applianceId)?.name,
  cuisine: findRegionName,
  maxTime: minutes => `Up to ${formatMinutes(minutes)}`,
  minTime: minutes => `At least ${formatMinutes(minutes)}`,
  maxKcal: kcal => `Up to ${kcal} kcal`,
  minKcal: kcal => `At least ${kcal} kcal`,
  maxFat: grams => `Up to ${grams} g fat`,
  without: (text, catalog) => (catalog.tagsById.get(text)?.group === 'taste' ? `Not ${text}` : `No ${text}`),
}

/**
 * A region is a name that several cuisines share, such as "Asian".
 *
 * @returns {string | undefined} The largest region of cuisineId whose cuisines are all selected.
 */
function findRegionName(cuisineId, catalog, filters) {
  const cuisines = getTagsInGroup(catalog.tags, 'cuisine')
  const selectedRegions = [...groupByKeys(cuisines, ({ name, aliases }) => [name, ...aliases])]
    .map(([name, tags]) => ({ name, ids: tags.map(tag => tag.id) }))
    .filter(({ ids }) => ids.length > 1 && ids.includes(cuisineId) && ids.every(id => filters.cuisine.includes(id)))
  return selectedRegions.sort((first, second) => second.ids.length - first.ids.length)[0]?.name
}

function getFilterLabel({ facet, value }, catalog, filters) {
  const label = LABEL_FORMATTERS[facet]?.(value, catalog, filters) ?? catalog.tagsById.get(value)?.name
  // A catalog update can remove a tag or an appliance while it is selected.
  return label ?? 'No longer available'
}

/**
 * @param {import('./filters').Filters} filters
 * @param {import('../catalog').IndexedCatalog} catalog
 * @returns {FilterChip[]} One chip per label, such as "Spicy", "No peanuts" or "Asian", with the filters it stands for.
 */
export function listFilterChips(filters, catalog) {
  const filtersByLabel = groupByKeys(listFilters(filters), filter => [getFilterLabel(filter, catalog, filters)])
  return [...filtersByLabel].map(([label, chipFilters]) => ({ label, filters: chipFilters }))
}
