import { StyleSheet, View } from 'react-native'
import { useOptimisticValue } from '../../hooks/useOptimisticValue'
import { useSettings } from '../../hooks/useSettings'
import { Row } from '../core/Row'
import { Stepper } from '../core/Stepper'

/** Edits the numeric setting settingName. Also takes the range and button labels of Stepper. */
export function SettingStepperRow({ settingName, label, description, formatValue, ...stepperProps }) {
  const { settings, changeSettings } = useSettings()
  const [value, changeValue] = useOptimisticValue(settings[settingName], nextValue =>
    changeSettings({ [settingName]: nextValue }),
  )

  return (
    <Row label={label} description={description}>
      <View style={styles.stepper}>
        <Stepper value={value} valueLabel={formatValue(value)} onChange={changeValue} {...stepperProps} />
      </View>
    </Row>
  )
}

const styles = StyleSheet.create({
  // Wide enough for every value, so that the buttons do not move between presses.
  stepper: { minWidth: 148 },
})
