import { useState } from 'react'
import { StyleSheet, TextInput, View } from 'react-native'
import * as colors from '../../style/colors'
import * as radii from '../../style/radii'
import * as sizes from '../../style/sizes'
import * as spacing from '../../style/spacing'
import * as typography from '../../style/typography'
import { FieldError } from './FieldError'
import { Icon } from './Icon'

/**
 * Takes the props of TextInput.
 *
 * @param {object} props
 * @param {string} props.label Read by screen readers. Wrap the field in a LabeledSection to show a label.
 * @param {boolean} [props.isInvalid] Marks a field whose error is shown elsewhere.
 * @param {React.ReactNode} [props.accessory] A button at the end of the field.
 * @param {React.ComponentType} [props.Input] BottomSheetTextInput, for a field inside a Sheet.
 */
export function TextField({
  label,
  icon,
  error,
  isInvalid = Boolean(error),
  accessory,
  Input = TextInput,
  style,
  onFocus,
  onBlur,
  ...inputProps
}) {
  const [isFocused, setIsFocused] = useState(false)

  function handleFocus(event) {
    setIsFocused(true)
    onFocus?.(event)
  }

  function handleBlur(event) {
    setIsFocused(false)
    onBlur?.(event)
  }

  return (
    <View style={[styles.field, style]}>
      <View style={[styles.box, isFocused && styles.focusedBox, isInvalid && styles.invalidBox]}>
        {icon && <Icon name={icon} size={22} color={colors.textSecondary} />}
        <Input
          aria-label={label}
          placeholderTextColor={isInvalid ? colors.error : colors.textSecondary}
          selectionColor={colors.accent}
          style={[styles.input, inputProps.multiline && styles.multilineInput]}
          onFocus={handleFocus}
          onBlur={handleBlur}
          {...inputProps}
        />
        {accessory}
      </View>
      <FieldError message={error} />
    </View>
  )
}

const styles = StyleSheet.create({
  field: { gap: spacing.xs },
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingLeft: spacing.md,
    borderRadius: radii.container,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surfaceElevated,
  },
  focusedBox: { borderColor: colors.textPrimary },
  invalidBox: { borderColor: colors.error, backgroundColor: colors.errorTint },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: sizes.touchTarget,
    paddingLeft: 0,
    paddingRight: spacing.md,
    fontFamily: typography.body.fontFamily,
    fontSize: typography.body.fontSize,
    color: colors.textPrimary,
  },
  multilineInput: { minHeight: 96, paddingTop: spacing.md, paddingBottom: spacing.md, textAlignVertical: 'top' },
})
