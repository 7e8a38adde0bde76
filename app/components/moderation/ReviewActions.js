import { BottomSheetTextInput } from '@gorhom/bottom-sheet'
import { useState } from 'react'
import { StyleSheet, View } from 'react-native'
import { validateReason } from '../../domain/community/validateText'
import { useReviewDecisions } from '../../hooks/community/useModeration'
import * as colors from '../../style/colors'
import * as spacing from '../../style/spacing'
import { TextForm } from '../community/TextForm'
import { Button } from '../core/Button'
import { Sheet } from '../core/Sheet'
import { Text } from '../core/Text'

const SUBMISSION_LABELS = { approve: 'Approve', reject: 'Reject' }
const REPORT_LABELS = { approve: 'Keep', reject: 'Take down' }
const REASON_PRESETS = ['Blurry photo', 'Unclear steps', 'Missing amounts', 'Unsafe advice', 'Not your own work']

function RejectionSheet({ recipe, label, onSubmit, onClose }) {
  return (
    <Sheet isTall title={`${label} ${recipe.name}`} onClose={onClose}>
      <Text color={colors.textSecondary}>{recipe.authorName} will see your reason, and can edit and resubmit.</Text>
      <TextForm
        Input={BottomSheetTextInput}
        label='Reason'
        placeholder='What needs to change?'
        multiline
        presets={REASON_PRESETS}
        submitLabel={`${label} recipe`}
        validateText={validateReason}
        onSubmit={reason => onSubmit(reason).then(onClose)}
      />
    </Sheet>
  )
}

/** The two decisions on a review. Its props are the parameters of useReviewDecisions. */
export function ReviewActions({ review, style, onClosed }) {
  const { approval, rejection } = useReviewDecisions(review, onClosed)
  const [isRejecting, setIsRejecting] = useState(false)
  const labels = review.report ? REPORT_LABELS : SUBMISSION_LABELS
  const isDecided = approval.isSuccess || rejection.isSuccess
  const { recipe } = review.submission

  return (
    <View style={[styles.row, style]}>
      <Button
        variant='secondary'
        label={labels.reject}
        aria-label={`${labels.reject} ${recipe.name}`}
        disabled={isDecided || approval.isPending}
        style={[styles.button, styles.rejectButton]}
        onPress={() => setIsRejecting(true)}
      />
      <Button
        label={labels.approve}
        aria-label={`${labels.approve} ${recipe.name}`}
        disabled={isDecided}
        isLoading={approval.isPending}
        style={styles.button}
        onPress={() => approval.mutate()}
      />
      {isRejecting && (
        <RejectionSheet
          recipe={recipe}
          label={labels.reject}
          onSubmit={rejection.mutateAsync}
          onClose={() => setIsRejecting(false)}
        />
      )}
    </View>
  )
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.sm },
  button: { flex: 1, paddingHorizontal: spacing.sm },
  rejectButton: { borderWidth: 1, borderColor: colors.border, backgroundColor: colors.surfaceElevated },
})
