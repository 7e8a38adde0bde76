import { useSettings } from '../../hooks/useSettings'
import { LabeledSection } from '../core/Section'
import { SegmentedControl } from '../core/SegmentedControl'

const UNIT_OPTIONS = [
  { value: 'metric', label: 'Metric (g, ml, °C)' },
  { value: 'us', label: 'US (oz, cups, °F)' },
]

export function UnitsSetting() {
  const { settings, changeSettings } = useSettings()

  return (
    <LabeledSection label='Units'>
      <SegmentedControl
        label='Units'
        options={UNIT_OPTIONS}
        value={settings.units}
        onChange={units => changeSettings({ units })}
      />
    </LabeledSection>
  )
}
