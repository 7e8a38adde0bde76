import { StyleSheet } from 'react-native'
import { formatClock } from '../../domain/text'
import { useOutboxActivity, useRetryUploads } from '../../hooks/contribute/useOutbox'
import { useSecondsUntil } from '../../hooks/useSecondsUntil'
import * as spacing from '../../style/spacing'
import { ProgressBar } from '../core/ProgressBar'
import { Text } from '../core/Text'
import { CardFooter } from './CardFooter'

function RetryStatus({ retryAtMs }) {
  const retryUploads = useRetryUploads()
  const remainingSec = useSecondsUntil(retryAtMs)

  return (
    <CardFooter label='Couldn’t send it yet' action={{ label: 'Retry now', onPress: retryUploads }}>
      <Text>Trying again in {formatClock(remainingSec)}</Text>
    </CardFooter>
  )
}

/** The upload progress or retry countdown of a queued recipe. Renders nothing offline, where the screen has a banner. */
export function UploadStatus({ submissionId }) {
  const { sendingId, progress, retryAtMs } = useOutboxActivity()

  if (sendingId === submissionId) {
    return (
      <CardFooter label={`Sending… ${Math.round(progress * 100)}%`}>
        <ProgressBar label='Upload progress' progress={progress} style={styles.progressBar} />
      </CardFooter>
    )
  }
  return retryAtMs ? <RetryStatus retryAtMs={retryAtMs} /> : null
}

const styles = StyleSheet.create({
  progressBar: { marginVertical: spacing.sm },
})
