import { ActivityIndicator, StyleSheet } from 'react-native'
import * as colors from '../../style/colors'
import * as radii from '../../style/radii'
import * as sizes from '../../style/sizes'
import * as spacing from '../../style/spacing'
import { Icon } from './Icon'
import { Text } from './Text'
import { Touchable } from './Touchable'

const VARIANTS = {
  primary: { backgroundColor: colors.accentStrong, color: colors.textOnAccent },
  secondary: { backgroundColor: colors.surface, color: colors.textPrimary },
  danger: { backgroundColor: colors.error, color: colors.textOnAccent },
}

/** @param {{ label: string, variant?: keyof typeof VARIANTS, icon?: string, isLoading?: boolean }} props */
export function Button({ label, variant = 'primary', icon, isLoading, disabled, style, ...touchableProps }) {
  const { backgroundColor, color } = VARIANTS[variant]

  return (
    <Touchable
      aria-label={label}
      aria-busy={isLoading}
      disabled={disabled || isLoading}
      style={[styles.button, { backgroundColor }, style]}
      {...touchableProps}
    >
      {isLoading && <ActivityIndicator color={color} />}
      {icon && !isLoading && <Icon name={icon} size={22} color={color} />}
      <Text isBold isCentered color={color} style={styles.label}>
        {label}
      </Text>
    </Touchable>
  )
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    minHeight: sizes.touchTarget,
    paddingHorizontal: spacing.gutter,
    paddingVertical: spacing.sm,
    borderRadius: radii.control,
  },
  label: { flexShrink: 1 },
})
