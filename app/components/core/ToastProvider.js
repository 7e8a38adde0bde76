import { useCallback, useState } from 'react'
import { StyleSheet } from 'react-native'
import { useKeyboardState } from 'react-native-keyboard-controller'
import { Snackbar } from 'react-native-paper'
import { useServices } from '../../context/ServicesContext'
import { ToastContext } from '../../context/ToastContext'
import * as colors from '../../style/colors'
import * as fonts from '../../style/fonts'
import * as radii from '../../style/radii'
import * as sizes from '../../style/sizes'
import * as spacing from '../../style/spacing'
import * as typography from '../../style/typography'
import { Text } from './Text'

const MESSAGE_DURATION_MS = 3500
const ACTION_DURATION_MS = 6000

function Toast({ isVisible, message, action, onDismiss }) {
  const keyboardHeight = useKeyboardState(keyboard => (keyboard.isVisible ? keyboard.height : 0))

  return (
    <Snackbar
      visible={isVisible}
      accessibilityLiveRegion='none'
      duration={action ? ACTION_DURATION_MS : MESSAGE_DURATION_MS}
      action={action && { ...action, labelStyle: styles.actionLabel }}
      wrapperStyle={keyboardHeight > 0 ? { bottom: keyboardHeight, paddingBottom: 0 } : styles.aboveTabBar}
      style={styles.toast}
      onDismiss={onDismiss}
    >
      <Text color={colors.darkTextPrimary}>{message}</Text>
    </Snackbar>
  )
}

export function ToastProvider({ children }) {
  const { screenReader } = useServices().adapters
  const [toast, setToast] = useState({ id: 0, isVisible: false })

  const showToast = useCallback(
    (message, action) => {
      // Replaces the live region of Snackbar, which iOS does not support.
      screenReader.announce(message)
      setToast(({ id }) => ({ id: id + 1, isVisible: true, message, action }))
    },
    [screenReader],
  )

  function handleDismiss() {
    // Snackbar dismisses after its action, which may itself have shown the next toast.
    setToast(current => (current.id === toast.id ? { ...current, isVisible: false } : current))
  }

  return (
    <ToastContext value={showToast}>
      {children}
      {toast.id > 0 && <Toast key={toast.id} {...toast} onDismiss={handleDismiss} />}
    </ToastContext>
  )
}

const styles = StyleSheet.create({
  aboveTabBar: { bottom: sizes.tabBarClearance - spacing.md },
  toast: { marginHorizontal: spacing.gutter, borderRadius: radii.container },
  actionLabel: { ...typography.body, fontFamily: fonts.bold },
})
