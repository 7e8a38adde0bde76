import { StyleSheet, View } from 'react-native'
import * as colors from '../../style/colors'
import * as radii from '../../style/radii'
import * as spacing from '../../style/spacing'
import { Text } from './Text'
import { Touchable } from './Touchable'

/** @param {{ label: string, options: { value: string, label: string }[], value: string }} props */
export function SegmentedControl({ label, options, value, onChange }) {
  return (
    <View role='radiogroup' aria-label={label} style={styles.track}>
      {options.map(option => {
        const isSelected = option.value === value
        return (
          <Touchable
            key={option.value}
            role='radio'
            aria-checked={isSelected}
            hitSlop={{ top: 6, bottom: 6 }}
            style={[styles.segment, isSelected && styles.selected]}
            onPress={() => onChange(option.value)}
          >
            <Text variant='caption' isBold={isSelected} isCentered maxFontSizeMultiplier={1.5}>
              {option.label}
            </Text>
          </Touchable>
        )
      })}
    </View>
  )
}

const styles = StyleSheet.create({
  track: { flexDirection: 'row', padding: 3, borderRadius: radii.control + 2, backgroundColor: colors.border },
  segment: { flex: 1, minHeight: 36, justifyContent: 'center', padding: spacing.xs, borderRadius: radii.control },
  selected: { backgroundColor: colors.surfaceElevated },
})
