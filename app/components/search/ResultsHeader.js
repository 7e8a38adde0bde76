import { StyleSheet, View } from 'react-native'
import { getCorrectedQuery } from '../../domain/search/describeResult'
import { removeFilters } from '../../domain/search/filters'
import * as colors from '../../style/colors'
import * as spacing from '../../style/spacing'
import { ChipGroup, RemovableChip } from '../core/Chip'
import { Span, Text } from '../core/Text'
import { SearchToolbar } from './SearchToolbar'
import { SortButton } from './SortButton'
import { UnknownNegationNotices } from './UnknownNegationNotices'

function FilterChips({ search }) {
  return (
    <ChipGroup style={styles.spaced}>
      {search.filterChips.map(({ label, filters }) => (
        <RemovableChip
          key={label}
          label={label}
          onRemove={() => search.changeCriteria({ filters: removeFilters(search.criteria.filters, filters) })}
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
      {search.filterChips.length > 0 && <FilterChips search={search} />}
      <UnknownNegationNotices unknownNegations={result.unknownNegations} style={styles.spaced} />
      <SearchToolbar search={search}>
        <SortButton
          recipeCount={result.recipes.length}
          sortOrder={criteria.sortOrder}
          hasTerms={result.termMatches.length > 0}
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
