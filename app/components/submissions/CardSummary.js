import { StyleSheet, View } from 'react-native'
import * as radii from '../../style/radii'
import * as spacing from '../../style/spacing'
import { Text } from '../core/Text'
import { Touchable } from '../core/Touchable'
import { SubmissionPhoto } from './SubmissionPhoto'

/** The tappable top of a submission's card. children follow the name; accessory is a button in the corner. */
export function CardSummary({ photo, name, accessory, onPress, children }) {
  return (
    <View style={styles.row}>
      <Touchable style={[styles.summary, accessory && styles.besideAccessory]} onPress={onPress}>
        <SubmissionPhoto photo={photo} style={styles.photo} />
        <View style={styles.text}>
          <Text variant='heading' numberOfLines={2} maxFontSizeMultiplier={1.5}>
            {name}
          </Text>
          {children}
        </View>
      </Touchable>
      {accessory}
    </View>
  )
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
  summary: { flex: 1, flexDirection: 'row', gap: spacing.md, padding: spacing.md },
  besideAccessory: { paddingRight: 0 },
  photo: { width: 96, height: 72, borderRadius: radii.control },
  text: { flex: 1, gap: spacing.xs },
})
