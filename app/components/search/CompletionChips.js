import { useMemo } from 'react'
import { StyleSheet } from 'react-native'
import { suggestCompletions } from '../../domain/search/suggestions'
import { useSearchIndex } from '../../hooks/search/useSearchIndex'
import * as spacing from '../../style/spacing'
import { Carousel } from '../core/Carousel'
import { Chip } from '../core/Chip'

/** Ingredients that complete the word being typed. onSelect receives the completed query. */
export function CompletionChips({ result, onSelect }) {
  const searchIndex = useSearchIndex()
  const completions = useMemo(() => suggestCompletions(searchIndex, result), [searchIndex, result])

  if (completions.length === 0) {
    return null
  }
  return (
    <Carousel contentContainerStyle={styles.content}>
      {completions.map(({ name, query }) => (
        <Chip
          key={name}
          icon='magnify'
          label={name}
          aria-label={`Search for ${name}`}
          onPress={() => onSelect(query)}
        />
      ))}
    </Carousel>
  )
}

const styles = StyleSheet.create({
  content: { gap: spacing.sm, paddingHorizontal: spacing.gutter, paddingTop: spacing.xs },
})
