import { useState } from 'react'
import { useController } from 'react-hook-form'
import { StyleSheet } from 'react-native'
import { useCatalog } from '../../hooks/useCatalog'
import * as colors from '../../style/colors'
import * as radii from '../../style/radii'
import * as spacing from '../../style/spacing'
import { ChipGroup, ToggleChip } from '../core/Chip'
import { Icon } from '../core/Icon'
import { LabeledSection } from '../core/Section'
import { Sheet } from '../core/Sheet'
import { Text } from '../core/Text'
import { TextButton } from '../core/TextButton'
import { Touchable } from '../core/Touchable'

const KIND_LABELS = { mass: 'Weight', volume: 'Volume', spoon: 'Spoons and cups', count: 'By the piece' }

function UnitSheet({ units, selectedId, onSelect, onClose }) {
  const clearButton = selectedId && <TextButton label='No unit' onPress={() => onSelect(null)} />

  return (
    <Sheet title='Unit' action={clearButton} onClose={onClose}>
      {Object.entries(KIND_LABELS).map(([kind, label]) => (
        <LabeledSection key={kind} label={label}>
          <ChipGroup>
            {units
              .filter(unit => unit.kind === kind)
              .map(({ id, spokenPluralName }) => (
                <ToggleChip
                  key={id}
                  role='radio'
                  label={spokenPluralName}
                  isSelected={id === selectedId}
                  onPress={() => onSelect(id)}
                />
              ))}
          </ChipGroup>
        </LabeledSection>
      ))}
    </Sheet>
  )
}

export function UnitField({ name, label, style }) {
  const { field, fieldState } = useController({ name })
  const { units, unitsById } = useCatalog()
  const [isSheetOpen, setIsSheetOpen] = useState(false)
  const unitName = unitsById.get(field.value)?.name

  function handleSelect(unitId) {
    setIsSheetOpen(false)
    field.onChange(unitId)
  }

  return (
    <>
      <Touchable
        aria-label={`${label}, ${unitName ?? 'none'}`}
        style={[styles.button, fieldState.invalid && styles.invalidButton, style]}
        onPress={() => setIsSheetOpen(true)}
      >
        <Text color={unitName ? colors.textPrimary : colors.textSecondary}>{unitName ?? 'Unit'}</Text>
        <Icon name='menu-down' size={20} />
      </Touchable>
      {isSheetOpen && (
        <UnitSheet
          units={units}
          selectedId={field.value}
          onSelect={handleSelect}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </>
  )
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingLeft: spacing.md,
    paddingRight: spacing.xs,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radii.container,
    backgroundColor: colors.surfaceElevated,
  },
  invalidButton: { borderColor: colors.error },
})
