import { useFormState } from 'react-hook-form'
import { StyleSheet } from 'react-native'
import { formatCount } from '../../domain/text'
import { useFormRows } from '../../hooks/contribute/useFormRows'
import * as spacing from '../../style/spacing'
import { Button } from '../core/Button'
import { Notice } from '../core/Notice'
import { FieldAnchor } from './FieldAnchor'

/**
 * The rows of a field array, its own error and its Add button.
 *
 * @param {object} props
 * @param {string} props.noun What one row is called, such as "step".
 * @param {React.ComponentType<{ index: number, rowCount: number, onMove: Function, onRemove: Function }>} props.RowFields
 */
export function RowListField({ name, noun, blankRow, maxRowCount, RowFields }) {
  const { rows, appendRow, moveRow, removeRow } = useFormRows(name, noun)
  const listError = useFormState({ name }).errors[name]
  const message = listError?.message ?? listError?.root?.message

  return (
    <FieldAnchor path={name} style={styles.list}>
      {rows.map((row, index) => (
        <FieldAnchor key={row.id} path={`${name}.${index}`}>
          <RowFields index={index} rowCount={rows.length} onMove={moveRow} onRemove={removeRow} />
        </FieldAnchor>
      ))}
      {message && <Notice tone='error'>{message}</Notice>}
      {rows.length < maxRowCount ? (
        <Button variant='secondary' icon='plus' label={`Add ${noun}`} onPress={() => appendRow(blankRow)} />
      ) : (
        <Notice icon='information-outline'>A recipe can have up to {formatCount(maxRowCount, noun)}.</Notice>
      )}
    </FieldAnchor>
  )
}

const styles = StyleSheet.create({
  list: { gap: spacing.md },
})
