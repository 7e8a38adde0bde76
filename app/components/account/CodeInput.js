import { StyleSheet, TextInput, View } from 'react-native'
import { CODE_LENGTH, extractCode } from '../../domain/community/signInCode'
import * as colors from '../../style/colors'
import * as radii from '../../style/radii'
import * as spacing from '../../style/spacing'
import { Text } from '../core/Text'

/** One box per digit, under a single invisible input, so that paste and autofill deliver the whole code. */
export function CodeInput({ code, isInvalid, onChange }) {
  return (
    <View>
      <View aria-hidden style={styles.boxes}>
        {Array.from({ length: CODE_LENGTH }, (_, digitIndex) => (
          <View
            key={digitIndex}
            style={[styles.box, digitIndex === code.length && styles.activeBox, isInvalid && styles.invalidBox]}
          >
            <Text variant='step' maxFontSizeMultiplier={1.2}>
              {code[digitIndex]}
            </Text>
          </View>
        ))}
      </View>
      <TextInput
        aria-label={`${CODE_LENGTH}-digit code`}
        autoFocus
        autoComplete='one-time-code'
        inputMode='numeric'
        value={code}
        style={[StyleSheet.absoluteFill, styles.input]}
        onChangeText={text => onChange(extractCode(text))}
      />
    </View>
  )
}

const styles = StyleSheet.create({
  boxes: { flexDirection: 'row', gap: spacing.sm },
  box: {
    flex: 1,
    height: 60,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radii.container,
    backgroundColor: colors.surfaceElevated,
  },
  activeBox: { borderWidth: 2, borderColor: colors.textPrimary },
  invalidBox: { borderColor: colors.error },
  // iOS ignores touches on a view whose opacity is 0.01 or less.
  input: { opacity: 0.02, color: 'transparent' },
})
