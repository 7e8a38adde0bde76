import { StyleSheet, View } from 'react-native'
import * as colors from '../../style/colors'
import * as radii from '../../style/radii'
import * as spacing from '../../style/spacing'
import { Text } from './Text'

/** A number in an accent disc: a count or, when isLarge, the number of a step. */
export function Badge({ value, isLarge, style }) {
  return (
    <View style={[styles.badge, isLarge && styles.large, style]}>
      <Text variant={isLarge ? 'caption' : 'small'} isBold color={colors.textOnAccent} maxFontSizeMultiplier={1.3}>
        {value}
      </Text>
    </View>
  )
}

const styles = StyleSheet.create({
  badge: {
    minWidth: 20,
    height: 20,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.xs,
    borderRadius: radii.round,
    backgroundColor: colors.accentStrong,
  },
  large: { minWidth: 26, height: 26 },
})
