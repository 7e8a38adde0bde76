import { StyleSheet, View } from 'react-native'
import * as colors from '../../style/colors'
import * as sizes from '../../style/sizes'
import * as spacing from '../../style/spacing'
import { Icon } from './Icon'
import { Text } from './Text'
import { Touchable } from './Touchable'

/**
 * A row of a RowGroup. It ends with its children or, when it has onPress and no children, with a chevron.
 *
 * @param {{ hasChevron?: boolean }} props Pass false for a row that acts at once instead of opening something.
 */
export function Row({
  icon,
  label,
  description,
  value,
  isDestructive,
  hasChevron = !isDestructive,
  children,
  ...touchableProps
}) {
  const isButton = Boolean(touchableProps.onPress)
  const Container = isButton ? Touchable : View

  return (
    <Container style={styles.row} {...touchableProps}>
      {icon && <Icon name={icon} size={22} color={isDestructive ? colors.error : colors.accentStrong} />}
      <View style={styles.text}>
        <Text color={isDestructive ? colors.error : colors.textPrimary}>{label}</Text>
        {Boolean(description) && (
          <Text variant='caption' color={colors.textSecondary}>
            {description}
          </Text>
        )}
      </View>
      {Boolean(value) && (
        <Text variant='caption' color={colors.textSecondary} numberOfLines={1} style={styles.value}>
          {value}
        </Text>
      )}
      {children}
      {isButton && !children && hasChevron && <Icon name='chevron-right' size={22} color={colors.textSecondary} />}
    </Container>
  )
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: sizes.touchTarget,
    paddingVertical: spacing.md,
  },
  text: { flex: 1 },
  value: { maxWidth: '50%' },
})
