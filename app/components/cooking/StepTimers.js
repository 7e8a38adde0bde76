import { StyleSheet, View } from 'react-native'
import { formatSpokenDuration, formatStartLabel } from '../../domain/cooking/timerText'
import { formatClock } from '../../domain/text'
import { useTimers } from '../../hooks/timers/useTimers'
import * as colors from '../../style/colors'
import * as radii from '../../style/radii'
import * as spacing from '../../style/spacing'
import { Icon } from '../core/Icon'
import { Text } from '../core/Text'
import { Touchable } from '../core/Touchable'
import { TimerCard } from '../timers/TimerCard'

function StepTimer({ preset, onStart }) {
  const timer = useTimers().timers.find(({ id }) => id === preset.id)

  if (timer) {
    return <TimerCard timer={timer} isInStep />
  }
  return (
    <Touchable
      aria-label={formatStartLabel(preset, formatSpokenDuration)}
      style={styles.startButton}
      onPress={() => onStart(preset)}
    >
      <Icon name='timer-outline' size={22} color={colors.darkAccent} />
      <Text isBold color={colors.darkAccent} style={styles.startLabel}>
        {formatStartLabel(preset, formatClock)}
      </Text>
    </Touchable>
  )
}

/** A start button for each duration of a step, which its timer replaces once started. */
export function StepTimers({ presets, onStart }) {
  if (presets.length === 0) {
    return null
  }
  return (
    <View style={styles.timers}>
      {presets.map(preset => (
        <StepTimer key={preset.id} preset={preset} onStart={onStart} />
      ))}
    </View>
  )
}

const styles = StyleSheet.create({
  timers: { gap: spacing.sm },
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
