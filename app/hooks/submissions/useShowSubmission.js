import { useNavigation } from '@react-navigation/native'
import { useServices } from '../../context/ServicesContext'
import { useToast } from '../../context/ToastContext'
import { canEditSubmission } from '../../domain/community/submissionRows'
import { useShowRecipe } from '../useShowRecipe'

/** @returns A function that opens a SubmissionRow: in the form if it can be edited, and otherwise for reading. */
export function useShowSubmission() {
  const { outbox } = useServices()
  const navigation = useNavigation()
  const showRecipe = useShowRecipe()
  const showToast = useToast()

  return function showSubmission(row) {
    const { submissionId, status, submission } = row

    if (outbox.getActivity().sendingId === submissionId) {
      showToast('This recipe is being sent right now.')
    } else if (canEditSubmission(row)) {
      navigation.navigate('Contribute', { submissionId, rejectedSubmission: submission })
    } else if (status === 'approved') {
      showRecipe(submission.recipe)
    } else {
      navigation.navigate('PendingRecipe', { submission })
    }
  }
}
