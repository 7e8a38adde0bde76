import { memo } from 'react'
import Animated, { useReducedMotion } from 'react-native-reanimated'
import { useShoppingRow } from '../../hooks/shopping/useShoppingRow'
import { DragHandle } from './DragHandle'
import { RowContent } from './RowContent'
import { SwipeToRemove } from './SwipeToRemove'

const OFFSET_TRANSITION = { transitionProperty: 'transform', transitionDuration: 150 }

/**
 * Takes the fields of a ShoppingRow as separate props, so that it renders again only when one of them changes.
 *
 * @param {object} props
 * @param {number} [props.dragOffset] The vertical offset while a row of the same section is dragged.
 * @param {(itemId: string) => void} props.onShowOptions
 */
export const ShoppingRow = memo(function ShoppingRow({
  itemId,
  isDragged,
  dragOffset,
  dragHandlers,
  onShowOptions,
  ...row
}) {
  const { labels, moveActions, toggleRow, removeRow } = useShoppingRow(row)
  const actions = [
    ...moveActions.filter(action => !action.disabled),
    { name: 'remove', label: 'Remove', onPress: removeRow },
  ]
  const isAnimated = !useReducedMotion() && dragOffset !== undefined
  const dragStyle = { opacity: isDragged ? 0 : 1, transform: [{ translateY: dragOffset ?? 0 }] }

  function handleAccessibilityAction({ nativeEvent }) {
    actions.find(action => action.name === nativeEvent.actionName).onPress()
  }

  const handle = (
    <DragHandle
      itemId={itemId}
      label={`Move or remove ${labels.name}`}
      dragHandlers={dragHandlers}
      onPress={() => onShowOptions(itemId)}
    />
  )

  return (
    <Animated.View style={[dragStyle, isAnimated && OFFSET_TRANSITION]}>
      <SwipeToRemove itemId={itemId} onRemove={removeRow}>
        <RowContent
          labels={labels}
          isChecked={row.line.checked}
          hasDivider={row.previousLineId !== undefined && dragOffset === undefined}
          handle={handle}
          accessibilityActions={actions.map(({ name, label }) => ({ name, label }))}
          onAccessibilityAction={handleAccessibilityAction}
          onPress={toggleRow}
        />
      </SwipeToRemove>
    </Animated.View>
  )
})
