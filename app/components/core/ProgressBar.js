import { StyleSheet, View } from 'react-native'
import * as colors from '../../style/colors'
import * as radii from '../../style/radii'

/** @param {{ label: string, progress: number, completeColor?: string }} props progress is from 0 to 1. */
export function ProgressBar({ label, progress, completeColor = colors.success, style }) {
  const percent = Math.round(progress * 100)
  const backgroundColor = progress === 1 ? completeColor : colors.accent

  return (
    <View
      accessible
      role='progressbar'
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={[styles.track, style]}
    >
      <View style={[styles.fill, { width: `${percent}%`, backgroundColor }]} />
    </View>
  )
}

const styles = StyleSheet.create({
  track: { height: 5, borderRadius: radii.round, backgroundColor: colors.border },
  fill: { height: '100%', borderRadius: radii.round },
})
