import { useState } from 'react'
import { Button } from '../core/Button'
import { AddToPlanSheet } from './AddToPlanSheet'

export function AddToPlanButton({ recipe, servings, style }) {
  const [isOpen, setIsOpen] = useState(false)

  return (
    <>
      <Button
        variant='secondary'
        icon='calendar-plus'
        label='Add to plan'
        style={style}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && <AddToPlanSheet recipe={recipe} initialServings={servings} onClose={() => setIsOpen(false)} />}
    </>
  )
}
