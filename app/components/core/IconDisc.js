import { StyleSheet, View } from 'react-native'
import * as colors from '../../style/colors'
import * as radii from '../../style/radii'
import { Icon } from './Icon'

/** An icon centered in a circle. Also takes the props of Icon. */
export function IconDisc({ diameter, backgroundColor = colors.accentTint, ...iconProps }) {
  return (
    <View style={[styles.disc, { width: diameter, height: diameter, backgroundColor }]}>
      <Icon color={colors.accentStrong} {...iconProps} />
    </View>
  )
}

const styles = StyleSheet.create({
  disc: { alignItems: 'center', justifyContent: 'center', borderRadius: radii.round },
})
