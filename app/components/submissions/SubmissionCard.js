import { StyleSheet, View } from 'react-native'
import { formatLastChange } from '../../domain/community/submissionRows'
import { capitalize } from '../../domain/text'
import * as colors from '../../style/colors'
import * as radii from '../../style/radii'
import { Card } from '../core/Card'
import { IconButton } from '../core/IconButton'
import { Tag } from '../core/Tag'
import { Text } from '../core/Text'
import { CardFooter } from './CardFooter'
import { CardSummary } from './CardSummary'
import { UploadStatus } from './UploadStatus'

const STATUS_TONES = {
  draft: 'neutral',
  queued: 'warning',
  pending: 'elevated',
  approved: 'success',
  rejected: 'error',
}

/** @param {{ row: import('../../domain/community/submissionRows').SubmissionRow, today: string }} props */
export function SubmissionCard({ row, today, onOpen, onShowOptions }) {
  const optionsButton = <IconButton icon='dots-vertical' label={`Options for ${row.name}`} onPress={onShowOptions} />

  return (
    <Card>
      <CardSummary photo={row.photo} name={row.name} accessory={optionsButton} onPress={onOpen}>
        <View style={row.status === 'draft' && styles.draftOutline}>
          <Tag label={capitalize(row.status)} tone={STATUS_TONES[row.status]} />
        </View>
        <Text variant='caption' color={colors.textSecondary}>
          {formatLastChange(row, today)}
        </Text>
      </CardSummary>
      {row.status === 'queued' && <UploadStatus submissionId={row.submissionId} />}
      {row.reason !== null && (
        <CardFooter label='Reason' action={{ label: 'Edit and resubmit', onPress: onOpen }}>
          <Text>{row.reason}</Text>
        </CardFooter>
      )}
    </Card>
  )
}

const styles = StyleSheet.create({
  draftOutline: {
    alignSelf: 'flex-start',
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: colors.textSecondary,
    borderRadius: radii.tag,
  },
})
