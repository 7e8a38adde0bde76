import { GoBack } from '../components/account/GoBack'
import { Screen } from '../components/core/Screen'
import { StatusNotice } from '../components/submissions/StatusNotice'
import { SubmissionPreview } from '../components/submissions/SubmissionPreview'
import { useUserId } from '../hooks/account/useSession'
import { useOwnSubmissions } from '../hooks/submissions/useOwnSubmissions'

function OwnSubmission({ initialSubmission }) {
  const { query } = useOwnSubmissions()
  const submission = query.data?.find(({ id }) => id === initialSubmission.id) ?? initialSubmission

  return (
    <Screen>
      <SubmissionPreview submission={submission} notice={<StatusNotice status={submission.status} />} />
    </Screen>
  )
}

export function PendingRecipeScreen({ route }) {
  const { submission } = route.params
  const isAuthor = useUserId() === submission.recipe.authorId

  return isAuthor ? <OwnSubmission initialSubmission={submission} /> : <GoBack />
}
