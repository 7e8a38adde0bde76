import { StyleSheet, View } from 'react-native'
import * as artwork from '../../style/artwork'
import * as colors from '../../style/colors'
import * as spacing from '../../style/spacing'
import { Card } from '../core/Card'
import { Photo } from '../core/Photo'
import { Text } from '../core/Text'

export function EmptyWeekCard() {
  return (
    <Card style={styles.card}>
      <View style={styles.text}>
        <Text variant='heading' role='heading'>
          Nothing planned yet
        </Text>
        <Text variant='caption' color={colors.textSecondary}>
          Tap any meal below to choose a recipe for it.
        </Text>
      </View>
      <Photo source={artwork.pho} style={styles.photo} />
    </Card>
  )
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', backgroundColor: colors.accentTint },
  text: { flex: 1, gap: spacing.xs, padding: spacing.gutter },
  photo: { width: '36%' },
})
