import { StyleSheet, useWindowDimensions, View } from 'react-native'
import { formatSpokenDuration, formatStartLabel } from '../../domain/cooking/timerText'
import { formatClock } from '../../domain/text'
import { useTimers } from '../../hooks/timers/useTimers'
import { useIsShortWindow } from '../../hooks/useIsShortWindow'
import * as colors from '../../style/colors'
import * as radii from '../../style/radii'
import * as sizes from '../../style/sizes'
import * as spacing from '../../style/spacing'
import { Carousel } from '../core/Carousel'
import { Icon } from '../core/Icon'
import { Text } from '../core/Text'
import { Touchable } from '../core/Touchable'
import { TimerCard } from '../timers/TimerCard'
import { TimerSummary } from '../timers/TimerSummary'

// At a font scale of 1. More full-size timers would leave too little height for the step's text.
const MAX_STACKED_TIMER_COUNT = 2

function StepTimer({ preset, isCompact, onStart }) {
  const timer = useTimers().timers.find(({ id }) => id === preset.id)

  if (timer) {
    return isCompact ? (
      <TimerSummary timers={[timer]} isCompact style={styles.compactTimer} />
    ) : (
      <TimerCard timer={timer} isInStep />
    )
  }
  return (
    <Touchable
      aria-label={formatStartLabel(preset, formatSpokenDuration)}
      style={[styles.startButton, isCompact && styles.compactTimer]}
      onPress={() => onStart(preset)}
    >
      <Icon name='timer-outline' size={22} color={colors.darkAccent} />
      <Text isBold color={colors.darkAccent} style={styles.startLabel}>
        {isCompact ? `Start ${formatClock(preset.durationSec)}` : formatStartLabel(preset, formatClock)}
      </Text>
    </Touchable>
  )
}

/** A start button for each duration of a step, which its timer replaces once started. */
export function StepTimers({ presets, onStart }) {
  const isShortWindow = useIsShortWindow()
  const { fontScale } = useWindowDimensions()
  const isCompact = isShortWindow || presets.length * fontScale > MAX_STACKED_TIMER_COUNT

  if (presets.length === 0) {
    return null
  }

  const timers = presets.map(preset => (
    <StepTimer key={preset.id} preset={preset} isCompact={isCompact} onStart={onStart} />
  ))
  return isCompact ? (
    <Carousel contentContainerStyle={styles.row}>{timers}</Carousel>
  ) : (
    <View style={styles.stack}>{timers}</View>
  )
}

const styles = StyleSheet.create({
  stack: { gap: spacing.sm },
  row: { flexGrow: 1, gap: spacing.sm, paddingHorizontal: spacing.gutter },
  compactTimer: { flexGrow: 1, minHeight: sizes.touchTarget, paddingHorizontal: spacing.md },
  startButton: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    minHeight: 52,
    padding: spacing.sm,
    borderWidth: 1,
    borderColor: colors.darkAccent,
    borderRadius: radii.control,
  },
  startLabel: { flexShrink: 1 },
})
