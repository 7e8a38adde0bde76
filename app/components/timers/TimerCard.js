import { StyleSheet, useWindowDimensions, View } from 'react-native'
import { formatTimerSource } from '../../domain/cooking/timerText'
import { useTimerDisplay } from '../../hooks/timers/useTimerDisplay'
import { useTimers } from '../../hooks/timers/useTimers'
import * as colors from '../../style/colors'
import * as radii from '../../style/radii'
import * as spacing from '../../style/spacing'
import { Card } from '../core/Card'
import { IconButton } from '../core/IconButton'
import { Text } from '../core/Text'
import { TextButton } from '../core/TextButton'
import { ClockText } from './ClockText'

// At a font scale of 1. With less room than this for the text, the buttons wrap below it.
const MIN_TEXT_WIDTH = 96
// The width of three buttons, so that an expired timer, which has two, keeps the same layout.
const MIN_BUTTONS_WIDTH = 172

const LIGHT_PALETTE = {
  card: colors.surface,
  button: colors.surfaceElevated,
  text: colors.textPrimary,
  mutedText: colors.textSecondary,
  accent: colors.accentStrong,
  textOnAccent: colors.textOnAccent,
}
const DARK_PALETTE = {
  card: colors.darkSurface,
  button: colors.darkBorder,
  text: colors.darkTextPrimary,
  mutedText: colors.darkTextSecondary,
  accent: colors.darkAccent,
  textOnAccent: colors.darkBackground,
}

function TimerButtons({ timer, name, status, palette }) {
  const { pauseTimer, resumeTimer, extendTimer, stopTimer, stopTimerWithUndo } = useTimers()
  const cancelButton = { icon: 'close', verb: 'Cancel', changeTimer: stopTimerWithUndo }
  const buttonsByStatus = {
    running: [{ icon: 'pause', verb: 'Pause', changeTimer: pauseTimer }, cancelButton],
    paused: [{ icon: 'play', verb: 'Resume', changeTimer: resumeTimer }, cancelButton],
    expired: [{ icon: 'check', verb: 'Dismiss', changeTimer: stopTimer, isAccented: true }],
  }

  return (
    <View style={styles.buttons}>
      <TextButton
        label='+1 min'
        aria-label={`Add a minute to ${name} timer`}
        color={palette.text}
        style={[styles.extendButton, { backgroundColor: palette.button }]}
        onPress={() => extendTimer(timer)}
      />
      {buttonsByStatus[status].map(({ icon, verb, changeTimer, isAccented }, buttonIndex) => (
        <IconButton
          key={buttonIndex}
          icon={icon}
          label={`${verb} ${name} timer`}
          color={isAccented ? palette.textOnAccent : palette.text}
          backgroundColor={isAccented ? palette.accent : palette.button}
          onPress={() => changeTimer(timer)}
        />
      ))}
    </View>
  )
}

/** A timer and its controls. With isInStep it is dark and does not name its recipe. */
export function TimerCard({ timer, isInStep = false }) {
  const { status, name, clockText, description } = useTimerDisplay(timer)
  const minWidth = MIN_TEXT_WIDTH * useWindowDimensions().fontScale
  const palette = isInStep ? DARK_PALETTE : LIGHT_PALETTE
  const clockColor = { running: palette.text, paused: palette.mutedText, expired: palette.accent }[status]

  return (
    <Card style={[styles.card, { backgroundColor: palette.card }]}>
      <View
        accessible
        role='timer'
        aria-label={`${description} ${formatTimerSource(timer)}`}
        style={[styles.text, { flexBasis: minWidth }]}
      >
        <Text variant='label' color={palette.accent}>
          {status === 'paused' ? `${name} · paused` : name}
        </Text>
        <ClockText color={clockColor} numberOfLines={1} adjustsFontSizeToFit style={styles.clock}>
          {clockText}
        </ClockText>
        {!isInStep && (
          <Text variant='caption' color={palette.mutedText} numberOfLines={2}>
            {formatTimerSource(timer)}
          </Text>
        )}
      </View>
      <TimerButtons timer={timer} name={name} status={status} palette={palette} />
    </Card>
  )
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: spacing.sm,
    alignItems: 'center',
    paddingHorizontal: spacing.md,
    paddingVertical: 10,
  },
  // Takes nearly all of the spare width while it shares a line with the buttons.
  text: { flexGrow: 100, flexShrink: 1 },
  clock: { fontSize: 26, lineHeight: 32 },
  buttons: { flexGrow: 1, flexDirection: 'row', gap: spacing.sm, minWidth: MIN_BUTTONS_WIDTH },
  extendButton: { flexGrow: 1, paddingHorizontal: spacing.md, borderRadius: radii.round },
})
