import { useAnnouncer } from '../../context/AnnouncerContext'
import { SPEECH_RATE_RANGE } from '../../domain/settings'
import * as colors from '../../style/colors'
import { Icon } from '../core/Icon'
import { Row } from '../core/Row'
import { RowGroup } from '../core/RowGroup'
import { LabeledSection } from '../core/Section'
import { SettingStepperRow } from './SettingStepperRow'
import { SPEECH_FAILURE_TEXT } from './StepNotice'

const SAMPLE_TEXT = 'Sear the steak for 3 minutes, until well browned.'

export function SpeechRateSetting() {
  const { announce, cancelAnnouncements } = useAnnouncer()

  function playSample() {
    cancelAnnouncements()
    announce(SAMPLE_TEXT, SPEECH_FAILURE_TEXT)
  }

  return (
    <LabeledSection label='Reading aloud'>
      <RowGroup>
        <SettingStepperRow
          settingName='speechRate'
          label='Speech rate'
          range={SPEECH_RATE_RANGE}
          formatValue={rate => `${rate}×`}
          decrementLabel='Slower speech'
          incrementLabel='Faster speech'
        />
        <Row label='Play a sample' description='No sound? Check volume and silent mode.' onPress={playSample}>
          <Icon name='play-circle' size={32} color={colors.accentStrong} />
        </Row>
      </RowGroup>
    </LabeledSection>
  )
}
