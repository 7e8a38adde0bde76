import { View } from 'react-native'
import { useAnchorRef } from '../../context/FieldAnchorContext'

/** Marks where the form scrolls to when the field or row at path has the first error. */
export function FieldAnchor({ path, style, children }) {
  return (
    <View ref={useAnchorRef(path)} collapsable={false} style={style}>
      {children}
    </View>
  )
}
