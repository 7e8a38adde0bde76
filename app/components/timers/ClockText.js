import { StyleSheet } from 'react-native'
import { Text } from '../core/Text'

/** Digits of equal width, so that a countdown does not shift the layout. */
export function ClockText({ style, ...textProps }) {
  return <Text isBold maxFontSizeMultiplier={1.3} style={[styles.clock, style]} {...textProps} />
}

const styles = StyleSheet.create({
  clock: { flexShrink: 0, fontVariant: ['tabular-nums'] },
})
