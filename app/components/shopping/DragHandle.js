import { useMemo } from 'react'
import { View } from 'react-native'
import { Gesture, GestureDetector } from 'react-native-gesture-handler'
import * as colors from '../../style/colors'
import { IconButton } from '../core/IconButton'

// Below the distance at which a scroll view takes the touch: 8 dp on Android, 10 pt on iOS.
const ACTIVATION_DISTANCE = 5

/** Dragging it reorders the row; pressing it calls onPress. dragHandlers comes from useRowDrag. */
export function DragHandle({ itemId, label, dragHandlers, onPress }) {
  const panGesture = useMemo(
    () =>
      Gesture.Pan()
        .runOnJS(true)
        .activeOffsetY([-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE])
        .onStart(event => dragHandlers.onStart(event, itemId))
        .onUpdate(dragHandlers.onUpdate)
        .onEnd(dragHandlers.onEnd),
    [dragHandlers, itemId],
  )

  return (
    <GestureDetector gesture={panGesture}>
      <View collapsable={false}>
        <IconButton icon='drag-horizontal-variant' label={label} color={colors.textSecondary} onPress={onPress} />
      </View>
    </GestureDetector>
  )
}
