import { useState } from 'react'
import { StyleSheet, View } from 'react-native'
import { useServices } from '../../context/ServicesContext'
import { formatIngredientRow } from '../../domain/quantity/formatIngredientRow'
import { getRecipeLines } from '../../domain/shopping/lines'
import { formatCount } from '../../domain/text'
import { useFormatOptions } from '../../hooks/shopping/useFormatOptions'
import { useShoppingAdditions } from '../../hooks/shopping/useShoppingAdditions'
import { useShoppingLines } from '../../hooks/shopping/useShoppingLines'
import * as sizes from '../../style/sizes'
import * as spacing from '../../style/spacing'
import { Button } from '../core/Button'
import { CheckMark } from '../core/CheckMark'
import { Notice } from '../core/Notice'
import { RowGroup } from '../core/RowGroup'
import { Sheet } from '../core/Sheet'
import { TextButton } from '../core/TextButton'
import { Touchable } from '../core/Touchable'
import { useCloseAndRun } from '../core/useCloseAndRun'
import { ServingsStepper } from '../recipe/ServingsStepper'
import { AmountText } from './AmountText'

function ChecklistRow({ row, scaleFactor, isChecked, onPress }) {
  const { amount, name } = formatIngredientRow(row, { ...useFormatOptions(), scaleFactor })
  return (
    <Touchable role='checkbox' aria-checked={isChecked} style={styles.row} onPress={onPress}>
      <CheckMark isChecked={isChecked} />
      <AmountText amount={amount} name={name} isDimmed={!isChecked} style={styles.text} />
    </Touchable>
  )
}

export function IngredientChecklistSheet({ recipe, initialServings, onClose }) {
  const closeAndRun = useCloseAndRun(onClose)
  const { haptics } = useServices().adapters
  const { addRecipe } = useShoppingAdditions()
  const isListed = getRecipeLines(useShoppingLines(), recipe.id).length > 0
  const [servings, setServings] = useState(initialServings)
  const [uncheckedRows, setUncheckedRows] = useState([])
  const rows = recipe.ingredients.filter(row => !uncheckedRows.includes(row))

  function handleToggle(row) {
    haptics.signalSelection()
    setUncheckedRows(current => (current.includes(row) ? current.filter(other => other !== row) : [...current, row]))
  }

  const handleAdd = () => closeAndRun(() => addRecipe(recipe, { rows, servings }))

  const addLabel = rows.length === 0 ? 'Choose what to add' : `Add ${formatCount(rows.length, 'item')}`
  const addButton = (
    <Button icon='basket-plus-outline' label={addLabel} disabled={rows.length === 0} onPress={handleAdd} />
  )

  return (
    <Sheet title='Add to shopping list' footer={addButton} onClose={onClose}>
      {isListed && (
        <Notice tone='accent' icon='basket-check-outline'>
          This recipe is already on your list. Adding it again increases the amounts.
        </Notice>
      )}
      <View style={styles.controls}>
        <ServingsStepper servings={servings} onChange={setServings} />
        {uncheckedRows.length === 0 ? (
          <TextButton label='Select none' onPress={() => setUncheckedRows(recipe.ingredients)} />
        ) : (
          <TextButton label='Select all' onPress={() => setUncheckedRows([])} />
        )}
      </View>
      <RowGroup>
        {recipe.ingredients.map((row, rowIndex) => (
          <ChecklistRow
            key={rowIndex}
            row={row}
            scaleFactor={servings / recipe.servings}
            isChecked={rows.includes(row)}
            onPress={() => handleToggle(row)}
          />
        ))}
      </RowGroup>
    </Sheet>
  )
}

const styles = StyleSheet.create({
  controls: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', justifyContent: 'space-between' },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, minHeight: sizes.touchTarget },
  text: { flex: 1, paddingVertical: spacing.sm },
})
