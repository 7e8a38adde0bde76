import { useRef, useState } from 'react'
import { ScrollView, StyleSheet, View } from 'react-native'
import { KeyboardAvoidingView, KeyboardController } from 'react-native-keyboard-controller'
import { Modal, Portal } from 'react-native-paper'
import * as colors from '../../style/colors'
import * as radii from '../../style/radii'
import * as spacing from '../../style/spacing'
import { Button } from './Button'
import { Notice } from './Notice'
import { Text } from './Text'
import { TextField } from './TextField'

function DialogContent({
  title,
  message,
  confirmLabel,
  variant = 'danger',
  requiredWord,
  error,
  isLoading,
  onConfirm,
  onCancel,
}) {
  const [typedText, setTypedText] = useState('')
  const isConfirmable = !requiredWord || typedText.trim() === requiredWord
  const instruction = `Type ${requiredWord} to confirm`

  return (
    <View role='alertdialog' aria-label={title} style={styles.content}>
      <Text variant='title' role='heading'>
        {title}
      </Text>
      <Text color={colors.textSecondary} style={styles.paragraph}>
        {message}
      </Text>
      {requiredWord && (
        <View style={styles.paragraph}>
          <Text variant='caption' isBold>
            {instruction}
          </Text>
          <TextField
            label={instruction}
            autoCapitalize='characters'
            autoCorrect={false}
            value={typedText}
            onChangeText={setTypedText}
          />
        </View>
      )}
      {Boolean(error) && <Notice tone='error'>{error}</Notice>}
      <Button
        variant={variant}
        label={confirmLabel}
        disabled={!isConfirmable}
        isLoading={isLoading}
        onPress={onConfirm}
      />
      <Button variant='secondary' label='Cancel' disabled={isLoading} onPress={onCancel} />
    </View>
  )
}

/**
 * Asks before an action that cannot be undone. It is open while it is mounted.
 *
 * @param {object} props
 * @param {'danger' | 'primary'} [props.variant] Of the confirming button.
 * @param {string} [props.requiredWord] Must be typed before the action is enabled.
 * @param {string} [props.error] Why the last confirmation failed.
 */
export function ConfirmDialog(props) {
  const scrollViewRef = useRef(null)

  function handleLayout() {
    // On a small phone, the keyboard leaves room only for the field and the buttons.
    if (KeyboardController.isVisible()) {
      scrollViewRef.current.scrollToEnd({ animated: false })
    }
  }

  return (
    <Portal>
      <KeyboardAvoidingView behavior='padding' style={styles.fill}>
        <View style={styles.fill}>
          <Modal
            visible
            dismissable={!props.isLoading}
            contentContainerStyle={styles.dialog}
            onDismiss={props.onCancel}
          >
            <ScrollView
              ref={scrollViewRef}
              keyboardShouldPersistTaps='handled'
              alwaysBounceVertical={false}
              onLayout={handleLayout}
            >
              <DialogContent {...props} />
            </ScrollView>
          </Modal>
        </View>
      </KeyboardAvoidingView>
    </Portal>
  )
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  dialog: { flexShrink: 1, margin: spacing.lg, borderRadius: radii.sheet, backgroundColor: colors.background },
  content: { gap: spacing.sm, padding: spacing.lg },
  paragraph: { gap: spacing.xs, marginBottom: spacing.sm },
})
