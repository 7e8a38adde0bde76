import { useAnnouncer } from '../../context/AnnouncerContext'
import { StepContent } from './StepContent'
import { StepIngredients } from './StepIngredients'
import { StepNotice } from './StepNotice'
import { StepTimers } from './StepTimers'

export function CurrentStep({ cookingSession }) {
  const { step, playback, isResumed, controlPlayback, startPreset } = cookingSession
  const { isScreenReaderEnabled } = useAnnouncer()
  const hasActiveSentence = playback.phase === 'reading' && !isScreenReaderEnabled

  return (
    <StepContent
      key={playback.stepIndex}
      sentences={step.sentences}
      activeSentenceIndex={hasActiveSentence ? playback.sentenceIndex : null}
      isRead={playback.phase === 'waiting' && !playback.hasSpeechFailed}
      notice={
        <StepNotice hasSpeechFailed={playback.hasSpeechFailed} isResumed={isResumed} onControl={controlPlayback} />
      }
    >
      <StepIngredients ingredients={step.ingredients} />
      <StepTimers presets={step.timerPresets} onStart={startPreset} />
    </StepContent>
  )
}
