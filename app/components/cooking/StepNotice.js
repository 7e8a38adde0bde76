import { StyleSheet, View } from 'react-native'
import * as colors from '../../style/colors'
import * as spacing from '../../style/spacing'
import { Notice } from '../core/Notice'
import { Text } from '../core/Text'
import { TextButton } from '../core/TextButton'

export const SPEECH_FAILURE_TEXT = 'Your phone can’t read aloud. Check its speech settings.'

export function StepNotice({ hasSpeechFailed, isResumed, onControl }) {
  if (hasSpeechFailed) {
    return (
      <Notice tone='warning' icon='volume-off' action={{ label: 'Try again', onPress: () => onControl('repeat') }}>
        {SPEECH_FAILURE_TEXT}
      </Notice>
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
  resumedRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.sm,
    marginVertical: -spacing.sm,
  },
})
