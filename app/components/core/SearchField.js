import * as colors from '../../style/colors'
import { IconButton } from './IconButton'
import { TextField } from './TextField'

/** A TextField for looking something up, with a button that clears it. */
export function SearchField({
  value,
  onChangeText,
  canClear = value !== '',
  onClear = () => onChangeText(''),
  ...fieldProps
}) {
  const clearButton = (
    <IconButton icon='close-circle' label='Clear search' color={colors.textSecondary} onPress={onClear} />
  )

  return (
    <TextField
      icon='magnify'
      autoCapitalize='none'
      autoComplete='off'
      autoCorrect={false}
      enterKeyHint='search'
      value={value}
      accessory={canClear && clearButton}
      onChangeText={onChangeText}
      {...fieldProps}
    />
  )
}
