import { describeCoverage, getExclusionLabel, getExclusionName } from '../../domain/exclusions/describeExclusions'
import { suggestExclusions } from '../../domain/search/suggestions'
import { formatCount } from '../../domain/text'
import { useExclusions } from '../../hooks/exclusions/useExclusions'
import { useSearchIndex } from '../../hooks/search/useSearchIndex'
import { Notice } from '../core/Notice'
import { RowGroup } from '../core/RowGroup'
import { FACET_TITLES } from '../search/facetTitles'
import { SuggestionRow } from '../search/SuggestionRow'

const GROUP_TITLES = { ...FACET_TITLES, allergen: 'Allergen' }

function describeSuggestion(exclusion, catalog) {
  const kindTitle = exclusion.kind === 'tag' ? GROUP_TITLES[catalog.tagsById.get(exclusion.value).group] : 'Ingredient'
  return `${kindTitle} · hides ${formatCount(describeCoverage(exclusion, catalog).recipeCount, 'recipe')}`
}

export function ExclusionSuggestions({ text, onSelect }) {
  const searchIndex = useSearchIndex()
  const { catalog } = searchIndex
  const { isExcluded } = useExclusions()
  const suggestions = suggestExclusions(searchIndex, text)

  if (suggestions.length === 0) {
    return <Notice icon='magnify'>No ingredient or tag goes by that name. Try another word for it.</Notice>
  }
  return (
    <RowGroup>
      {suggestions.map(({ exclusion, matchedAlias }) => (
        <SuggestionRow
          key={exclusion.value}
          aria-label={`Exclude ${getExclusionName(exclusion, catalog)}`}
          label={getExclusionLabel(exclusion, catalog) + (matchedAlias ? ` (${matchedAlias})` : '')}
          description={describeSuggestion(exclusion, catalog)}
          isAdded={isExcluded(exclusion)}
          onPress={() => onSelect(exclusion)}
        />
      ))}
    </RowGroup>
  )
}
