import { StyleSheet, View } from 'react-native'
import * as colors from '../../style/colors'
import * as radii from '../../style/radii'
import * as shadows from '../../style/shadows'
import * as spacing from '../../style/spacing'
import { Photo } from './Photo'

function FramedPhoto({ source, style }) {
  return (
    <View style={[styles.frame, style]}>
      <Photo source={source} style={styles.photo} />
    </View>
  )
}

/** Three overlapping photos, the illustration of an empty state. */
export function PhotoStack({ sources: [leftSource, centerSource, rightSource] }) {
  return (
    <View style={styles.stack}>
      <FramedPhoto source={leftSource} style={styles.left} />
      <FramedPhoto source={rightSource} style={styles.right} />
      <FramedPhoto source={centerSource} style={styles.center} />
    </View>
  )
}

const styles = StyleSheet.create({
  stack: { width: 264, height: 120, alignItems: 'center', justifyContent: 'center' },
  frame: {
    width: 92,
    aspectRatio: 1,
    padding: spacing.xs,
    borderRadius: radii.container,
    backgroundColor: colors.surfaceElevated,
  },
  photo: { flex: 1, borderRadius: radii.control },
  left: { position: 'absolute', left: 0, transform: [{ rotate: '-10deg' }] },
  right: { position: 'absolute', right: 0, transform: [{ rotate: '10deg' }] },
  center: { width: 120, boxShadow: shadows.floating },
})
