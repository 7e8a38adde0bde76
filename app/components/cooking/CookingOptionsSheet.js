import { LabeledSection } from '../core/Section'
import { Sheet } from '../core/Sheet'
import { AutoAdvanceSetting } from './AutoAdvanceSetting'
import { SpeechRateSetting } from './SpeechRateSetting'
import { VoiceCommandsSetting } from './VoiceCommandsSetting'

export function CookingOptionsSheet({ onClose }) {
  return (
    <Sheet title='Cooking options' onClose={onClose}>
      <LabeledSection label='Hands-free'>
        <VoiceCommandsSetting />
        <AutoAdvanceSetting />
      </LabeledSection>
      <SpeechRateSetting />
    </Sheet>
  )
}
