import { useState } from 'react'
import { StyleSheet, View } from 'react-native'
import { formatIngredientRow } from '../../domain/quantity/formatIngredientRow'
import { getPurchasableRows, getRecipeLines } from '../../domain/shopping/lines'
import { formatCount } from '../../domain/text'
import { toggleItem } from '../../domain/toggleItem'
import { useShoppingAdditions } from '../../hooks/shopping/useShoppingAdditions'
import { useShoppingLines } from '../../hooks/shopping/useShoppingLines'
import { useFormatOptions } from '../../hooks/useFormatOptions'
import { Button } from '../core/Button'
import { CheckboxRow } from '../core/CheckboxRow'
import { Notice } from '../core/Notice'
import { RowGroup } from '../core/RowGroup'
import { Sheet } from '../core/Sheet'
import { TextButton } from '../core/TextButton'
import { useCloseAndRun } from '../core/useCloseAndRun'
import { AmountText } from '../recipe/AmountText'
import { ServingsStepper } from '../recipe/ServingsStepper'

function ChecklistRow({ row, scaleFactor, isChecked, onToggle }) {
  const { amount, name } = formatIngredientRow(row, { ...useFormatOptions(), scaleFactor })
  return (
    <CheckboxRow isChecked={isChecked} onToggle={onToggle}>
      <AmountText amount={amount} name={name} isDimmed={!isChecked} />
    </CheckboxRow>
  )
}

export function IngredientChecklistSheet({ recipe, initialServings, onClose }) {
  const closeAndRun = useCloseAndRun(onClose)
  const { addRecipe } = useShoppingAdditions()
  const isListed = getRecipeLines(useShoppingLines(), recipe.id).length > 0
  const [servings, setServings] = useState(initialServings)
  const [uncheckedRows, setUncheckedRows] = useState([])
  const purchasableRows = getPurchasableRows(recipe)
  const rows = purchasableRows.filter(row => !uncheckedRows.includes(row))

  function handleToggle(row) {
    setUncheckedRows(current => toggleItem(current, row))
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
          <TextButton label='Select none' onPress={() => setUncheckedRows(purchasableRows)} />
        ) : (
          <TextButton label='Select all' onPress={() => setUncheckedRows([])} />
        )}
      </View>
      <RowGroup>
        {purchasableRows.map((row, rowIndex) => (
          <ChecklistRow
            key={rowIndex}
            row={row}
            scaleFactor={servings / recipe.servings}
            isChecked={rows.includes(row)}
            onToggle={() => handleToggle(row)}
          />
        ))}
      </RowGroup>
    </Sheet>
  )
}

const styles = StyleSheet.create({
  controls: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', justifyContent: 'space-between' },
})
