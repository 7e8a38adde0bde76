import { FlashList } from '@shopify/flash-list'
import { StyleSheet, View } from 'react-native'
import * as spacing from '../../style/spacing'
import { useBottomClearance } from './useBottomClearance'

function RowGap() {
  return <View style={styles.rowGap} />
}

function getItemId(item) {
  return item.id
}

/** A recycling list that fills a screen. Takes the props of FlashList. */
export function List({ contentStyle, ...listProps }) {
  const paddingBottom = useBottomClearance()

  return (
    <FlashList
      keyExtractor={getItemId}
      ItemSeparatorComponent={RowGap}
      keyboardShouldPersistTaps='handled'
      // The default holds the visible row in place when data changes, which would hide new top results.
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={{ ...styles.content, paddingBottom, ...contentStyle }}
      {...listProps}
    />
  )
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: spacing.gutter, paddingTop: spacing.gutter },
  rowGap: { height: spacing.md },
})
