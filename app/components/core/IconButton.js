import { StyleSheet } from 'react-native'
import * as radii from '../../style/radii'
import * as sizes from '../../style/sizes'
import { Badge } from './Badge'
import { Icon } from './Icon'
import { Touchable } from './Touchable'

export function IconButton({ icon, label, color, backgroundColor, badgeCount = 0, style, ...touchableProps }) {
  return (
    <Touchable aria-label={label} style={[styles.button, { backgroundColor }, style]} {...touchableProps}>
      <Icon name={icon} color={color} />
      {badgeCount > 0 && <Badge value={badgeCount} style={styles.badge} />}
    </Touchable>
  )
}

const styles = StyleSheet.create({
  button: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.round,
  },
  badge: { position: 'absolute', top: -2, right: -2 },
})
