import { useCallback, useLayoutEffect, useRef } from 'react'
import { StyleSheet, View } from 'react-native'
import ReanimatedSwipeable from 'react-native-gesture-handler/ReanimatedSwipeable'
import * as colors from '../../style/colors'
import * as spacing from '../../style/spacing'
import { Icon } from '../core/Icon'
import { Text } from '../core/Text'

const REMOVAL_DISTANCE = 96
// The row is removed when this animation ends, and the default spring takes about a second to settle.
const ANIMATION_OPTIONS = { mass: 1, stiffness: 900, damping: 45 }

function renderBackdrop() {
  return (
    <View aria-hidden style={styles.backdrop}>
      <Text isBold color={colors.textOnAccent}>
        Remove
      </Text>
      <Icon name='trash-can-outline' size={22} color={colors.textOnAccent} />
    </View>
  )
}

/** @param {{ itemId: string, onRemove: () => Promise<void> }} props itemId changes when the list recycles the row. */
export function SwipeToRemove({ itemId, onRemove, children }) {
  const swipeableRef = useRef(null)
  const onRemoveRef = useRef(onRemove)

  useLayoutEffect(() => {
    onRemoveRef.current = onRemove
  })

  useLayoutEffect(() => {
    swipeableRef.current.reset()
  }, [itemId])

  // A new handler would make the swipeable rebuild its worklets and gestures each time the row is recycled.
  const handleOpen = useCallback(async () => {
    await onRemoveRef.current()
    // The row is still mounted after a failed write.
    swipeableRef.current?.close()
  }, [])

  return (
    <ReanimatedSwipeable
      ref={swipeableRef}
      rightThreshold={REMOVAL_DISTANCE}
      animationOptions={ANIMATION_OPTIONS}
      renderRightActions={renderBackdrop}
      childrenContainerStyle={styles.content}
      onSwipeableOpen={handleOpen}
    >
      {children}
    </ReanimatedSwipeable>
  )
}

const styles = StyleSheet.create({
  content: { backgroundColor: colors.background },
  backdrop: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: spacing.sm,
    paddingHorizontal: spacing.gutter,
    backgroundColor: colors.error,
  },
})
