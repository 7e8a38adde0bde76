import { useNavigation } from '@react-navigation/native'
import { useState } from 'react'
import { getErrorMessage } from '../../domain/community/errorMessages'
import { useDataDeletion } from '../../hooks/account/useDataDeletion'
import { useSession } from '../../hooks/account/useSession'
import { ConfirmDialog } from '../core/ConfirmDialog'
import { Row } from '../core/Row'
import { RowGroup } from '../core/RowGroup'
import { LabeledSection } from '../core/Section'

const LOCAL_DATA = 'bookmarks, lists, plan, exclusions, timers, settings and drafts'
const ACCOUNT_DELETION = {
  includesAccount: true,
  label: 'Delete my account and data',
  title: 'Delete your account?',
  message: `This removes your profile and every recipe and photo you contributed, and the ${LOCAL_DATA} on this phone. It can’t be undone.`,
  confirmLabel: 'Delete everything',
}
const LOCAL_DELETION = {
  includesAccount: false,
  label: 'Erase my data on this phone',
  title: 'Erase your data?',
  message: `This removes the ${LOCAL_DATA} on this phone. It can’t be undone.`,
  confirmLabel: 'Erase everything',
}

function DeletionDialog({ scope, onCancel }) {
  const { includesAccount, title, message, confirmLabel } = scope
  const { mutate: deleteData, isPending, error } = useDataDeletion()

  return (
    <ConfirmDialog
      title={title}
      message={message}
      requiredWord='DELETE'
      confirmLabel={confirmLabel}
      error={error && getErrorMessage(error)}
      isLoading={isPending}
      onConfirm={() => deleteData({ includesAccount })}
      onCancel={onCancel}
    />
  )
}

export function DataSetting() {
  const navigation = useNavigation()
  const scope = useSession().profile ? ACCOUNT_DELETION : LOCAL_DELETION
  // The dialog keeps the scope that it opened with, because a deletion signs out before it ends.
  const [dialogScope, setDialogScope] = useState(null)

  return (
    <LabeledSection label='Privacy and data'>
      <RowGroup>
        <Row icon='information-outline' label='About Braise' onPress={() => navigation.navigate('About')} />
        <Row icon='trash-can-outline' label={scope.label} isDestructive onPress={() => setDialogScope(scope)} />
      </RowGroup>
      {dialogScope && <DeletionDialog scope={dialogScope} onCancel={() => setDialogScope(null)} />}
    </LabeledSection>
  )
}
