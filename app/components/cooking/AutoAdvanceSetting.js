import { getStepDelay } from '../../domain/cooking/playback'
import { STEP_DELAY_RANGE } from '../../domain/settings'
import { useVoiceSetting } from '../../hooks/cooking/useVoiceSetting'
import { useSettings } from '../../hooks/useSettings'
import { RowGroup } from '../core/RowGroup'
import { SwitchRow } from '../core/SwitchRow'
import { SettingStepperRow } from './SettingStepperRow'

export function AutoAdvanceSetting() {
  const { settings, changeSettings } = useSettings()
  const effectiveDelaySec = getStepDelay({ ...settings, voiceCommands: useVoiceSetting().isEnabled })

  return (
    <RowGroup>
      <SwitchRow
        label='Auto-advance'
        description='Moves on once a step is read and its timer has ended.'
        isOn={settings.autoAdvance}
        onChange={autoAdvance => changeSettings({ autoAdvance })}
      />
      {settings.autoAdvance && (
        <SettingStepperRow
          settingName='stepDelaySec'
          label='Delay'
          description={effectiveDelaySec > settings.stepDelaySec && `${effectiveDelaySec} s with voice commands`}
          range={STEP_DELAY_RANGE}
          formatValue={delaySec => `${delaySec} s`}
          decrementLabel='Shorter delay'
          incrementLabel='Longer delay'
        />
      )}
    </RowGroup>
  )
}
