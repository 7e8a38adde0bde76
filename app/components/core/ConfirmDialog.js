import { StyleSheet, View } from 'react-native'
import { Dialog, Portal } from 'react-native-paper'
import * as colors from '../../style/colors'
import * as radii from '../../style/radii'
import * as spacing from '../../style/spacing'
import { Button } from './Button'
import { Text } from './Text'

/** Asks before an action that cannot be undone. It is open while it is mounted. */
export function ConfirmDialog({ title, message, confirmLabel, isLoading, onConfirm, onCancel }) {
  return (
    <Portal>
      <Dialog visible style={styles.dialog} onDismiss={onCancel}>
        <View role='alertdialog' aria-label={title} style={styles.content}>
          <Text variant='title' role='heading'>
            {title}
          </Text>
          <Text color={colors.textSecondary} style={styles.message}>
            {message}
          </Text>
          <Button variant='danger' label={confirmLabel} isLoading={isLoading} onPress={onConfirm} />
          <Button variant='secondary' label='Cancel' onPress={onCancel} />
        </View>
      </Dialog>
    </Portal>
  )
}

const styles = StyleSheet.create({
  dialog: { borderRadius: radii.sheet, backgroundColor: colors.background },
  content: { gap: spacing.sm, margin: spacing.lg },
  message: { marginBottom: spacing.sm },
})
