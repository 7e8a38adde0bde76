import { StyleSheet, View } from 'react-native'
import { useServices } from '../../context/ServicesContext'
import * as colors from '../../style/colors'
import * as radii from '../../style/radii'
import * as spacing from '../../style/spacing'
import { IconButton } from './IconButton'
import { Text } from './Text'

/**
 * @param {object} props
 * @param {{ min: number, max: number, step?: number }} props.range
 * @param {string} props.valueLabel The value as it is shown, such as "4 servings".
 */
export function Stepper({ value, range, valueLabel, decrementLabel, incrementLabel, onChange }) {
  const { haptics } = useServices().adapters
  const { min, max, step = 1 } = range

  function changeValue(difference) {
    haptics.signalSelection()
    onChange(Math.min(max, Math.max(min, value + difference)))
  }

  return (
    <View style={styles.stepper}>
      <IconButton icon='minus' label={decrementLabel} disabled={value <= min} onPress={() => changeValue(-step)} />
      <Text isBold isCentered aria-live='polite' maxFontSizeMultiplier={1.5} style={styles.value}>
        {valueLabel}
      </Text>
      <IconButton icon='plus' label={incrementLabel} disabled={value >= max} onPress={() => changeValue(step)} />
    </View>
  )
}

const styles = StyleSheet.create({
  stepper: {
    flexDirection: 'row',
    alignItems: 'center',
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radii.container,
    backgroundColor: colors.surfaceElevated,
  },
  value: { flexGrow: 1, minWidth: 48, marginHorizontal: -spacing.sm },
})
