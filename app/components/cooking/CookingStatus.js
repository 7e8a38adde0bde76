import { StyleSheet, View } from 'react-native'
import * as colors from '../../style/colors'
import * as sizes from '../../style/sizes'
import * as spacing from '../../style/spacing'
import { Icon } from '../core/Icon'
import { Text } from '../core/Text'
import { Touchable } from '../core/Touchable'

function getPlaybackMessage({ playback, step, countdownSec, hasActiveTimer, isWaitingForTimer, isFinished }) {
  if (playback.isPaused && !isFinished) {
    return 'Paused'
  }
  if (hasActiveTimer && step.overlapsNextStep) {
    return 'Do the next step while you wait'
  }
  if (isWaitingForTimer) {
    return 'Next step when the timer ends'
  }
  return countdownSec > 0 ? `Next step in ${countdownSec} s` : null
}

function getVoiceHint({ voice, playback, step, isFinished }) {
  if (!voice.isEnabled) {
    return voice.canEnable ? 'Turn on voice commands' : 'Voice commands unavailable'
  }
  if (!voice.isListening) {
    return 'Listens when the reading ends'
  }
  if (isFinished) {
    return 'Say “back” for the last step'
  }
  if (playback.isPaused) {
    return 'Say “resume” to go on'
  }
  return `Say “next”, “back”, “repeat” or “${step.timerPresets.length > 0 ? 'start timer' : 'ingredients'}”`
}

/** The playback status and the voice command hint. Pressing it opens the options. */
export function CookingStatus({ cookingSession, onPress }) {
  const playbackMessage = getPlaybackMessage(cookingSession)
  const { isEnabled, canEnable, isListening } = cookingSession.voice
  const isCallToAction = canEnable && !isEnabled
  const hintColor = isCallToAction ? colors.darkTextPrimary : colors.darkTextSecondary

  if (cookingSession.isFinished && !isEnabled) {
    return null
  }
  return (
    <Touchable style={styles.status} onPress={onPress}>
      {playbackMessage && (
        <Text isBold isCentered color={colors.darkAccent} maxFontSizeMultiplier={1.3}>
          {playbackMessage}
        </Text>
      )}
      <View style={styles.hint}>
        <Icon
          name={isListening || isCallToAction ? 'microphone' : 'microphone-off'}
          size={17}
          color={isListening ? colors.darkAccent : hintColor}
        />
        <Text
          variant='caption'
          isBold={isCallToAction}
          color={hintColor}
          maxFontSizeMultiplier={1.3}
          style={styles.hintText}
        >
          {getVoiceHint(cookingSession)}
        </Text>
        {!isEnabled && <Icon name='chevron-right' size={17} color={hintColor} />}
      </View>
    </Touchable>
  )
}

const styles = StyleSheet.create({
  status: {
    minHeight: sizes.touchTarget + spacing.md,
    justifyContent: 'center',
    paddingHorizontal: spacing.xs,
    paddingBottom: spacing.sm,
  },
  hint: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: spacing.xs },
  hintText: { flexShrink: 1 },
})
