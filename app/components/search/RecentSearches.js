import { useRecentSearches } from '../../hooks/search/useRecentSearches'
import { Chip, ChipGroup } from '../core/Chip'
import { Section } from '../core/Section'
import { SectionLink } from '../core/SectionLink'

export function RecentSearches({ onSubmit }) {
  const { recentSearches, clearRecentSearches } = useRecentSearches()

  if (recentSearches.length === 0) {
    return null
  }
  return (
    <Section
      title='Recent'
      accessory={<SectionLink label='Clear' aria-label='Clear recent searches' onPress={clearRecentSearches} />}
    >
      <ChipGroup>
        {recentSearches.map(search => (
          <Chip key={search.query} icon='history' label={search.query} onPress={() => onSubmit(search)} />
        ))}
      </ChipGroup>
    </Section>
  )
}
