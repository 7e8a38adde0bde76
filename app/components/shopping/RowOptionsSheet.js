import { StyleSheet, View } from 'react-native'
import { capitalize } from '../../domain/text'
import { useShoppingRow } from '../../hooks/shopping/useShoppingRow'
import * as colors from '../../style/colors'
import * as spacing from '../../style/spacing'
import { Button } from '../core/Button'
import { LabeledSection } from '../core/Section'
import { Sheet } from '../core/Sheet'
import { Text } from '../core/Text'
import { useCloseAndRun } from '../core/useCloseAndRun'

/** Button equivalents of the drag and swipe gestures. It stays open after a move, so that a row can be moved several times. */
export function RowOptionsSheet({ item: { row, rowIndex, section }, onClose }) {
  const closeAndRun = useCloseAndRun(onClose)
  const { labels, moveActions, removeRow } = useShoppingRow(row)

  return (
    <Sheet title={capitalize(labels.text)} onClose={onClose}>
      {labels.caption !== '' && (
        <Text color={colors.textSecondary} style={styles.caption}>
          {labels.caption}
        </Text>
      )}
      <LabeledSection label={`${rowIndex + 1} of ${section.lines.length} in ${section.title}`}>
        <View style={styles.moveButtons}>
          {moveActions.map(({ name, ...buttonProps }) => (
            <Button key={name} variant='secondary' style={styles.moveButton} {...buttonProps} />
          ))}
        </View>
        <Button variant='danger' icon='trash-can-outline' label='Remove' onPress={() => closeAndRun(removeRow)} />
      </LabeledSection>
    </Sheet>
  )
}

const styles = StyleSheet.create({
  caption: { marginTop: -spacing.sm },
  moveButtons: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  moveButton: { flexGrow: 1 },
})
