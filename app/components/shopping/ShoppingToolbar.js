import { StyleSheet, View } from 'react-native'
import * as spacing from '../../style/spacing'
import { IconButton } from '../core/IconButton'
import { SegmentedControl } from '../core/SegmentedControl'

const GROUPINGS = [
  { value: 'aisle', label: 'By aisle' },
  { value: 'recipe', label: 'By recipe' },
]

export function ShoppingToolbar({ grouping, onGroupingChange, onShare }) {
  return (
    <View style={styles.toolbar}>
      <View style={styles.grouping}>
        <SegmentedControl label='Group items' options={GROUPINGS} value={grouping} onChange={onGroupingChange} />
      </View>
      <IconButton icon='export-variant' label='Share list' style={styles.shareButton} onPress={onShare} />
    </View>
  )
}

const styles = StyleSheet.create({
  toolbar: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  grouping: { flex: 1 },
  shareButton: { marginRight: -spacing.md, marginVertical: -spacing.xs },
})
