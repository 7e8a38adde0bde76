import { useRef } from 'react'
import { StyleSheet, View } from 'react-native'
import * as colors from '../../style/colors'
import * as radii from '../../style/radii'
import * as spacing from '../../style/spacing'
import { HeaderSurface } from '../core/Header'
import { SearchField } from '../core/SearchField'
import { SegmentedControl } from '../core/SegmentedControl'
import { RefineButton } from './RefineButton'

const SEARCH_MODES = [
  { value: 'recipe', label: 'By recipe' },
  { value: 'ingredient', label: 'By ingredient' },
]
const PLACEHOLDERS = { recipe: 'Dish, cuisine or craving', ingredient: 'One or more ingredients' }

/** @param {{ search: import('../../hooks/search/useSearch').Search }} props */
export function SearchHeader({ search, onSubmit }) {
  const inputRef = useRef(null)
  const hasPhraseFilters = search.phraseFilters.length > 0

  function handleClear() {
    search.clearSearch()
    inputRef.current.focus()
  }

  return (
    <HeaderSurface>
      <View style={styles.controls}>
        <View style={styles.fieldRow}>
          <SearchField
            ref={inputRef}
            label='Search query'
            placeholder={hasPhraseFilters ? 'Narrow it down' : PLACEHOLDERS[search.criteria.searchMode]}
            value={search.text}
            canClear={search.text !== '' || hasPhraseFilters}
            style={styles.field}
            onChangeText={search.changeText}
            onClear={handleClear}
            onSubmitEditing={() => onSubmit({ query: search.text })}
          />
          <RefineButton search={search} backgroundColor={colors.surfaceElevated} style={styles.refineButton} />
        </View>
        <SegmentedControl
          label='Search mode'
          options={SEARCH_MODES}
          value={search.criteria.searchMode}
          onChange={searchMode => search.changeCriteria({ searchMode })}
        />
      </View>
    </HeaderSurface>
  )
}

const styles = StyleSheet.create({
  controls: { gap: spacing.sm, paddingBottom: spacing.xs },
  fieldRow: { flexDirection: 'row', gap: spacing.sm },
  field: { flex: 1 },
  refineButton: {
    width: 50,
    height: 'auto',
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radii.container,
  },
})
