import { StyleSheet, View } from 'react-native'
import * as colors from '../../style/colors'

export function Screen({ children }) {
  return <View style={styles.screen}>{children}</View>
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: colors.background },
})
