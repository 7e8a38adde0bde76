import { StyleSheet, View } from 'react-native'
import * as colors from '../../style/colors'
import * as spacing from '../../style/spacing'
import { ProgressBar } from '../core/ProgressBar'
import { Text } from '../core/Text'

export function ShoppingProgress({ checkedCount, lineCount }) {
  const isComplete = checkedCount === lineCount
  return (
    <View style={styles.row}>
      <ProgressBar label='Items checked' progress={checkedCount / lineCount} style={styles.bar} />
      <Text variant='caption' isBold={isComplete} color={isComplete ? colors.success : colors.textSecondary}>
        {isComplete ? 'All done' : `${checkedCount} of ${lineCount}`}
      </Text>
    </View>
  )
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  bar: { flex: 1 },
})
