import { useState } from 'react'
import { Button } from '../core/Button'
import { Notice } from '../core/Notice'
import { Sheet } from '../core/Sheet'
import { ExclusionsEditor } from './ExclusionsEditor'

/** A Notice that opens the exclusions for editing. An empty message removes the notice but leaves its sheet open. */
export function ExclusionNotice({ message, ...noticeProps }) {
  const [isEditing, setIsEditing] = useState(false)
  const editAction = { label: 'Edit', 'aria-label': 'Edit exclusions', onPress: () => setIsEditing(true) }
  const handleClose = () => setIsEditing(false)

  return (
    <>
      {message !== '' && (
        <Notice action={editAction} {...noticeProps}>
          {message}
        </Notice>
      )}
      {isEditing && (
        <Sheet isTall title='Exclusions' footer={<Button label='Done' onPress={handleClose} />} onClose={handleClose}>
          <ExclusionsEditor />
        </Sheet>
      )}
    </>
  )
}
