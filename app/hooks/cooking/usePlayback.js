import { useEffect, useReducer } from 'react'
import { useAnnouncer } from '../../context/AnnouncerContext'
import { createPlayback, isReading, reducePlayback } from '../../domain/cooking/playback'
import { useUtterance } from './useUtterance'

/**
 * Reads steps aloud, or announces them through the screen reader when one is enabled.
 *
 * @param {import('../../domain/cooking/guide').CookingStep[]} steps
 * @param {{ initialStepIndex: number, isVisible: boolean }} options Reading pauses when isVisible turns false.
 */
export function usePlayback(steps, { initialStepIndex, isVisible }) {
  const { announce, cancelAnnouncements, isAnnouncing, isScreenReaderEnabled } = useAnnouncer()
  const sentenceCounts = steps.map(step => step.sentences.length)
  const [playback, dispatch] = useReducer(
    reducePlayback,
    { sentenceCounts, stepIndex: initialStepIndex },
    createPlayback,
  )

  const { utteranceId, stepIndex, sentenceIndex } = playback
  const { spokenSentences } = steps[stepIndex]
  const shouldRead = isVisible && isReading(playback)
  const isSpeaking = shouldRead && isScreenReaderEnabled === false && !isAnnouncing

  const utterance = {
    id: utteranceId,
    text: spokenSentences[sentenceIndex],
    onDone: () => dispatch({ type: 'sentenceSpoken', utteranceId }),
    onError: () => dispatch({ type: 'speechFailed', utteranceId }),
  }
  useUtterance(isSpeaking ? utterance : null)

  useEffect(() => {
    if (shouldRead && isScreenReaderEnabled) {
      announce(spokenSentences.join(' '))
    }
  }, [shouldRead, isScreenReaderEnabled, announce, spokenSentences, utteranceId])

  useEffect(() => {
    if (isVisible) {
      return cancelAnnouncements
    }
    dispatch({ type: 'pause' })
  }, [isVisible, cancelAnnouncements])

  /** @param {'next' | 'back' | 'repeat' | 'restart' | 'pause' | 'resume'} type */
  function controlPlayback(type) {
    cancelAnnouncements()
    dispatch({ type })
  }

  const advanceStep = () => dispatch({ type: 'delayElapsed', utteranceId })

  return { playback, isSpeaking, controlPlayback, advanceStep }
}
