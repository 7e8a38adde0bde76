import { useState } from 'react'
import { capitalize } from '../../domain/text'
import { Chip, ChipGroup, RemovableChip } from '../core/Chip'

const COLLAPSED_CHIP_COUNT = 8

/** A large pantry shows only its newest items until it is expanded, so that the results stay in view. */
export function PantryChips({ pantry: { items, removeItem } }) {
  const [isExpanded, setIsExpanded] = useState(false)
  const isCollapsible = items.length > COLLAPSED_CHIP_COUNT + 1
  const shownItems = isCollapsible && !isExpanded ? items.slice(-COLLAPSED_CHIP_COUNT) : items

  return (
    <ChipGroup>
      {shownItems.map(item => (
        <RemovableChip key={item.ingredientId} label={capitalize(item.name)} onRemove={() => removeItem(item)} />
      ))}
      {isCollapsible && (
        <Chip
          label={isExpanded ? 'Show fewer' : `Show all ${items.length}`}
          trailingIcon={isExpanded ? 'chevron-up' : 'chevron-down'}
          onPress={() => setIsExpanded(!isExpanded)}
        />
      )}
    </ChipGroup>
  )
}
