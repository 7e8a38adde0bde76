import { StyleSheet, View } from 'react-native'
import * as colors from '../../style/colors'
import * as spacing from '../../style/spacing'
import { Text } from './Text'

/** Content under a serif title. accessory sits at the other end of the title's row. */
export function Section({ title, accessory, children }) {
  return (
    <View style={styles.section}>
      <View style={styles.titleRow}>
        <Text variant='title' role='heading' style={styles.title}>
          {title}
        </Text>
        {accessory}
      </View>
      {children}
    </View>
  )
}

/** Content under a label in small capitals. */
export function LabeledSection({ label, children }) {
  return (
    <View style={styles.labeledSection}>
      <Text variant='label' role='heading' color={colors.textSecondary}>
        {label}
      </Text>
      {children}
    </View>
  )
}

const styles = StyleSheet.create({
  section: { gap: spacing.md },
  labeledSection: { gap: spacing.sm },
  titleRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    rowGap: spacing.sm,
  },
  title: { flexShrink: 1 },
})
