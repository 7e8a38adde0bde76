import { useScrollToTop } from '@react-navigation/native'
import { useEffect, useLayoutEffect, useMemo, useRef, useState } from 'react'
import { StyleSheet, View } from 'react-native'
import { getRowOffset } from '../../domain/shopping/drag'
import { flattenSections } from '../../domain/shopping/sections'
import { useRowDrag } from '../../hooks/shopping/useRowDrag'
import { List } from '../core/List'
import { useBottomClearance } from '../core/useBottomClearance'
import { DragOverlay } from './DragOverlay'
import { RowOptionsSheet } from './RowOptionsSheet'
import { SectionHeading } from './SectionHeading'
import { ShoppingRow } from './ShoppingRow'

// Swipeable rows are slow to mount, so few are rendered ahead of the viewport.
const DRAW_DISTANCE = 150

function getItemType(item) {
  return item.type
}

/** Scrolls to the line with lineId once, when it first appears in items. */
function useScrollToLine(listRef, items, lineId) {
  const scrolledLineIdRef = useRef(lineId)

  useEffect(() => {
    const index = items.findIndex(item => item.row?.line.id === lineId)
    if (index !== -1 && scrolledLineIdRef.current !== lineId) {
      scrolledLineIdRef.current = lineId
      listRef.current.scrollToIndex({ index, viewPosition: 0.5, animated: true })
    }
  }, [items, lineId, listRef])
}

/**
 * @param {object} props
 * @param {'aisle' | 'recipe'} props.grouping A change scrolls to the top.
 * @param {import('../../domain/shopping/sections').ShoppingSection[]} props.sections
 * @param {string | null} props.addedLineId
 */
export function ShoppingRows({ grouping, sections, addedLineId }) {
  const listRef = useRef(null)
  const items = useMemo(() => flattenSections(sections), [sections])
  const { drag, overlayTop, dragHandlers } = useRowDrag(listRef, items, useBottomClearance())
  const [optionsItemId, setOptionsItemId] = useState(null)
  const optionsItem = items.find(item => item.id === optionsItemId)
  useScrollToTop(listRef)
  useScrollToLine(listRef, items, addedLineId)
  useLayoutEffect(() => {
    listRef.current.scrollToOffset({ offset: 0, animated: false })
  }, [grouping])

  function renderItem({ item }) {
    if (item.type === 'heading') {
      return <SectionHeading recipeId={item.section.recipeId} title={item.section.title} />
    }
    return (
      <ShoppingRow
        {...item.row}
        itemId={item.id}
        isDragged={item === drag?.item}
        dragOffset={item.section === drag?.item.section ? getRowOffset(item.rowIndex, drag) : undefined}
        dragHandlers={dragHandlers}
        onShowOptions={setOptionsItemId}
      />
    )
  }

  return (
    <View style={styles.container}>
      <List
        ref={listRef}
        data={items}
        drawDistance={DRAW_DISTANCE}
        getItemType={getItemType}
        renderItem={renderItem}
        ItemSeparatorComponent={null}
        keyboardDismissMode='on-drag'
        contentStyle={styles.content}
      />
      {drag && <DragOverlay row={drag.item.row} top={overlayTop} />}
      {optionsItem && <RowOptionsSheet item={optionsItem} onClose={() => setOptionsItemId(null)} />}
    </View>
  )
}

const styles = StyleSheet.create({
  container: { flex: 1 },
  content: { paddingHorizontal: 0, paddingTop: 0 },
})
