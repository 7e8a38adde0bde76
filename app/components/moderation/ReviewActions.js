import { BottomSheetTextInput } from '@gorhom/bottom-sheet'
import { useState } from 'react'
import { StyleSheet, useWindowDimensions, View } from 'react-native'
import { validateReason } from '../../domain/community/validateText'
import { useReviewDecisions } from '../../hooks/community/useModeration'
import * as colors from '../../style/colors'
import * as spacing from '../../style/spacing'
import { TextForm } from '../community/TextForm'
import { Button } from '../core/Button'
import { ConfirmDialog } from '../core/ConfirmDialog'
import { Sheet } from '../core/Sheet'
import { Text } from '../core/Text'

// At the default text size. Buttons that do not fit side by side are stacked.
const MIN_BUTTON_WIDTH = 110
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

/** The two decisions on a review. review and onClosed are the parameters of useReviewDecisions. */
export function ReviewActions({ review, isOnCard, onClosed }) {
  const { approval, rejection } = useReviewDecisions(review, onClosed)
  const [promptName, setPromptName] = useState(null)
  const closePrompt = () => setPromptName(null)
  const labels = review.report ? REPORT_LABELS : SUBMISSION_LABELS
  const isDecided = approval.isSuccess || rejection.isSuccess
  const { recipe } = review.submission
  const flexBasis = MIN_BUTTON_WIDTH * useWindowDimensions().fontScale
  const buttonStyle = [styles.button, { flexBasis }, isOnCard && styles.buttonOnCard]
  // A live update can move another recipe's button to the position of a press.
  const needsConfirmation = isOnCard && !review.report

  function sendApproval() {
    closePrompt()
    approval.mutate()
  }

  return (
    <View style={[styles.row, isOnCard && styles.rowOnCard]}>
      <Button
        variant='secondary'
        label={labels.reject}
        aria-label={`${labels.reject} ${recipe.name}`}
        disabled={isDecided || approval.isPending}
        style={buttonStyle}
        onPress={() => setPromptName('rejection')}
      />
      <Button
        variant={isOnCard ? 'secondary' : 'primary'}
        icon='check'
        label={labels.approve}
        aria-label={`${labels.approve} ${recipe.name}`}
        disabled={isDecided}
        isLoading={approval.isPending}
        style={buttonStyle}
        onPress={needsConfirmation ? () => setPromptName('approval') : sendApproval}
      />
      {promptName === 'approval' && (
        <ConfirmDialog
          title='Publish this recipe?'
          message={`“${recipe.name}” by ${recipe.authorName} will appear in Community.`}
          confirmLabel='Publish'
          variant='primary'
          onConfirm={sendApproval}
          onCancel={closePrompt}
        />
      )}
      {promptName === 'rejection' && (
        <RejectionSheet recipe={recipe} label={labels.reject} onSubmit={rejection.mutateAsync} onClose={closePrompt} />
      )}
    </View>
  )
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  rowOnCard: { margin: spacing.md, marginTop: 0 },
  button: { flexGrow: 1, flexShrink: 1, paddingHorizontal: spacing.sm },
  buttonOnCard: { backgroundColor: colors.surfaceElevated },
})
