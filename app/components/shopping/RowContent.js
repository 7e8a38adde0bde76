import { StyleSheet, View } from 'react-native'
import * as colors from '../../style/colors'
import * as sizes from '../../style/sizes'
import * as spacing from '../../style/spacing'
import { CheckMark } from '../core/CheckMark'
import { Text } from '../core/Text'
import { Touchable } from '../core/Touchable'
import { AmountText } from '../recipe/AmountText'

/**
 * @param {object} props The remaining props go to the checkbox.
 * @param {ReturnType<typeof import('../../domain/shopping/format').formatLine>} props.labels
 * @param {React.ReactNode} props.handle
 */
export function RowContent({ labels, isChecked, hasDivider, handle, ...touchableProps }) {
  return (
    <View style={styles.row}>
      {hasDivider && <View style={styles.divider} />}
      <Touchable
        role='checkbox'
        aria-label={labels.text}
        aria-checked={isChecked}
        accessibilityHint={labels.caption}
        style={styles.checkbox}
        {...touchableProps}
      >
        <CheckMark isChecked={isChecked} />
        <View style={styles.text}>
          <AmountText
            amount={labels.amount}
            name={labels.name}
            isDimmed={isChecked}
            style={isChecked && styles.checked}
          />
          {labels.caption !== '' && (
            <Text variant='caption' color={colors.textSecondary} numberOfLines={1}>
              {labels.caption}
            </Text>
          )}
        </View>
      </Touchable>
      <View style={styles.handle}>{handle}</View>
    </View>
  )
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', paddingRight: spacing.xs },
  divider: {
    position: 'absolute',
    top: 0,
    left: spacing.gutter,
    right: spacing.gutter,
    height: 1,
    backgroundColor: colors.border,
  },
  checkbox: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: sizes.touchTarget,
    paddingLeft: spacing.gutter,
  },
  text: { flex: 1, paddingVertical: spacing.sm },
  checked: { textDecorationLine: 'line-through' },
  handle: { width: sizes.touchTarget, alignItems: 'center' },
})
