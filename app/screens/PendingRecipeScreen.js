import { GoBack } from '../components/account/GoBack'
import { Notice } from '../components/core/Notice'
import { Screen } from '../components/core/Screen'
import { SubmissionPreview } from '../components/submissions/SubmissionPreview'
import { useUserId } from '../hooks/account/useSession'

export function PendingRecipeScreen({ route }) {
  const { submission } = route.params
  const isAuthor = useUserId() === submission.recipe.authorId
  const notice = <Notice icon='clock-outline'>Waiting for review. Only you and the moderators can see this.</Notice>

  if (!isAuthor) {
    return <GoBack />
  }
  return (
    <Screen>
      <SubmissionPreview submission={submission} notice={notice} />
    </Screen>
  )
}
