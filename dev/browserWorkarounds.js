import { TextInput } from 'react-native'

const PREVIEW_CSS = `
  /* A phone draws neither a focus ring around a field nor a scroll bar that takes up width. */
  input, textarea { outline: none }
  * { scrollbar-width: none }
`

export function applyBrowserWorkarounds() {
  // BottomSheetTextInput calls this on blur, and react-native-web has it only under its older name.
  TextInput.State.currentlyFocusedInput = TextInput.State.currentlyFocusedField
  document.head.insertAdjacentHTML('beforeend', `<style>${PREVIEW_CSS}</style>`)
}
