import { StyleSheet } from 'react-native'
import * as colors from '../../style/colors'
import * as sizes from '../../style/sizes'
import { Text } from './Text'
import { Touchable } from './Touchable'

export function TextButton({ label, color = colors.accentStrong, style, ...touchableProps }) {
  return (
    <Touchable style={[styles.button, style]} {...touchableProps}>
      <Text variant='caption' isBold color={color}>
        {label}
      </Text>
    </Touchable>
  )
}

const styles = StyleSheet.create({
  button: { minWidth: sizes.touchTarget, minHeight: sizes.touchTarget, alignItems: 'center', justifyContent: 'center' },
})
