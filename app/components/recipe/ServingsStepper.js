import { SERVINGS_RANGE } from '../../domain/servings'
import { formatCount } from '../../domain/text'
import { Stepper } from '../core/Stepper'

export function ServingsStepper({ servings, onChange }) {
  return (
    <Stepper
      value={servings}
      range={SERVINGS_RANGE}
      valueLabel={formatCount(servings, 'serving')}
      decrementLabel='Fewer servings'
      incrementLabel='More servings'
      onChange={onChange}
    />
  )
}
