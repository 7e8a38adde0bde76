import { StyleSheet, View } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { useTimers } from '../../hooks/timers/useTimers'
import * as colors from '../../style/colors'
import * as spacing from '../../style/spacing'
import { TimerSummary } from './TimerSummary'

/** Goes above a screen while any timer exists. It overlaps the space that the screen leaves for the status bar. */
export function TimerBar() {
  const { timers } = useTimers()
  const insets = useSafeAreaInsets()

  if (timers.length === 0) {
    return null
  }
  return (
    <View style={[styles.bar, { paddingTop: insets.top + spacing.xs, marginBottom: -insets.top }]}>
      <TimerSummary timers={timers} />
    </View>
  )
}

const styles = StyleSheet.create({
  bar: { zIndex: 2, paddingHorizontal: spacing.gutter, paddingBottom: spacing.sm, backgroundColor: colors.surface },
})
