import { useNavigation, usePreventRemove } from '@react-navigation/native'
import { useState } from 'react'
import { ConfirmDialog } from '../core/ConfirmDialog'

/** While it is mounted, leaving the screen needs a confirmation. */
export function UnsavedDraftGuard() {
  const navigation = useNavigation()
  const [blockedAction, setBlockedAction] = useState(null)

  usePreventRemove(true, ({ data }) => setBlockedAction(data.action))

  if (!blockedAction) {
    return null
  }
  return (
    <ConfirmDialog
      title='Leave without saving?'
      message='Your latest changes couldn’t be saved on this phone, and will be lost.'
      confirmLabel='Leave'
      onConfirm={() => navigation.dispatch(blockedAction)}
      onCancel={() => setBlockedAction(null)}
    />
  )
}
