import { useState } from 'react'
import { StyleSheet } from 'react-native'
import { sortTimers } from '../../domain/cooking/timers'
import { useTimerDisplay } from '../../hooks/timers/useTimerDisplay'
import * as colors from '../../style/colors'
import * as radii from '../../style/radii'
import * as sizes from '../../style/sizes'
import * as spacing from '../../style/spacing'
import { Badge } from '../core/Badge'
import { Icon } from '../core/Icon'
import { Text } from '../core/Text'
import { Touchable } from '../core/Touchable'
import { ClockText } from './ClockText'
import { TimerSheet } from './TimerSheet'

const APPEARANCE_BY_STATUS = {
  running: { icon: 'timer-outline', fill: colors.darkSurface, text: colors.darkTextPrimary, accent: colors.darkAccent },
  paused: { icon: 'pause', fill: colors.darkSurface, text: colors.darkTextSecondary, accent: colors.darkAccent },
  expired: { icon: 'bell-ring', fill: colors.darkAccent, text: colors.darkBackground, accent: colors.darkBackground },
}

/** @returns {string} The text that follows the clock. */
function formatCaption({ status, name, recipeName, isCompact }) {
  if (status === 'expired') {
    return isCompact ? '' : `· ${recipeName}`
  }
  return isCompact ? name : `${name} · ${recipeName}`
}

/** Shows the timer that ends first, and opens all of them. timers must not be empty. */
export function TimerSummary({ timers, isCompact = false, style }) {
  const [isSheetOpen, setIsSheetOpen] = useState(false)
  const [firstTimer, ...otherTimers] = sortTimers(timers)
  const { status, name, clockText, description } = useTimerDisplay(firstTimer)
  const { icon, fill, text, accent } = APPEARANCE_BY_STATUS[status]
  const hasOtherTimers = otherTimers.length > 0

  return (
    <>
      <Touchable
        aria-label={`Timers. ${description}`}
        hitSlop={spacing.xs}
        style={[styles.summary, isCompact && styles.compact, { backgroundColor: fill }, style]}
        onPress={() => setIsSheetOpen(true)}
      >
        <Icon name={icon} size={isCompact ? 17 : 22} color={accent} />
        <ClockText variant='reading' color={text}>
          {clockText}
        </ClockText>
        <Text variant='caption' color={text} numberOfLines={1} maxFontSizeMultiplier={1.3} style={styles.name}>
          {formatCaption({ status, name, recipeName: firstTimer.recipeName, isCompact })}
        </Text>
        {hasOtherTimers && isCompact && <Badge value={timers.length} />}
        {hasOtherTimers && !isCompact && (
          <ClockText variant='caption' color={accent}>
            {otherTimers.length} more
          </ClockText>
        )}
      </Touchable>
      {isSheetOpen && <TimerSheet timers={timers} onClose={() => setIsSheetOpen(false)} />}
    </>
  )
}

const styles = StyleSheet.create({
  summary: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    minHeight: sizes.touchTarget,
    paddingHorizontal: spacing.md,
    borderRadius: radii.container,
  },
  compact: {
    flexShrink: 1,
    minHeight: sizes.touchTarget - 2 * spacing.xs,
    paddingHorizontal: spacing.sm,
    borderRadius: radii.control,
  },
  name: { flexGrow: 1, flexShrink: 1 },
})
