import { StyleSheet, View } from 'react-native'
import * as colors from '../../style/colors'
import * as spacing from '../../style/spacing'
import { Card } from './Card'
import { Photo } from './Photo'

/** A tinted card with its children beside an image from style/artwork. Takes the props of Card. */
export function PhotoCard({ photo, children, ...cardProps }) {
  return (
    <Card style={styles.card} {...cardProps}>
      <View style={styles.text}>{children}</View>
      <Photo source={photo} style={styles.photo} />
    </Card>
  )
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', backgroundColor: colors.accentTint },
  text: { flex: 1, gap: spacing.xs, padding: spacing.gutter },
  photo: { width: '36%' },
})
