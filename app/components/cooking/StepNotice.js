import { StyleSheet, View } from 'react-native'
import * as colors from '../../style/colors'
import * as spacing from '../../style/spacing'
import { Card } from '../core/Card'
import { Icon } from '../core/Icon'
import { Text } from '../core/Text'
import { TextButton } from '../core/TextButton'

export const SPEECH_FAILURE_TEXT = 'Your phone can’t read aloud. Check its speech settings.'

export function StepNotice({ hasSpeechFailed, isResumed, onControl }) {
  if (hasSpeechFailed) {
    return (
      <Card style={styles.failureCard}>
        <Icon name='volume-off' size={20} color={colors.darkTextSecondary} />
        <Text variant='caption' role='alert' color={colors.darkTextSecondary} style={styles.failureText}>
          {SPEECH_FAILURE_TEXT}
        </Text>
        <TextButton label='Try again' color={colors.darkAccent} onPress={() => onControl('repeat')} />
      </Card>
    )
  }
  if (isResumed) {
    return (
      <View style={styles.resumedRow}>
        <Text variant='caption' color={colors.darkTextSecondary}>
          Back where you left off.
        </Text>
        <TextButton label='Start over' color={colors.darkAccent} onPress={() => onControl('restart')} />
      </View>
    )
  }
  return null
}

const styles = StyleSheet.create({
  failureCard: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.sm,
    backgroundColor: colors.darkSurface,
  },
  failureText: { flex: 1, paddingVertical: spacing.sm },
  resumedRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.sm,
    marginVertical: -spacing.sm,
  },
})
