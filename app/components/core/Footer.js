import { StyleSheet, View } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import * as colors from '../../style/colors'
import * as spacing from '../../style/spacing'

/** Holds the primary button at the bottom of a screen or sheet. */
export function Footer({ children }) {
  const insets = useSafeAreaInsets()
  return <View style={[styles.footer, { paddingBottom: Math.max(insets.bottom, spacing.md) }]}>{children}</View>
}

const styles = StyleSheet.create({
  footer: {
    gap: spacing.sm,
    paddingHorizontal: spacing.gutter,
    paddingTop: spacing.md,
    borderTopWidth: 1,
    borderTopColor: colors.border,
    backgroundColor: colors.background,
  },
})
