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

/**
 * @param {object} props
 * @param {string} props.itemId Changes when the list recycles the row.
 * @param {() => Promise<boolean>} props.onRemove Resolves false after a failed write.
 */
export function SwipeToRemove({ itemId, onRemove, children }) {
  const swipeableRef = useRef(null)
  const onRemoveRef = useRef(onRemove)
  const isSwipedRef = useRef(false)

  useLayoutEffect(() => {
    onRemoveRef.current = onRemove
  })

  useLayoutEffect(() => {
    if (isSwipedRef.current) {
      isSwipedRef.current = false
      // reset() skips the animation. Only close() disables the tap gesture that would take the next item's presses.
      swipeableRef.current.reset()
      swipeableRef.current.close()
    }
  }, [itemId])

  // New handlers would make the swipeable rebuild its worklets and gestures each time the row is recycled.
  const handleRelease = useCallback(() => {
    isSwipedRef.current = true
  }, [])

  const handleOpen = useCallback(async () => {
    // This event comes from the UI thread, so it can arrive after the row was recycled for another item.
    const isRemoved = isSwipedRef.current && (await onRemoveRef.current())
    if (!isRemoved) {
      swipeableRef.current?.close()
    }
  }, [])

  return (
    <ReanimatedSwipeable
      ref={swipeableRef}
      rightThreshold={REMOVAL_DISTANCE}
      animationOptions={ANIMATION_OPTIONS}
      renderRightActions={renderBackdrop}
      childrenContainerStyle={styles.content}
      onSwipeableWillOpen={handleRelease}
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
