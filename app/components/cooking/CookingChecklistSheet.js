import { StyleSheet } from 'react-native'
import { formatCount } from '../../domain/text'
import { toggleItem } from '../../domain/toggleItem'
import { CheckboxRow } from '../core/CheckboxRow'
import { RowGroup } from '../core/RowGroup'
import { LabeledSection } from '../core/Section'
import { Sheet } from '../core/Sheet'
import { AmountText } from '../recipe/AmountText'

function ChecklistRow({ amount, name, note, isChecked, onToggle }) {
  return (
    <CheckboxRow isChecked={isChecked} onToggle={onToggle}>
      <AmountText
        amount={amount}
        name={name}
        note={note}
        isDimmed={isChecked}
        style={isChecked && styles.checkedText}
      />
    </CheckboxRow>
  )
}

export function CookingChecklistSheet({ ingredients, servings, checkedRowIndexes, onChange, onClose }) {
  return (
    <Sheet title='Ingredients' onClose={onClose}>
      <LabeledSection
        label={`${formatCount(servings, 'serving')} · ${checkedRowIndexes.length} of ${ingredients.length} checked`}
      >
        <RowGroup>
          {ingredients.map((ingredient, rowIndex) => (
            <ChecklistRow
              key={rowIndex}
              {...ingredient}
              isChecked={checkedRowIndexes.includes(rowIndex)}
              onToggle={() => onChange(toggleItem(checkedRowIndexes, rowIndex))}
            />
          ))}
        </RowGroup>
      </LabeledSection>
    </Sheet>
  )
}

const styles = StyleSheet.create({
  checkedText: { textDecorationLine: 'line-through' },
})
