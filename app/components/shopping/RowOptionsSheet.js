import { StyleSheet, View } from 'react-native'
import { capitalize } from '../../domain/text'
import { useShoppingRow } from '../../hooks/shopping/useShoppingRow'
import * as colors from '../../style/colors'
import * as spacing from '../../style/spacing'
import { Row } from '../core/Row'
import { RowGroup } from '../core/RowGroup'
import { Sheet } from '../core/Sheet'
import { Text } from '../core/Text'
import { useCloseAndRun } from '../core/useCloseAndRun'

/** Button equivalents of the drag and swipe gestures. It stays open after a move, so that a row can be moved several times. */
export function RowOptionsSheet({ item: { row, rowIndex, section }, onClose }) {
  const closeAndRun = useCloseAndRun(onClose)
  const { labels, moveActions, removeRow } = useShoppingRow(row)

  return (
    <Sheet title={capitalize(labels.text)} onClose={onClose}>
      <View style={styles.captions}>
        <Text color={colors.textSecondary} aria-live='polite'>
          {section.title} · item {rowIndex + 1} of {section.lines.length}
        </Text>
        {labels.caption !== '' && (
          <Text variant='caption' color={colors.textSecondary}>
            {labels.caption}
          </Text>
        )}
      </View>
      <RowGroup>
        {moveActions.map(({ name, ...rowProps }) => (
          <Row key={name} hasChevron={false} {...rowProps} />
        ))}
        <Row icon='trash-can-outline' label='Remove from list' isDestructive onPress={() => closeAndRun(removeRow)} />
      </RowGroup>
    </Sheet>
  )
}

const styles = StyleSheet.create({
  captions: { marginTop: -spacing.sm },
})
