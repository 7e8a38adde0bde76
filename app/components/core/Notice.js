import { StyleSheet, View } from 'react-native'
import * as colors from '../../style/colors'
import * as radii from '../../style/radii'
import * as spacing from '../../style/spacing'
import { TONES } from '../../style/tones'
import { Icon } from './Icon'
import { Text } from './Text'
import { TextButton } from './TextButton'

/**
 * An inline message. With isBanner it has square corners, to span the screen under the header.
 *
 * @param {{ tone?: keyof typeof TONES, icon?: string, action?: { label: string, onPress: () => void } }} props
 */
export function Notice({ tone = 'neutral', icon = 'alert-circle-outline', action, isBanner, style, children }) {
  const { color, backgroundColor } = TONES[tone]
  const isAlert = tone === 'error' || tone === 'warning'

  return (
    <View style={[styles.notice, isBanner && styles.banner, { backgroundColor }, style]}>
      <Icon name={icon} size={20} color={color} />
      <Text variant='caption' color={color} role={isAlert ? 'alert' : undefined} style={styles.message}>
        {children}
      </Text>
      {action && <TextButton color={tone === 'neutral' ? colors.accentStrong : color} {...action} />}
    </View>
  )
}

const styles = StyleSheet.create({
  notice: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.md,
    borderRadius: radii.container,
  },
  banner: { paddingHorizontal: spacing.gutter, borderRadius: 0 },
  message: { flex: 1, paddingVertical: spacing.md },
})
