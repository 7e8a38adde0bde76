import { Switch } from 'react-native-paper'
import * as spacing from '../../style/spacing'
import { Row } from './Row'

export function SwitchRow({ isOn, onChange, disabled, ...rowProps }) {
  return (
    <Row {...rowProps}>
      <Switch
        aria-label={rowProps.label}
        hitSlop={spacing.md}
        value={isOn}
        disabled={disabled}
        onValueChange={onChange}
      />
    </Row>
  )
}
