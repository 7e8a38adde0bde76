import { ScrollView, StyleSheet } from 'react-native'
import * as spacing from '../../style/spacing'

/** A horizontal row that scrolls under the screen's gutter. */
export function Carousel(scrollViewProps) {
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps='handled'
      style={styles.carousel}
      contentContainerStyle={styles.content}
      {...scrollViewProps}
    />
  )
}

const styles = StyleSheet.create({
  carousel: { flexGrow: 0, marginHorizontal: -spacing.gutter },
  content: { gap: spacing.md, paddingHorizontal: spacing.gutter },
})
