import { LinearGradient } from 'expo-linear-gradient'
import { StyleSheet } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import * as colors from '../../style/colors'

/** Lightens the top of a photo, so that the status bar's dark text stays legible on it. */
export function StatusBarScrim() {
  const insets = useSafeAreaInsets()
  return <LinearGradient colors={colors.scrimGradient} style={[styles.scrim, { height: insets.top * 1.5 }]} />
}

const styles = StyleSheet.create({
  scrim: { position: 'absolute', top: 0, left: 0, right: 0 },
})
