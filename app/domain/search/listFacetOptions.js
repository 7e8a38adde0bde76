import { getTagsInGroup } from '../catalog'
import { formatMinutes } from '../text'
import { listMaxTimeOptions } from './facets'
import { hasFilter } from './filters'

function listValues(facet, catalog, filters) {
  if (facet === 'maxTime') {
    return listMaxTimeOptions(filters).map(minutes => ({ id: minutes, name: formatMinutes(minutes) }))
  }
  return facet === 'appliance' ? catalog.appliances : getTagsInGroup(catalog.tags, facet)
}

/**
 * @param {import('./filters').Facet} facet A facet that has counts.
 * @param {object} search
 * @param {import('../catalog').Catalog} search.catalog
 * @param {import('./filters').Filters} search.filters
 * @param {import('./facets').FacetCounts} search.facetCounts
 * @returns {{ filter: import('./filters').Filter, label: string, recipeCount: number, isSelected: boolean }[]} Every
 *   value of the facet, in display order.
 */
export function listFacetOptions(facet, { catalog, filters, facetCounts }) {
  const options = listValues(facet, catalog, filters).map(({ id, name }) => {
    const filter = { facet, value: id }
    return { filter, label: name, recipeCount: facetCounts[facet][id] ?? 0, isSelected: hasFilter(filters, filter) }
  })
  // Cuisines are many, and most have no match in a narrow search, so those with the most recipes come first.
  return facet === 'cuisine' ? options.sort((first, second) => second.recipeCount - first.recipeCount) : options
}
