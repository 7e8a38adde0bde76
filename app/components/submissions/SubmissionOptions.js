import { useState } from 'react'
import { useToast } from '../../context/ToastContext'
import { getErrorMessage } from '../../domain/community/errorMessages'
import { canEdit } from '../../domain/community/submissionRows'
import { useRowDeletion } from '../../hooks/contribute/useRowDeletion'
import { ConfirmDialog } from '../core/ConfirmDialog'
import { Row } from '../core/Row'
import { RowGroup } from '../core/RowGroup'
import { Sheet } from '../core/Sheet'

function getDeletionWording({ name, status, submission }) {
  if (status === 'draft' && submission) {
    return {
      label: 'Discard changes',
      title: 'Discard your changes?',
      message: `“${name}” goes back to the version that was reviewed.`,
      result: 'Changes discarded',
    }
  }
  const source = status === 'approved' ? ' from Community' : ''
  return {
    label: 'Delete',
    title: 'Delete this recipe?',
    message: `“${name}” and its photo will be removed${source}. This can’t be undone.`,
    result: 'Recipe deleted',
  }
}

/** The menu of a SubmissionRow, and the confirmation that follows Delete. It is open while it is mounted. */
export function SubmissionOptions({ row, onOpen, onClose }) {
  const showToast = useToast()
  const deletion = useRowDeletion({ onDeleted: handleDeleted })
  const [isConfirming, setIsConfirming] = useState(false)
  const wording = getDeletionWording(row)

  function handleDeleted() {
    onClose()
    showToast(wording.result)
  }

  function handleOpen() {
    onClose()
    onOpen()
  }

  if (isConfirming) {
    return (
      <ConfirmDialog
        title={wording.title}
        message={wording.message}
        confirmLabel={wording.label}
        error={deletion.error && getErrorMessage(deletion.error)}
        isLoading={deletion.isPending}
        onConfirm={() => deletion.mutate(row)}
        onCancel={onClose}
      />
    )
  }
  return (
    <Sheet title={row.name} onClose={onClose}>
      <RowGroup>
        {canEdit(row) ? (
          <Row icon='pencil-outline' label='Edit' onPress={handleOpen} />
        ) : (
          <Row icon='eye-outline' label='View' onPress={handleOpen} />
        )}
        <Row icon='trash-can-outline' label={wording.label} isDestructive onPress={() => setIsConfirming(true)} />
      </RowGroup>
    </Sheet>
  )
}
