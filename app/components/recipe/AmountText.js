import * as colors from '../../style/colors'
import { Span, Text } from '../core/Text'

/** An ingredient's name and optional note after its amount, which is bold and may be empty. */
export function AmountText({ amount, name, note, isDimmed, style }) {
  return (
    <Text color={isDimmed ? colors.textSecondary : colors.textPrimary} style={style}>
      {amount !== '' && <Span isBold>{amount} </Span>}
      {name}
      {Boolean(note) && <Span color={colors.textSecondary}>, {note}</Span>}
    </Text>
  )
}
