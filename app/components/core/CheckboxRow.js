import { StyleSheet, View } from 'react-native'
import { useServices } from '../../context/ServicesContext'
import * as sizes from '../../style/sizes'
import * as spacing from '../../style/spacing'
import { CheckMark } from './CheckMark'
import { Touchable } from './Touchable'

/** A row of a RowGroup that is a checkbox. children are its label. */
export function CheckboxRow({ isChecked, onToggle, children }) {
  const { haptics } = useServices().adapters

  function handlePress() {
    haptics.signalSelection()
    onToggle()
  }

  return (
    <Touchable role='checkbox' aria-checked={isChecked} style={styles.row} onPress={handlePress}>
      <CheckMark isChecked={isChecked} />
      <View style={styles.label}>{children}</View>
    </Touchable>
  )
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, minHeight: sizes.touchTarget },
  label: { flex: 1, paddingVertical: spacing.sm },
})
