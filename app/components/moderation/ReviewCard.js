import { useNavigation } from '@react-navigation/native'
import { formatDay, formatLastChange } from '../../domain/community/submissionRows'
import * as colors from '../../style/colors'
import { Card } from '../core/Card'
import { Text } from '../core/Text'
import { CardFooter } from '../submissions/CardFooter'
import { CardSummary } from '../submissions/CardSummary'
import { ReviewActions } from './ReviewActions'

/** @param {{ review: { submission: object, report?: object }, today: string }} props */
export function ReviewCard({ review, today }) {
  const navigation = useNavigation()
  const { submission, report } = review
  const { recipe } = submission
  // The list recycles cards, and an open sheet must never pass to another recipe or revision.
  const reviewKey = `${(report ?? submission).id}:${submission.revision}`

  return (
    <Card>
      <CardSummary
        photo={{ photoUri: recipe.thumbnailUri }}
        name={recipe.name}
        onPress={() => navigation.navigate('Review', { review })}
      >
        <Text variant='caption' isBold numberOfLines={1}>
          By {recipe.authorName}
        </Text>
        <Text variant='caption' color={colors.textSecondary}>
          {formatLastChange(submission, today)}
        </Text>
      </CardSummary>
      {report && (
        <CardFooter label={`Reported ${formatDay(report.createdAt, today)}`}>
          <Text>{report.reason}</Text>
        </CardFooter>
      )}
      <ReviewActions key={reviewKey} review={review} isOnCard />
    </Card>
  )
}
