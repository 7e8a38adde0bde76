import { Children } from 'react'
import { StyleSheet, View } from 'react-native'
import * as colors from '../../style/colors'
import * as spacing from '../../style/spacing'
import { Card } from './Card'

/** A card with a divider between its children. */
export function RowGroup({ children }) {
  return (
    <Card style={styles.group}>
      {Children.toArray(children).map((row, index) => (
        <View key={row.key} style={index > 0 && styles.divided}>
          {row}
        </View>
      ))}
    </Card>
  )
}

const styles = StyleSheet.create({
  group: { paddingHorizontal: spacing.md },
  divided: { borderTopWidth: 1, borderTopColor: colors.border },
})
