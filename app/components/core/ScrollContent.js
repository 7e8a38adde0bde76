import { ScrollView, StyleSheet } from 'react-native'
import * as spacing from '../../style/spacing'
import { useBottomClearance } from './useBottomClearance'

/** The scrolling body of a screen, with the gutter around it and a gap between its sections. */
export function ScrollContent({ contentStyle, ...scrollViewProps }) {
  const paddingBottom = useBottomClearance()

  return (
    <ScrollView
      keyboardShouldPersistTaps='handled'
      contentContainerStyle={[styles.content, { paddingBottom }, contentStyle]}
      {...scrollViewProps}
    />
  )
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, gap: spacing.lg, padding: spacing.gutter },
})
