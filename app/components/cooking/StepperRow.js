import { StyleSheet, View } from 'react-native'
import { Row } from '../core/Row'
import { Stepper } from '../core/Stepper'

/** Takes the props of Stepper. */
export function StepperRow({ label, description, ...stepperProps }) {
  return (
    <Row label={label} description={description}>
      <View style={styles.stepper}>
        <Stepper {...stepperProps} />
      </View>
    </Row>
  )
}

const styles = StyleSheet.create({
  // Wide enough for every value, so that the buttons stay under the finger.
  stepper: { minWidth: 148 },
})
