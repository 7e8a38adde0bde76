import { Notice } from '../core/Notice'

export function StepNotice({ hasSpeechFailed, isResumed, onControl }) {
  if (hasSpeechFailed) {
    return (
      <Notice tone='warning' icon='volume-off' action={{ label: 'Try again', onPress: () => onControl('repeat') }}>
        Your phone can’t read aloud right now. Check its text-to-speech settings.
      </Notice>
    )
  }
  if (isResumed) {
    return (
      <Notice icon='history' action={{ label: 'Start over', onPress: () => onControl('restart') }}>
        Back where you left off
      </Notice>
    )
  }
  return null
}
