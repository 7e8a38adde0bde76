import { fireEventAsync, screen, userEvent } from '@testing-library/react-native'

export async function pressControl(role, name) {
  await userEvent.press(await screen.findByRole(role, { name }))
}

export function pressButton(name) {
  return pressControl('button', name)
}

/** Replaces the text of a field in one change, as a paste does. */
export async function enterText(label, text) {
  await fireEventAsync.changeText(await screen.findByLabelText(label), text)
}
