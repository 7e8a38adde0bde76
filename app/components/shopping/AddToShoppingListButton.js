import { useState } from 'react'
import { Button } from '../core/Button'
import { IngredientChecklistSheet } from './IngredientChecklistSheet'

export function AddToShoppingListButton({ recipe, servings, style }) {
  const [isSheetOpen, setIsSheetOpen] = useState(false)

  return (
    <>
      <Button
        variant='secondary'
        icon='basket-plus-outline'
        label='Add to shopping list'
        style={style}
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && (
        <IngredientChecklistSheet recipe={recipe} initialServings={servings} onClose={() => setIsSheetOpen(false)} />
      )}
    </>
  )
}
