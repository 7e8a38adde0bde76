import { useState } from 'react'
import { Button } from '../core/Button'
import { AddToPlanSheet } from './AddToPlanSheet'

export function AddToPlanButton({ recipe, servings, style }) {
  const [isSheetOpen, setIsSheetOpen] = useState(false)

  return (
    <>
      <Button
        variant='secondary'
        icon='calendar-plus'
        label='Add to plan'
        style={style}
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && (
        <AddToPlanSheet recipe={recipe} initialServings={servings} onClose={() => setIsSheetOpen(false)} />
      )}
    </>
  )
}
