import { BottomSheetTextInput } from '@gorhom/bottom-sheet'
import { useState } from 'react'
import { Keyboard } from 'react-native'
import { getTagsInGroup } from '../../domain/catalog'
import { getExclusionLabel } from '../../domain/exclusions/describeExclusions'
import { useExclusions } from '../../hooks/exclusions/useExclusions'
import { useCatalog } from '../../hooks/useCatalog'
import * as colors from '../../style/colors'
import { ChipGroup, ToggleChip } from '../core/Chip'
import { Notice } from '../core/Notice'
import { SearchField } from '../core/SearchField'
import { LabeledSection } from '../core/Section'
import { Text } from '../core/Text'
import { ExclusionCard } from './ExclusionCard'
import { ExclusionSuggestions } from './ExclusionSuggestions'

const OFTEN_AVOIDED = ['chili', 'pork', 'alcohol', 'cilantro', 'onion', 'garlic', 'mushroom', 'tomato'].map(value => ({
  kind: 'ingredient',
  value,
}))

function ExclusionChips({ options }) {
  const catalog = useCatalog()
  const { isExcluded, addExclusion, removeExclusionWithUndo } = useExclusions()

  return (
    <ChipGroup>
      {options.map(exclusion => (
        <ToggleChip
          key={exclusion.value}
          label={getExclusionLabel(exclusion, catalog)}
          isSelected={isExcluded(exclusion)}
          onPress={() => (isExcluded(exclusion) ? removeExclusionWithUndo(exclusion) : addExclusion(exclusion))}
        />
      ))}
    </ChipGroup>
  )
}

/** The saved list comes last, so that the chips stay in position while it grows. */
function ExclusionSections() {
  const { exclusions, removeExclusionWithUndo } = useExclusions()
  const allergenTags = getTagsInGroup(useCatalog().tags, 'allergen')

  return (
    <>
      <LabeledSection label='Allergens'>
        <ExclusionChips options={allergenTags.map(tag => ({ kind: 'tag', value: tag.id }))} />
        <Text variant='caption' color={colors.textSecondary}>
          Brands differ. With an allergy, check the label too.
        </Text>
      </LabeledSection>
      <LabeledSection label='Often avoided'>
        <ExclusionChips options={OFTEN_AVOIDED} />
      </LabeledSection>
      <LabeledSection label='Always hidden'>
        {exclusions.map(exclusion => (
          <ExclusionCard
            key={`${exclusion.kind}:${exclusion.value}`}
            exclusion={exclusion}
            onRemove={() => removeExclusionWithUndo(exclusion)}
          />
        ))}
        {exclusions.length === 0 && (
          <Notice icon='eye-off-outline'>
            Nothing yet. What you exclude, and anything made from it, is hidden when you browse or search. Bookmarks and
            planned meals stay, with a warning.
          </Notice>
        )}
      </LabeledSection>
    </>
  )
}

/** The content of a tall Sheet that adds and removes exclusions. */
export function ExclusionsEditor() {
  const { addExclusion } = useExclusions()
  const [text, setText] = useState('')

  async function handleSelect(exclusion) {
    if (await addExclusion(exclusion)) {
      setText('')
      Keyboard.dismiss()
    }
  }

  return (
    <>
      <SearchField
        Input={BottomSheetTextInput}
        label='Ingredient or tag to hide'
        placeholder='Ingredient or tag to hide'
        value={text}
        onChangeText={setText}
      />
      {text.trim() === '' ? <ExclusionSections /> : <ExclusionSuggestions text={text} onSelect={handleSelect} />}
    </>
  )
}
