import { screen, userEvent } from '@testing-library/react-native'

export function pressControl(role, name) {
  return userEvent.press(screen.getByRole(role, { name }))
}

export function pressButton(name) {
  return pressControl('button', name)
}
