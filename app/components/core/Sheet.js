import { BottomSheetBackdrop, BottomSheetModal, BottomSheetScrollView, BottomSheetView } from '@gorhom/bottom-sheet'
import { useEffect, useEffectEvent, useRef } from 'react'
import { BackHandler, Keyboard, StyleSheet, useWindowDimensions, View } from 'react-native'
import { ScrollView } from 'react-native-gesture-handler'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import * as colors from '../../style/colors'
import * as radii from '../../style/radii'
import * as spacing from '../../style/spacing'
import { Footer } from './Footer'
import { IconButton } from './IconButton'
import { Text } from './Text'

const TALL_SNAP_POINTS = ['100%']
const MAX_HEIGHT_RATIO = 0.85

function Backdrop(backdropProps) {
  return <BottomSheetBackdrop {...backdropProps} appearsOnIndex={0} disappearsOnIndex={-1} accessible={false} />
}

/** Subscribes once: the newest listener runs first, and it must remain that of the topmost sheet. */
function useBackButton(onPress) {
  const handlePress = useEffectEvent(onPress)

  useEffect(() => {
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      handlePress()
      return true
    })
    return () => subscription.remove()
  }, [])
}

/**
 * Opens when it is mounted and closes when it is unmounted: `{isSheetOpen && <Sheet onClose={...} />}`.
 * Its content renders in a portal one pass late, so the state of a text field belongs in a component inside the sheet.
 *
 * @param {object} props
 * @param {boolean} [props.isTall] Fills the screen, as a sheet with a text field must. Otherwise it fits its content.
 * @param {React.ReactNode} [props.action] A TextButton beside the title.
 * @param {React.ReactNode} [props.header] Stays above the scrolling content.
 * @param {React.ReactNode} [props.footer] Stays below the scrolling content.
 * @param {string} [props.contentKey] When it changes, as on a switch of tab, the content scrolls back to its top.
 */
export function Sheet({ title, isTall = false, action, header, footer, contentKey, onClose, children }) {
  const modalRef = useRef(null)
  const insets = useSafeAreaInsets()
  const maxHeight = useWindowDimensions().height * MAX_HEIGHT_RATIO
  const Frame = isTall ? View : BottomSheetView
  const Scroller = isTall ? BottomSheetScrollView : ScrollView

  useBackButton(onClose)
  useEffect(() => {
    const modal = modalRef.current
    Keyboard.dismiss()
    modal.present()
    return () => {
      Keyboard.dismiss()
      // Without this call, a modal that is unmounted before its opening animation starts stays on screen.
      modal.dismiss()
    }
  }, [])

  function handleDismiss() {
    // The modal also reports the end of its closing animation after an unmount, when another sheet may be open.
    if (modalRef.current) {
      onClose()
    }
  }

  return (
    <BottomSheetModal
      ref={modalRef}
      accessible={false}
      stackBehavior='push'
      enableDynamicSizing={!isTall}
      snapPoints={isTall ? TALL_SNAP_POINTS : undefined}
      topInset={insets.top + spacing.md}
      keyboardBehavior='extend'
      backdropComponent={Backdrop}
      backgroundStyle={styles.background}
      handleStyle={styles.handle}
      handleIndicatorStyle={styles.handleIndicator}
      onDismiss={handleDismiss}
    >
      <Frame role='dialog' aria-modal aria-label={title} style={isTall ? styles.fill : { maxHeight }}>
        <View style={styles.titleRow}>
          <Text variant='title' role='heading' numberOfLines={2} style={styles.title}>
            {title}
          </Text>
          {action}
          <IconButton icon='close' label='Close' onPress={onClose} />
        </View>
        {header}
        <Scroller key={contentKey} keyboardShouldPersistTaps='handled'>
          <View
            style={[styles.content, header && styles.contentUnderHeader, !footer && { marginBottom: insets.bottom }]}
          >
            {children}
          </View>
        </Scroller>
        {footer && <Footer>{footer}</Footer>}
      </Frame>
    </BottomSheetModal>
  )
}

const styles = StyleSheet.create({
  background: { borderRadius: radii.sheet, backgroundColor: colors.background },
  handle: { paddingBottom: 0 },
  handleIndicator: { width: 40, height: 5, backgroundColor: colors.accent },
  fill: { flex: 1 },
  titleRow: { flexDirection: 'row', alignItems: 'center', paddingLeft: spacing.gutter, paddingRight: spacing.xs },
  title: { flex: 1, paddingVertical: spacing.xs },
  content: { gap: spacing.gutter, padding: spacing.gutter, paddingTop: spacing.sm },
  contentUnderHeader: { paddingTop: spacing.gutter },
})
