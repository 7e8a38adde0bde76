import { StyleSheet, View } from 'react-native'
import { getCorrectedQuery } from '../../domain/search/describeResult'
import { getFilterLabel, removeFilter } from '../../domain/search/filters'
import { useCatalog } from '../../hooks/useCatalog'
import * as colors from '../../style/colors'
import * as spacing from '../../style/spacing'
import { ChipGroup, RemovableChip } from '../core/Chip'
import { Notice } from '../core/Notice'
import { Span, Text } from '../core/Text'
import { SearchToolbar } from './SearchToolbar'
import { SortButton } from './SortButton'

function FilterChips({ search }) {
  const catalog = useCatalog()

  return (
    <ChipGroup style={styles.spaced}>
      {search.activeFilters.map(filter => (
        <RemovableChip
          key={`${filter.facet}:${filter.value}`}
          label={getFilterLabel(filter, catalog)}
          onRemove={() => search.changeCriteria({ filters: removeFilter(search.criteria.filters, filter) })}
        />
      ))}
    </ChipGroup>
  )
}

/** @param {{ search: import('../../hooks/search/useSearch').Search }} props children come first. */
export function ResultsHeader({ search, children }) {
  const { criteria, result } = search
  const correctedQuery = result.recipes.length > 0 && getCorrectedQuery(result)

  return (
    <View style={styles.header}>
      {children}
      {search.activeFilters.length > 0 && <FilterChips search={search} />}
      {result.unknownNegations.map(text => (
        <Notice key={text} tone='warning' icon='alert-outline' style={styles.spaced}>
          We don’t know “{text}”, so no recipe was left out for it. Try the name of an ingredient.
        </Notice>
      ))}
      <SearchToolbar search={search}>
        <SortButton
          recipeCount={result.recipes.length}
          sortOrder={criteria.sortOrder}
          onChange={sortOrder => search.changeCriteria({ sortOrder })}
        />
      </SearchToolbar>
      {correctedQuery && (
        <Text variant='caption' color={colors.textSecondary}>
          Showing results for{' '}
          <Span isBold color={colors.textPrimary}>
            {correctedQuery}
          </Span>
        </Text>
      )}
    </View>
  )
}

const styles = StyleSheet.create({
  header: { gap: spacing.sm, paddingVertical: spacing.sm },
  spaced: { marginTop: spacing.xs },
})
