import { useState } from 'react'
import { useToast } from '../../context/ToastContext'
import { getErrorMessage } from '../../domain/community/errorMessages'
import { canEditSubmission } from '../../domain/community/submissionRows'
import { useSubmissionDeletion } from '../../hooks/submissions/useSubmissionDeletion'
import { ConfirmDialog } from '../core/ConfirmDialog'
import { Row } from '../core/Row'
import { RowGroup } from '../core/RowGroup'
import { Sheet } from '../core/Sheet'
import { useCloseAndRun } from '../core/useCloseAndRun'

function getDeletionLabels({ name, status, submission }) {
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
  const closeAndRun = useCloseAndRun(onClose)
  const deletion = useSubmissionDeletion({ onDeleted: handleDeleted })
  const [isConfirming, setIsConfirming] = useState(false)
  const labels = getDeletionLabels(row)

  function handleDeleted() {
    onClose()
    showToast(labels.result)
  }

  const handleOpen = () => closeAndRun(onOpen)

  if (isConfirming) {
    return (
      <ConfirmDialog
        title={labels.title}
        message={labels.message}
        confirmLabel={labels.label}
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
        {canEditSubmission(row) ? (
          <Row icon='pencil-outline' label='Edit' onPress={handleOpen} />
        ) : (
          <Row icon='eye-outline' label='View' onPress={handleOpen} />
        )}
        <Row icon='trash-can-outline' label={labels.label} isDestructive onPress={() => setIsConfirming(true)} />
      </RowGroup>
    </Sheet>
  )
}
