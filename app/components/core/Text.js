import { Text as NativeText, StyleSheet } from 'react-native'
import * as colors from '../../style/colors'
import * as fonts from '../../style/fonts'
import * as typography from '../../style/typography'

/** @param {{ variant?: keyof typeof typography, color?: string, isBold?: boolean, isCentered?: boolean }} props */
export function Text({ variant = 'body', color = colors.textPrimary, isBold, isCentered, style, ...textProps }) {
  return (
    <NativeText
      style={[
        styles[variant],
        { color },
        isBold && styles.bold,
        isCentered && styles.centered,
        style,
        textProps.adjustsFontSizeToFit && styles.fitted,
      ]}
      {...textProps}
    />
  )
}

/** A run inside a Text. It inherits every style that it does not set. */
export function Span({ color, isBold, style, ...textProps }) {
  return <NativeText style={[color && { color }, isBold && styles.bold, style]} {...textProps} />
}

const styles = StyleSheet.create({
  ...typography,
  bold: { fontFamily: fonts.bold },
  centered: { textAlign: 'center' },
  // iOS scales the font but not lineHeight, so a frame that rounds to just under lineHeight would shrink the text to 4 pt.
  fitted: { lineHeight: undefined },
})
