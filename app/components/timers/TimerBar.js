import { useState } from 'react'
import { StyleSheet, View } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { sortTimers } from '../../domain/cooking/timers'
import { useTimerDisplay } from '../../hooks/timers/useTimerDisplay'
import { useTimers } from '../../hooks/timers/useTimers'
import * as colors from '../../style/colors'
import * as radii from '../../style/radii'
import * as sizes from '../../style/sizes'
import * as spacing from '../../style/spacing'
import { Icon } from '../core/Icon'
import { Text } from '../core/Text'
import { Touchable } from '../core/Touchable'
import { ClockText } from './ClockText'
import { TIMER_COLORS } from './timerColors'
import { TimerSheet } from './TimerSheet'

function TimerSummary({ timers }) {
  const insets = useSafeAreaInsets()
  const [isSheetOpen, setIsSheetOpen] = useState(false)
  const [firstTimer, ...otherTimers] = sortTimers(timers)
  const { status, icon, name, clockText, description } = useTimerDisplay(firstTimer)
  const { backgroundColor, color, iconColor } = TIMER_COLORS[status]

  return (
    <View style={[styles.frame, { paddingTop: insets.top + spacing.xs, marginBottom: -insets.top }]}>
      <Touchable
        aria-label={`Timers. ${description}`}
        style={[styles.bar, { backgroundColor }]}
        onPress={() => setIsSheetOpen(true)}
      >
        <Icon name={icon} size={22} color={iconColor} />
        <ClockText variant='reading' color={color}>
          {clockText}
        </ClockText>
        <Text variant='caption' color={color} numberOfLines={1} maxFontSizeMultiplier={1.3} style={styles.name}>
          {name} · {firstTimer.recipeName}
        </Text>
        {otherTimers.length > 0 && (
          <Text variant='caption' isBold color={iconColor} maxFontSizeMultiplier={1.3}>
            {otherTimers.length} more
          </Text>
        )}
      </Touchable>
      {isSheetOpen && <TimerSheet timers={timers} onClose={() => setIsSheetOpen(false)} />}
    </View>
  )
}

/**
 * Goes above a screen, shows the timer that ends first and opens all of them. It overlaps the space that the screen
 * leaves for the status bar, so the screen needs no change.
 */
export function TimerBar() {
  const { timers } = useTimers()
  return timers.length > 0 && <TimerSummary timers={timers} />
}

const styles = StyleSheet.create({
  frame: { zIndex: 1, paddingHorizontal: spacing.gutter, paddingBottom: spacing.sm, backgroundColor: colors.surface },
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: sizes.touchTarget,
    paddingHorizontal: spacing.md,
    borderRadius: radii.container,
  },
  name: { flex: 1 },
})
