import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons'
import * as colors from '../../style/colors'

export function Icon({ name, size = 24, color = colors.textPrimary }) {
  return <MaterialCommunityIcons name={name} size={size} color={color} aria-hidden />
}
