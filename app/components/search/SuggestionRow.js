import * as colors from '../../style/colors'
import { Icon } from '../core/Icon'
import { Row } from '../core/Row'

/** One choice of an autocomplete. Takes the props of Row. */
export function SuggestionRow({ isAdded, ...rowProps }) {
  return (
    <Row {...rowProps}>
      <Icon name={isAdded ? 'check' : 'plus'} size={22} color={isAdded ? colors.success : colors.accentStrong} />
    </Row>
  )
}
