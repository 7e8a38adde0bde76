import { toggleFilter } from '../../domain/search/filters'
import { listFacetOptions } from '../../domain/search/listFacetOptions'
import { formatCount } from '../../domain/text'
import { useCatalog } from '../../hooks/useCatalog'
import { ChipGroup, ToggleChip } from '../core/Chip'
import { Deferred } from '../core/Deferred'
import { LabeledSection } from '../core/Section'
import { FACET_TITLES } from './facetTitles'

// The sections after these are below the viewport when the sheet opens.
const INITIAL_SECTION_COUNT = 5

export function FilterSections({ filters, facetCounts, onChange }) {
  const catalog = useCatalog()

  const sections = Object.entries(FACET_TITLES).map(([facet, title]) => (
    <LabeledSection key={facet} label={title}>
      <ChipGroup>
        {listFacetOptions(facet, { catalog, filters, facetCounts }).map(
          ({ filter, label, recipeCount, isSelected }) => (
            <ToggleChip
              key={filter.value}
              aria-label={`${label}, ${formatCount(recipeCount, 'recipe')}`}
              label={label}
              count={recipeCount}
              isSelected={isSelected}
              disabled={recipeCount === 0 && !isSelected}
              onPress={() => onChange(toggleFilter(filters, filter))}
            />
          ),
        )}
      </ChipGroup>
    </LabeledSection>
  ))

  return (
    <>
      {sections.slice(0, INITIAL_SECTION_COUNT)}
      <Deferred>{sections.slice(INITIAL_SECTION_COUNT)}</Deferred>
    </>
  )
}
