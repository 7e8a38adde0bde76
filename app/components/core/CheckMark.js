import * as colors from '../../style/colors'
import { Icon } from './Icon'

/** The mark of a checkbox. The row around it carries the role and the state. */
export function CheckMark({ isChecked }) {
  if (isChecked) {
    return <Icon name='check-circle' size={26} color={colors.accentStrong} />
  }
  return <Icon name='circle-outline' size={26} color={colors.textSecondary} />
}
