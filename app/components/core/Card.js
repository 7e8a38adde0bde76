import { StyleSheet, View } from 'react-native'
import * as colors from '../../style/colors'
import * as radii from '../../style/radii'
import { Touchable } from './Touchable'

/** A flat container with no padding of its own. With onPress it is a button. */
export function Card({ style, ...containerProps }) {
  const Container = containerProps.onPress ? Touchable : View
  return <Container style={[styles.card, style]} {...containerProps} />
}

const styles = StyleSheet.create({
  card: { overflow: 'hidden', borderRadius: radii.container, backgroundColor: colors.surface },
})
