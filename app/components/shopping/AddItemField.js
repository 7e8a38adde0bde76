import { useState } from 'react'
import { StyleSheet } from 'react-native'
import { MAX_LABEL_LENGTH } from '../../domain/shopping/lines'
import { useShoppingAdditions } from '../../hooks/shopping/useShoppingAdditions'
import * as spacing from '../../style/spacing'
import { TextButton } from '../core/TextButton'
import { TextField } from '../core/TextField'

/** @param {{ onAdded: (lineId: string) => void }} props */
export function AddItemField({ onAdded }) {
  const { addText } = useShoppingAdditions()
  const [text, setText] = useState('')
  const isBlank = text.trim() === ''

  async function handleSubmit() {
    // Cleared before the write, so that the next item can be typed at once.
    setText('')
    if (isBlank) {
      return
    }
    const lineId = await addText(text)
    if (lineId) {
      onAdded(lineId)
    } else {
      setText(currentText => currentText || text)
    }
  }

  return (
    <TextField
      label='Add an item'
      placeholder='Add an item'
      icon='plus'
      value={text}
      maxLength={MAX_LABEL_LENGTH}
      returnKeyType='done'
      submitBehavior={isBlank ? 'blurAndSubmit' : 'submit'}
      accessory={!isBlank && <TextButton label='Add' style={styles.addButton} onPress={handleSubmit} />}
      onChangeText={setText}
      onSubmitEditing={handleSubmit}
    />
  )
}

const styles = StyleSheet.create({
  addButton: { paddingHorizontal: spacing.gutter },
})
