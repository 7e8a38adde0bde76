import { Animated, TextInput } from 'react-native'

const PREVIEW_CSS = `
  /* A phone draws neither a focus ring around a field nor a scroll bar that takes up width. */
  input, textarea { outline: none }
  * { scrollbar-width: none }
  /* A covered screen keeps its layout on a phone. Without one, FlashList measures rows as empty and mounts them all. */
  [aria-hidden='true'][style*='display: none'] { display: flex !important; visibility: hidden }
`
const MAX_TAP_DISTANCE = 10

/** A browser also sends a click after a mouse drag, and after a long press to whatever replaced the pressed element. */
function suppressClicksAfterGestures() {
  let pressEvent

  function filterClick(event) {
    // detail is 0 for a click from the keyboard or a script.
    if (event.detail === 0) {
      return
    }
    const distance = Math.hypot(event.clientX - pressEvent.clientX, event.clientY - pressEvent.clientY)
    const isMouseDrag = pressEvent.pointerType === 'mouse' && distance > MAX_TAP_DISTANCE
    if (isMouseDrag || !pressEvent.target.isConnected) {
      event.stopPropagation()
    }
  }

  window.addEventListener('pointerdown', event => (pressEvent = event), { capture: true })
  window.addEventListener('click', filterClick, { capture: true })
}

/** Paper's Snackbar asks for the native animation driver, which a browser lacks. */
function disableNativeDriver() {
  const { timing } = Animated
  Animated.timing = (value, config) => timing(value, { ...config, useNativeDriver: false })
}

export function applyBrowserWorkarounds() {
  disableNativeDriver()
  suppressClicksAfterGestures()
  // BottomSheetTextInput calls this on blur, and react-native-web has it only under its older name.
  TextInput.State.currentlyFocusedInput = TextInput.State.currentlyFocusedField
  // It also asks its own field for a scroll node, and warns when there is none.
  for (const { prototype } of [HTMLInputElement, HTMLTextAreaElement]) {
    prototype.getScrollableNode = function () {
      return this
    }
  }
  document.head.insertAdjacentHTML('beforeend', `<style>${PREVIEW_CSS}</style>`)
}
