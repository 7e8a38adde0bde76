import { formatLastChange } from '../../domain/community/submissionRows'
import { capitalize } from '../../domain/text'
import * as colors from '../../style/colors'
import { Card } from '../core/Card'
import { IconButton } from '../core/IconButton'
import { Tag } from '../core/Tag'
import { Text } from '../core/Text'
import { CardFooter } from './CardFooter'
import { CardSummary } from './CardSummary'
import { UploadStatus } from './UploadStatus'

const STATUS_TONES = { draft: 'accent', queued: 'warning', pending: 'elevated', approved: 'success', rejected: 'error' }

/** @param {{ row: import('../../domain/community/submissionRows').SubmissionRow, today: string }} props */
export function SubmissionCard({ row, today, onOpen, onShowOptions }) {
  const optionsButton = <IconButton icon='dots-vertical' label={`Options for ${row.name}`} onPress={onShowOptions} />

  return (
    <Card>
      <CardSummary photo={row.photo} name={row.name} accessory={optionsButton} onPress={onOpen}>
        <Tag label={capitalize(row.status)} tone={STATUS_TONES[row.status]} />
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
