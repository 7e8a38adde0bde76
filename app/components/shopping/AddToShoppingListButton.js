import { useState } from 'react'
import { Button } from '../core/Button'
import { IngredientChecklistSheet } from './IngredientChecklistSheet'

export function AddToShoppingListButton({ recipe, servings, style }) {
  const [isOpen, setIsOpen] = useState(false)

  return (
    <>
      <Button
        variant='secondary'
        icon='basket-plus-outline'
        label='Add to shopping list'
        style={style}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <IngredientChecklistSheet recipe={recipe} initialServings={servings} onClose={() => setIsOpen(false)} />
      )}
    </>
  )
}
