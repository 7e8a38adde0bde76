import { useCallback, useLayoutEffect, useMemo, useRef, useState } from 'react'
import { useSharedValue } from 'react-native-reanimated'
import { useServices } from '../../context/ServicesContext'
import { clampToViewport, getDragPosition, getScrollStep } from '../../domain/shopping/drag'
import { useShoppingEdits } from './useShoppingEdits'

function createDrag(list, itemId) {
  const itemIndex = list.props.data.findIndex(({ id }) => id === itemId)
  const item = list.props.data[itemIndex]
  return {
    item,
    firstItemIndex: itemIndex - item.rowIndex,
    sourceIndex: item.rowIndex,
    targetIndex: item.rowIndex,
    height: list.getLayout(itemIndex).height,
    startScrollOffset: list.getAbsoluteLastScrollOffset(),
    translationY: 0,
  }
}

function measureDrag(list, drag, bottomClearance) {
  // Layouts are read on every frame, because the list only estimates a row until it scrolls into view.
  const layouts = drag.item.section.lines.map((_, rowIndex) => list.getLayout(drag.firstItemIndex + rowIndex))
  const scrollOffset = list.getAbsoluteLastScrollOffset()
  const distance = drag.translationY + scrollOffset - drag.startScrollOffset
  const { y, targetIndex } = getDragPosition(layouts, drag.sourceIndex, distance)
  const maxTop = list.getWindowSize().height - bottomClearance - drag.height
  return { targetIndex, scrollOffset, ...clampToViewport(y + list.getFirstItemOffset() - scrollOffset, maxTop) }
}

/**
 * Reorders the rows of one section of a FlashList, scrolling while the dragged row is past an edge.
 *
 * @param {React.RefObject<import('@shopify/flash-list').FlashListRef>} listRef
 * @param {import('../../domain/shopping/sections').ShoppingListItem[]} items The data of the list.
 * @param {number} bottomClearance The height that is covered at the bottom of the list.
 * @returns drag is null between drags. overlayTop is the top of the dragged row within the list's viewport.
 *   dragHandlers keeps its identity between renders.
 */
export function useRowDrag(listRef, items, bottomClearance) {
  const { haptics } = useServices().adapters
  const { moveLine } = useShoppingEdits()
  const [drag, setDrag] = useState(null)
  const overlayTop = useSharedValue(0)
  // Changes on every frame; drag is a snapshot of it, taken only when targetIndex changes.
  const dragRef = useRef(null)
  const frameIdRef = useRef(null)

  const stopTracking = useCallback(() => {
    cancelAnimationFrame(frameIdRef.current)
    dragRef.current = null
  }, [])

  // A change of items ends a drag: after a drop, the rows lose their offsets in the render that reorders them.
  useLayoutEffect(() => stopTracking, [items, stopTracking])

  const dragHandlers = useMemo(() => {
    function publishTarget(targetIndex) {
      dragRef.current.targetIndex = targetIndex
      haptics.signalSelection()
      setDrag({ ...dragRef.current })
    }

    function runFrame(previousTimeMs) {
      const timeMs = performance.now()
      const list = listRef.current
      const { targetIndex, scrollOffset, visibleTop, overshoot } = measureDrag(list, dragRef.current, bottomClearance)
      overlayTop.set(visibleTop)
      if (overshoot !== 0) {
        const scrollStep = getScrollStep(overshoot, timeMs - previousTimeMs)
        list.scrollToOffset({ offset: scrollOffset + scrollStep, animated: false })
      }
      if (targetIndex !== dragRef.current.targetIndex) {
        publishTarget(targetIndex)
      }
      frameIdRef.current = requestAnimationFrame(() => runFrame(timeMs))
    }

    // handlerTag identifies a gesture, so that a concurrent gesture on another row is ignored.
    const isActiveGesture = event => dragRef.current?.handlerTag === event.handlerTag

    return {
      onStart({ handlerTag }, itemId) {
        if (!dragRef.current) {
          dragRef.current = { ...createDrag(listRef.current, itemId), handlerTag }
          publishTarget(dragRef.current.sourceIndex)
          runFrame(performance.now())
        }
      },
      onUpdate(event) {
        if (isActiveGesture(event)) {
          dragRef.current.translationY = event.translationY
        }
      },
      async onEnd(event, isCompleted) {
        if (!isActiveGesture(event)) {
          return
        }
        const { item, sourceIndex } = dragRef.current
        const { targetIndex } = measureDrag(listRef.current, dragRef.current, bottomClearance)
        stopTracking()
        const { lines } = item.section
        const hasNewIndex = isCompleted && targetIndex !== sourceIndex
        const isMoved = hasNewIndex && (await moveLine(lines[sourceIndex].id, lines[targetIndex].id))
        if (!isMoved) {
          setDrag(null)
        }
      },
    }
  }, [bottomClearance, haptics, listRef, moveLine, overlayTop, stopTracking])

  return { drag: items.includes(drag?.item) ? drag : null, overlayTop, dragHandlers }
}
