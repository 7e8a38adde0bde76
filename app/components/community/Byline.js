import { StyleSheet, useWindowDimensions, View } from 'react-native'
import * as colors from '../../style/colors'
import * as radii from '../../style/radii'
import * as spacing from '../../style/spacing'
import { Text } from '../core/Text'

// At the default text size. children wrap to the next line rather than leave less.
const MIN_TEXT_WIDTH = 90

/** An avatar with the initial of name, then name with its tag, and detail. children end the row. */
export function Byline({ name, tag, detail, style, children }) {
  const [initial] = name.toUpperCase()
  const flexBasis = MIN_TEXT_WIDTH * useWindowDimensions().fontScale

  return (
    <View style={[styles.row, style]}>
      <View aria-hidden style={styles.avatar}>
        <Text variant='heading' color={colors.accentStrong} maxFontSizeMultiplier={1.3}>
          {initial}
        </Text>
      </View>
      <View style={[styles.text, { flexBasis }]}>
        <View style={styles.nameRow}>
          <Text isBold numberOfLines={1} style={styles.name}>
            {name}
          </Text>
          {tag && <View>{tag}</View>}
        </View>
        <Text variant='caption' color={colors.textSecondary} numberOfLines={2}>
          {detail}
        </Text>
      </View>
      <View>{children}</View>
    </View>
  )
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: spacing.md },
  avatar: {
    width: 40,
    height: 40,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.round,
    backgroundColor: colors.accentTint,
  },
  text: { flexGrow: 1, flexShrink: 1 },
  nameRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  name: { flexShrink: 1 },
})
