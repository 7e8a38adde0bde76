import { useController } from 'react-hook-form'
import { useCatalog } from '../../hooks/useCatalog'
import { ChipGroup, ToggleChip } from '../core/Chip'
import { FieldError } from '../core/FieldError'
import { LabeledSection } from '../core/Section'
import { FieldAnchor } from './FieldAnchor'

/** @param {{ group: 'course' | 'taste' | 'method', label: string }} props */
export function TagField({ group, label }) {
  const { field, fieldState } = useController({ name: `${group}Tags` })
  const tags = useCatalog().tags.filter(tag => tag.group === group)
  const selectedIds = field.value

  function toggleTag(tagId) {
    field.onChange(selectedIds.includes(tagId) ? selectedIds.filter(id => id !== tagId) : [...selectedIds, tagId])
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
