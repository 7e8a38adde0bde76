import { StyleSheet } from 'react-native'
import Animated, { useAnimatedStyle } from 'react-native-reanimated'
import { useShoppingRow } from '../../hooks/shopping/useShoppingRow'
import * as colors from '../../style/colors'
import * as shadows from '../../style/shadows'
import { Icon } from '../core/Icon'
import { RowContent } from './RowContent'

/** The copy of a dragged row that tracks the touch position. It is outside the list, which may recycle the original. */
export function DragOverlay({ row, top }) {
  const { labels } = useShoppingRow(row)
  const positionStyle = useAnimatedStyle(() => ({ transform: [{ translateY: top.get() }] }))
  const handle = <Icon name='drag-horizontal-variant' color={colors.accentStrong} />

  return (
    <Animated.View aria-hidden style={[styles.overlay, positionStyle]}>
      <RowContent labels={labels} isChecked={row.line.checked} handle={handle} />
    </Animated.View>
  )
}

const styles = StyleSheet.create({
  overlay: {
    position: 'absolute',
    top: 0,
    left: 0,
    right: 0,
    backgroundColor: colors.surfaceElevated,
    boxShadow: shadows.floating,
    pointerEvents: 'none',
  },
})
