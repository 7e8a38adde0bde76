import { StyleSheet, View } from 'react-native'
import * as colors from '../../style/colors'
import * as radii from '../../style/radii'
import * as spacing from '../../style/spacing'

const ROW_COUNT = 5

/** The loading state of a list whose rows have a photo and a few lines of text. */
export function Skeleton() {
  return (
    <View accessible role='progressbar' aria-label='Loading' style={styles.list}>
      {Array.from({ length: ROW_COUNT }, (_, rowIndex) => (
        <View key={rowIndex} style={[styles.row, { opacity: 1 - rowIndex / ROW_COUNT }]}>
          <View style={styles.photo} />
          <View style={styles.lines}>
            <View style={styles.line} />
            <View style={[styles.line, styles.shortLine]} />
          </View>
        </View>
      ))}
    </View>
  )
}

const styles = StyleSheet.create({
  list: { gap: spacing.md, padding: spacing.gutter },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  photo: { width: 112, height: 84, borderRadius: radii.container, backgroundColor: colors.border },
  lines: { flex: 1, gap: spacing.md },
  line: { width: '85%', height: 18, borderRadius: radii.tag, backgroundColor: colors.border },
  shortLine: { width: '50%', height: 12 },
})
