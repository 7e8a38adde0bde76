import { useMutation } from '@tanstack/react-query'
import { deleteSubmission } from '../../api/submissions'
import { useServices } from '../../context/ServicesContext'

/** @returns A mutation that takes a SubmissionRow. */
export function useSubmissionDeletion({ onDeleted }) {
  const { apiClient, drafts, outbox, serverCache } = useServices()

  async function deleteFromServer({ id, recipe }) {
    await deleteSubmission(apiClient, id)
    serverCache.removeSubmission(recipe.authorId, id)
  }

  return useMutation({
    mutationFn({ submissionId, status, submission }) {
      if (status === 'draft') {
        return drafts.removeItem(submissionId)
      }
      return status === 'queued' ? outbox.withdrawItem(submissionId) : deleteFromServer(submission)
    },
    onSuccess: onDeleted,
  })
}
