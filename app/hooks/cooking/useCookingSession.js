import { useIsFocused } from '@react-navigation/native'
import { useEffect, useMemo, useState } from 'react'
import { useAnnouncer } from '../../context/AnnouncerContext'
import { buildCookingGuide, describeIngredients } from '../../domain/cooking/guide'
import { canAutoAdvance, getStepDelay } from '../../domain/cooking/playback'
import { isTimerCommand } from '../../domain/cooking/timerCommands'
import { useFormatOptions } from '../useFormatOptions'
import { useIsAppActive } from '../useIsAppActive'
import { useSettings } from '../useSettings'
import { useCookingProgress } from './useCookingProgress'
import { useCountdown } from './useCountdown'
import { usePlayback } from './usePlayback'
import { useStepTimers } from './useStepTimers'
import { useVoiceCommands } from './useVoiceCommands'
import { useWakeLock } from './useWakeLock'

/**
 * Connects reading, timers, voice commands, auto-advance and stored progress.
 *
 * @param {import('../../domain/catalog').Recipe} recipe Must not change while the component is mounted.
 * @param {{ servings: number, isAutoAdvanceSuspended: boolean }} options
 */
export function useCookingSession(recipe, { servings, isAutoAdvanceSuspended }) {
  const { catalog, unitSystem } = useFormatOptions()
  const { settings } = useSettings()
  const { announce, isAnnouncing } = useAnnouncer()
  const isFocused = useIsFocused()
  const isVisible = useIsAppActive() && isFocused
  const { steps, ingredients } = useMemo(
    () => buildCookingGuide(recipe, { catalog, unitSystem, servings }),
    [recipe, catalog, unitSystem, servings],
  )

  const { initialProgress, storeProgress, clearProgress } = useCookingProgress(recipe)
  const initialStepIndex = initialProgress.stepIndex
  const [checkedRowIndexes, setCheckedRowIndexes] = useState(initialProgress.checkedRowIndexes)
  const { playback, isSpeaking, controlPlayback, advanceStep } = usePlayback(steps, { initialStepIndex, isVisible })
  const { stepIndex } = playback
  const step = steps[stepIndex]
  const isFinished = playback.phase === 'finished'
  const { hasActiveTimer, startPreset, runTimerCommand } = useStepTimers(step.timerPresets)

  function handleVoiceCommand(command) {
    const requestedIngredients = { ingredients: step.ingredients, allIngredients: ingredients }[command]
    if (requestedIngredients) {
      announce(describeIngredients(requestedIngredients, catalog.units))
    } else if (isTimerCommand(command)) {
      announce(runTimerCommand(command))
    } else {
      controlPlayback(command)
    }
  }
  const voice = useVoiceCommands({
    canListen: isVisible && !isSpeaking && !isAnnouncing,
    onCommand: handleVoiceCommand,
  })

  const isAdvanceDue = settings.autoAdvance && canAutoAdvance(playback) && !isAutoAdvanceSuspended
  const countdownSec = useCountdown({
    isRunning: isAdvanceDue && !hasActiveTimer && !isAnnouncing && !voice.isCommandPending,
    durationSec: getStepDelay({ ...settings, voiceCommands: voice.isEnabled }),
    onElapsed: advanceStep,
  })

  useWakeLock(isVisible && !isFinished)

  useEffect(() => {
    if (isFinished) {
      clearProgress()
    } else {
      storeProgress({ servings, stepIndex, checkedRowIndexes })
    }
  }, [isFinished, servings, stepIndex, checkedRowIndexes, storeProgress, clearProgress])

  useEffect(() => {
    if (isFinished) {
      announce('All done. Enjoy your meal.')
    }
  }, [isFinished, announce])

  return {
    step,
    ingredients,
    playback,
    isFinished,
    isResumed: initialStepIndex > 0 && stepIndex === initialStepIndex,
    hasActiveTimer,
    isWaitingForTimer: isAdvanceDue && hasActiveTimer,
    countdownSec,
    voice,
    checkedRowIndexes,
    setCheckedRowIndexes,
    controlPlayback,
    startPreset,
  }
}
