import { StyleSheet } from 'react-native'
import { formatCount } from '../../domain/text'
import * as colors from '../../style/colors'
import { CheckboxRow } from '../core/CheckboxRow'
import { RowGroup } from '../core/RowGroup'
import { LabeledSection } from '../core/Section'
import { Sheet } from '../core/Sheet'
import { Span, Text } from '../core/Text'

function ChecklistRow({ amount, name, note, isChecked, onToggle }) {
  return (
    <CheckboxRow isChecked={isChecked} onToggle={onToggle}>
      <Text style={isChecked && styles.checkedText}>
        {Boolean(amount) && <Span isBold>{amount} </Span>}
        {name}
        {Boolean(note) && <Span color={colors.textSecondary}>, {note}</Span>}
      </Text>
    </CheckboxRow>
  )
}

export function CookingChecklistSheet({ ingredients, servings, checkedRowIndexes, onChange, onClose }) {
  function toggleRow(rowIndex) {
    const otherIndexes = checkedRowIndexes.filter(checkedIndex => checkedIndex !== rowIndex)
    onChange(checkedRowIndexes.includes(rowIndex) ? otherIndexes : [...otherIndexes, rowIndex])
  }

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
              onToggle={() => toggleRow(rowIndex)}
            />
          ))}
        </RowGroup>
      </LabeledSection>
    </Sheet>
  )
}

const styles = StyleSheet.create({
  checkedText: { color: colors.textSecondary, textDecorationLine: 'line-through' },
})
