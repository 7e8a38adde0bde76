import { Footer } from '../components/core/Footer'
import { Notice } from '../components/core/Notice'
import { Screen } from '../components/core/Screen'
import { ModeratorGate } from '../components/moderation/ModeratorGate'
import { ReviewActions } from '../components/moderation/ReviewActions'
import { SubmissionPreview } from '../components/submissions/SubmissionPreview'

export function ReviewScreen({ navigation, route }) {
  // The route carries the submission, so a decision names the revision that the moderator saw.
  const { review } = route.params
  const reportNotice = review.report && (
    <Notice tone='warning' icon='flag-outline'>
      Reported: {review.report.reason}
    </Notice>
  )

  function handleClosed() {
    // The moderator may have left while the request was in progress.
    if (navigation.isFocused()) {
      navigation.goBack()
    }
  }

  return (
    <ModeratorGate>
      <Screen>
        <SubmissionPreview submission={review.submission} notice={reportNotice} />
        <Footer>
          <ReviewActions review={review} onClosed={handleClosed} />
        </Footer>
      </Screen>
    </ModeratorGate>
  )
}
