import { useNavigation } from '@react-navigation/native'
import { StyleSheet, View } from 'react-native'
import * as artwork from '../../style/artwork'
import * as colors from '../../style/colors'
import * as spacing from '../../style/spacing'
import { Card } from '../core/Card'
import { Photo } from '../core/Photo'
import { Text } from '../core/Text'

export function CookWithCard() {
  const navigation = useNavigation()

  return (
    <Card style={styles.card} onPress={() => navigation.navigate('CookWith')}>
      <View style={styles.text}>
        <Text variant='label' color={colors.accentStrong}>
          Cook With
        </Text>
        <Text variant='heading'>What’s in your kitchen?</Text>
        <Text variant='caption' color={colors.textSecondary}>
          Find a meal from what you already have.
        </Text>
      </View>
      <Photo source={artwork.stuffedPeppers} style={styles.photo} />
    </Card>
  )
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', backgroundColor: colors.accentTint },
  text: { flex: 1, gap: spacing.xs, padding: spacing.gutter },
  photo: { width: '36%' },
})
