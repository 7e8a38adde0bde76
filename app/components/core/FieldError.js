import * as colors from '../../style/colors'
import { Text } from './Text'

/** The message under an invalid control. Renders nothing without one. */
export function FieldError({ message }) {
  if (!message) {
    return null
  }
  return (
    <Text variant='caption' role='alert' color={colors.error}>
      {message}
    </Text>
  )
}
