import { screen } from '@testing-library/react-native'
import { pressButton } from './actions'

/** Presses the button and waits for its sheet, which mounts on the next frame. */
export async function openSheet(buttonName) {
  await pressButton(buttonName)
  await screen.findByRole('button', { name: 'Close' })
}
