import { StyleSheet, View } from 'react-native'
import * as colors from '../../style/colors'
import * as radii from '../../style/radii'
import * as spacing from '../../style/spacing'
import { Text } from '../core/Text'

/** A cook's initial in a disc, with their name and one detail. children end the row. */
export function Byline({ name, detail, style, children }) {
  const [initial] = name.toUpperCase()

  return (
    <View style={[styles.row, style]}>
      <View aria-hidden style={styles.avatar}>
        <Text variant='heading' color={colors.accentStrong} maxFontSizeMultiplier={1.3}>
          {initial}
        </Text>
      </View>
      <View style={styles.text}>
        <Text isBold numberOfLines={1}>
          {name}
        </Text>
        <Text variant='caption' color={colors.textSecondary} numberOfLines={1}>
          {detail}
        </Text>
      </View>
      <View>{children}</View>
    </View>
  )
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  avatar: {
    width: 40,
    height: 40,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.round,
    backgroundColor: colors.accentTint,
  },
  text: { flex: 1 },
})
