import { useInfiniteQuery, useMutation } from '@tanstack/react-query'
import { approveSubmission, dismissReport, rejectSubmission, takeDownReportedRecipe } from '../../api/moderation'
import { useServices } from '../../context/ServicesContext'
import { useToast } from '../../context/ToastContext'
import { getErrorMessage } from '../../domain/community/errorMessages'
import { createPendingQuery, createReportsQuery } from '../../store/community/serverQueries'
import { useUserId } from '../account/useSession'

const OUTDATED_ERROR_CODES = ['stale_revision', 'not_found']

export function useModerationQueues() {
  const { apiClient } = useServices()
  const userId = useUserId()

  return {
    pending: useInfiniteQuery(createPendingQuery(apiClient, userId)),
    reported: useInfiniteQuery(createReportsQuery(apiClient, userId)),
  }
}

/** Its messages are toasts, because a live update can unmount the caller before the response arrives. */
function useDecision({ sendDecision, successMessage, onClosed }) {
  const { apiClient, serverCache } = useServices()
  const showToast = useToast()

  function closeReview(message) {
    serverCache.invalidateAll()
    showToast(message)
    onClosed?.()
  }

  return useMutation({
    mutationFn: reason => sendDecision(apiClient, reason),
    onSuccess: () => closeReview(successMessage),
    onError: error =>
      OUTDATED_ERROR_CODES.includes(error.code)
        ? closeReview('That recipe was changed or reviewed in the meantime, so your decision wasn’t applied.')
        : showToast(getErrorMessage(error)),
  })
}

/**
 * @param {{ submission: object, report?: object }} review With a report, the decision is about that report.
 * @param {() => void} [onClosed] Called when there is nothing left to decide.
 * @returns Two mutations; rejection takes the reason.
 */
export function useReviewDecisions({ submission, report }, onClosed) {
  const { name } = submission.recipe

  const approval = useDecision({
    sendDecision: apiClient => (report ? dismissReport(apiClient, report) : approveSubmission(apiClient, submission)),
    successMessage: report ? 'Report dismissed' : `${name} is published`,
    onClosed,
  })
  const rejection = useDecision({
    sendDecision: (apiClient, reason) =>
      report ? takeDownReportedRecipe(apiClient, report, reason) : rejectSubmission(apiClient, submission, reason),
    successMessage: `${name} was sent back to its author`,
    onClosed,
  })
  return { approval, rejection }
}
