import { useState } from 'react'
import { ScrollView, StyleSheet } from 'react-native'
import { sortTimers } from '../../domain/cooking/timers'
import { useTimerDisplay } from '../../hooks/timers/useTimerDisplay'
import * as radii from '../../style/radii'
import * as sizes from '../../style/sizes'
import * as spacing from '../../style/spacing'
import { Icon } from '../core/Icon'
import { Text } from '../core/Text'
import { Touchable } from '../core/Touchable'
import { ClockText } from './ClockText'
import { TIMER_COLORS } from './timerColors'
import { TimerSheet } from './TimerSheet'

function TimerChip({ timer, onPress }) {
  const { status, icon, name, clockText, description } = useTimerDisplay(timer)
  const { backgroundColor, color, iconColor } = TIMER_COLORS[status]

  return (
    <Touchable
      aria-label={description}
      hitSlop={spacing.xs}
      style={[styles.chip, { backgroundColor }]}
      onPress={onPress}
    >
      <Icon name={icon} size={17} color={iconColor} />
      <Text variant='caption' color={color} maxFontSizeMultiplier={1.3}>
        {name}
      </Text>
      <ClockText color={color}>{clockText}</ClockText>
    </Touchable>
  )
}

/** Every timer in a scrolling row, for the dark screen. */
export function TimerChips({ timers }) {
  const [isSheetOpen, setIsSheetOpen] = useState(false)

  return (
    <>
      <ScrollView horizontal showsHorizontalScrollIndicator={false} contentContainerStyle={styles.chips}>
        {sortTimers(timers).map(timer => (
          <TimerChip key={timer.id} timer={timer} onPress={() => setIsSheetOpen(true)} />
        ))}
      </ScrollView>
      {isSheetOpen && <TimerSheet timers={timers} onClose={() => setIsSheetOpen(false)} />}
    </>
  )
}

const styles = StyleSheet.create({
  chips: { flexGrow: 1, justifyContent: 'flex-end', gap: spacing.sm, paddingVertical: spacing.xs },
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    minHeight: sizes.touchTarget - 2 * spacing.xs,
    paddingHorizontal: spacing.md,
    borderRadius: radii.control,
  },
})
