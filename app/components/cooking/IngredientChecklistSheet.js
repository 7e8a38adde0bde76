import { StyleSheet } from 'react-native'
import { useServices } from '../../context/ServicesContext'
import { formatCount } from '../../domain/text'
import * as colors from '../../style/colors'
import * as sizes from '../../style/sizes'
import * as spacing from '../../style/spacing'
import { CheckMark } from '../core/CheckMark'
import { RowGroup } from '../core/RowGroup'
import { LabeledSection } from '../core/Section'
import { Sheet } from '../core/Sheet'
import { Span, Text } from '../core/Text'
import { Touchable } from '../core/Touchable'

function ChecklistRow({ amount, name, note, isChecked, onPress }) {
  return (
    <Touchable role='checkbox' aria-checked={isChecked} style={styles.row} onPress={onPress}>
      <CheckMark isChecked={isChecked} />
      <Text style={[styles.text, isChecked && styles.checkedText]}>
        {Boolean(amount) && <Span isBold>{amount} </Span>}
        {name}
        {Boolean(note) && <Span color={colors.textSecondary}>, {note}</Span>}
      </Text>
    </Touchable>
  )
}

export function IngredientChecklistSheet({ ingredients, servings, checkedRowIndexes, onChange, onClose }) {
  const { haptics } = useServices().adapters

  function toggleRow(rowIndex) {
    const otherIndexes = checkedRowIndexes.filter(checkedIndex => checkedIndex !== rowIndex)
    haptics.signalSelection()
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
              onPress={() => toggleRow(rowIndex)}
            />
          ))}
        </RowGroup>
      </LabeledSection>
    </Sheet>
  )
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, minHeight: sizes.touchTarget },
  text: { flex: 1, paddingVertical: spacing.sm },
  checkedText: { color: colors.textSecondary, textDecorationLine: 'line-through' },
})
