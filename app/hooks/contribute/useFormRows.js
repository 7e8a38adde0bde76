import { useCallback } from 'react'
import { useFieldArray, useFormContext } from 'react-hook-form'
import { useUndoToast } from '../useUndoToast'

/** The field array at name. Removing a row that has a value shows an Undo toast, which names the row by noun. */
export function useFormRows(name, noun) {
  const { getValues } = useFormContext()
  const { fields, append, insert, move, remove } = useFieldArray({ name })
  const showUndoToast = useUndoToast()

  const removeRow = useCallback(
    index => {
      const row = getValues(`${name}.${index}`)
      remove(index)
      if (Object.values(row).some(Boolean)) {
        showUndoToast(`Removed ${noun} ${index + 1}`, () => insert(index, row, { shouldFocus: false }))
      }
    },
    [name, noun, getValues, insert, remove, showUndoToast],
  )

  return { rows: fields, appendRow: append, moveRow: move, removeRow }
}
