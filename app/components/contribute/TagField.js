import { useController } from 'react-hook-form'
import { getTagsInGroup } from '../../domain/catalog'
import { toggleItem } from '../../domain/toggleItem'
import { useCatalog } from '../../hooks/useCatalog'
import { ChipGroup, ToggleChip } from '../core/Chip'
import { FieldError } from '../core/FieldError'
import { LabeledSection } from '../core/Section'
import { FieldAnchor } from './FieldAnchor'

/** @param {{ group: 'course' | 'taste' | 'method', label: string }} props */
export function TagField({ group, label }) {
  const { field, fieldState } = useController({ name: `${group}Tags` })
  const tags = getTagsInGroup(useCatalog().tags, group)
  const selectedIds = field.value

  function toggleTag(tagId) {
    field.onChange(toggleItem(selectedIds, tagId))
  }

  return (
    <FieldAnchor path={field.name}>
      <LabeledSection label={label}>
        <ChipGroup>
          {tags.map(({ id, name }) => (
            <ToggleChip key={id} label={name} isSelected={selectedIds.includes(id)} onPress={() => toggleTag(id)} />
          ))}
        </ChipGroup>
        <FieldError message={fieldState.error?.message} />
      </LabeledSection>
    </FieldAnchor>
  )
}
