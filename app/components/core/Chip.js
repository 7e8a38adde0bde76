import { StyleSheet, View } from 'react-native'
import * as colors from '../../style/colors'
import * as radii from '../../style/radii'
import * as sizes from '../../style/sizes'
import * as spacing from '../../style/spacing'
import { Icon } from './Icon'
import { Text } from './Text'
import { Touchable } from './Touchable'

const CHIP_HEIGHT = 38
const VERTICAL_HIT_SLOP = (sizes.touchTarget - CHIP_HEIGHT) / 2
const VARIANTS = {
  plain: { backgroundColor: colors.surface, color: colors.textPrimary, countColor: colors.textSecondary },
  selected: { backgroundColor: colors.accentStrong, color: colors.textOnAccent, countColor: colors.textOnAccent },
  tinted: { backgroundColor: colors.accentTint, color: colors.accentStrong, countColor: colors.accentStrong },
}

/** @param {{ label: string, variant?: keyof typeof VARIANTS, icon?: string, trailingIcon?: string, count?: number }} props */
export function Chip({ label, variant = 'plain', icon, trailingIcon, count, children, ...touchableProps }) {
  const { backgroundColor, color, countColor } = VARIANTS[variant]
  const Container = touchableProps.onPress ? Touchable : View

  return (
    <Container
      hitSlop={{ top: VERTICAL_HIT_SLOP, bottom: VERTICAL_HIT_SLOP }}
      style={[styles.chip, { backgroundColor }]}
      {...touchableProps}
    >
      {icon && <Icon name={icon} size={17} color={color} />}
      <Text variant='caption' color={color} isBold={variant === 'tinted'} style={styles.label}>
        {label}
      </Text>
      {count !== undefined && (
        <Text variant='caption' color={countColor}>
          {count}
        </Text>
      )}
      {children}
      {trailingIcon && <Icon name={trailingIcon} size={17} color={color} />}
    </Container>
  )
}

export function ToggleChip({ isSelected, ...chipProps }) {
  return <Chip role='checkbox' aria-checked={isSelected} variant={isSelected ? 'selected' : 'plain'} {...chipProps} />
}

export function RemovableChip({ label, onRemove }) {
  return <Chip variant='tinted' label={label} aria-label={`Remove ${label}`} trailingIcon='close' onPress={onRemove} />
}

export function ChipGroup({ style, children }) {
  return <View style={[styles.group, style]}>{children}</View>
}

const styles = StyleSheet.create({
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    maxWidth: '100%',
    minHeight: CHIP_HEIGHT,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
    borderRadius: radii.control,
  },
  label: { flexShrink: 1 },
  group: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
})
