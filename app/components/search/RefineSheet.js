import { formatCount } from '../../domain/text'
import { useExclusions } from '../../hooks/exclusions/useExclusions'
import { Button } from '../core/Button'
import { Sheet } from '../core/Sheet'
import { TabStrip } from '../core/TabStrip'
import { TextButton } from '../core/TextButton'
import { ExclusionsEditor } from '../exclusions/ExclusionsEditor'
import { FilterSections } from './FilterSections'

function formatTabLabel(title, count) {
  return count > 0 ? `${title} · ${count}` : title
}

/**
 * Filters and exclusions. Every change applies at once, so the button only closes the sheet.
 *
 * @param {{ search: import('../../hooks/search/useSearch').Search }} props
 */
export function RefineSheet({ search }) {
  const { criteria, result, filterChips, refineTab, closeRefineSheet } = search
  const { exclusions } = useExclusions()
  const isFiltersTab = refineTab === 'filters'
  const canReset = isFiltersTab && filterChips.length > 0
  const tabs = [
    { value: 'filters', label: formatTabLabel('Filters', filterChips.length) },
    { value: 'exclusions', label: formatTabLabel('Exclude', exclusions.length) },
  ]

  return (
    <Sheet
      isTall
      title='Refine'
      action={canReset && <TextButton label='Reset filters' onPress={search.resetFilters} />}
      header={<TabStrip tabs={tabs} value={refineTab} onChange={search.openRefineSheet} />}
      footer={<Button label={`Show ${formatCount(result.recipes.length, 'recipe')}`} onPress={closeRefineSheet} />}
      contentKey={refineTab}
      onClose={closeRefineSheet}
    >
      {isFiltersTab ? (
        <FilterSections
          filters={criteria.filters}
          facetCounts={result.facetCounts}
          onChange={filters => search.changeCriteria({ filters })}
        />
      ) : (
        <ExclusionsEditor />
      )}
    </Sheet>
  )
}
