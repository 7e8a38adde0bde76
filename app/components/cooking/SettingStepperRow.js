import { startTransition, useOptimistic } from 'react'
import { StyleSheet, View } from 'react-native'
import { useSettings } from '../../hooks/useSettings'
import { Row } from '../core/Row'
import { Stepper } from '../core/Stepper'

/** Edits the numeric setting settingName. Also takes the range and button labels of Stepper. */
export function SettingStepperRow({ settingName, label, description, formatValue, ...stepperProps }) {
  const { settings, changeSettings } = useSettings()
  // Ahead of the stored value while a write is pending, so that quick presses all count.
  const [value, setOptimisticValue] = useOptimistic(settings[settingName])

  function handleChange(nextValue) {
    startTransition(async () => {
      setOptimisticValue(nextValue)
      await changeSettings({ [settingName]: nextValue })
    })
  }

  return (
    <Row label={label} description={description}>
      <View style={styles.stepper}>
        <Stepper value={value} valueLabel={formatValue(value)} onChange={handleChange} {...stepperProps} />
      </View>
    </Row>
  )
}

const styles = StyleSheet.create({
  // Wide enough for every value, so that the buttons do not move between presses.
  stepper: { minWidth: 148 },
})
