import { KeyboardAwareScrollView } from 'react-native-keyboard-controller'
import { useBottomClearance } from './useBottomClearance'

// Room under the focused field for its message and for a button or the first suggestions.
const KEYBOARD_CLEARANCE = 140

/** A ScrollView that keeps the focused field above the keyboard. */
export function FormScrollView({ contentStyle, ...scrollViewProps }) {
  const paddingBottom = useBottomClearance()

  return (
    <KeyboardAwareScrollView
      bottomOffset={KEYBOARD_CLEARANCE}
      keyboardShouldPersistTaps='handled'
      contentContainerStyle={[contentStyle, { paddingBottom }]}
      {...scrollViewProps}
    />
  )
}
