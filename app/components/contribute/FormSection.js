import { StyleSheet, View } from 'react-native'
import * as spacing from '../../style/spacing'
import { Badge } from '../core/Badge'
import { Text } from '../core/Text'

export function FormSection({ number, title, children }) {
  return (
    <View style={styles.section}>
      <View style={styles.titleRow}>
        <Badge value={number} isLarge />
        <Text variant='heading' role='heading' style={styles.title}>
          {title}
        </Text>
      </View>
      {children}
    </View>
  )
}

const styles = StyleSheet.create({
  section: { gap: spacing.gutter },
  titleRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, marginBottom: -spacing.xs },
  title: { flex: 1 },
})
