import { StyleSheet } from 'react-native'
import * as colors from '../../style/colors'
import * as spacing from '../../style/spacing'
import { Card } from '../core/Card'
import { Icon } from '../core/Icon'
import { Text } from '../core/Text'

export function TipNote({ tip }) {
  return (
    <Card style={styles.card}>
      <Icon name='leaf' size={22} color={colors.success} />
      <Text style={styles.text}>{tip}</Text>
    </Card>
  )
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', gap: spacing.md, padding: spacing.md, backgroundColor: colors.successTint },
  text: { flex: 1 },
})
