import { StyleSheet, View } from 'react-native'
import { useAnnouncer } from '../../context/AnnouncerContext'
import { useIsShortWindow } from '../../hooks/useIsShortWindow'
import * as spacing from '../../style/spacing'
import { StepContent } from './StepContent'
import { StepIngredients } from './StepIngredients'
import { StepNotice } from './StepNotice'
import { StepTimers } from './StepTimers'

/** The timers are outside the scrolling text, so they are always visible. On a short window, so are the ingredients. */
export function CurrentStep({ cookingSession }) {
  const { step, playback, isResumed, controlPlayback, startPreset } = cookingSession
  const { isScreenReaderEnabled } = useAnnouncer()
  const isShortWindow = useIsShortWindow()
  const hasActiveSentence = playback.phase === 'reading' && !isScreenReaderEnabled

  return (
    <View key={playback.stepIndex} style={styles.step}>
      <StepContent
        sentences={step.sentences}
        activeSentenceIndex={hasActiveSentence ? playback.sentenceIndex : null}
        notice={
          <StepNotice hasSpeechFailed={playback.hasSpeechFailed} isResumed={isResumed} onControl={controlPlayback} />
        }
      >
        {!isShortWindow && <StepIngredients ingredients={step.ingredients} />}
      </StepContent>
      <View style={styles.footer}>
        {isShortWindow && <StepIngredients ingredients={step.ingredients} isCompact />}
        <StepTimers presets={step.timerPresets} onStart={startPreset} />
      </View>
    </View>
  )
}

const styles = StyleSheet.create({
  step: { flex: 1 },
  footer: { gap: spacing.sm, paddingHorizontal: spacing.gutter },
})
