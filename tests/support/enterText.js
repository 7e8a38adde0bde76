import { fireEventAsync, screen } from '@testing-library/react-native'

/** Replaces the text of a field in one change, as a paste does. */
export function enterText(label, text) {
  return fireEventAsync.changeText(screen.getByLabelText(label), text)
}
