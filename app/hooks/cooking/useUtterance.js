import { useEffect, useEffectEvent } from 'react'
import { useServices } from '../../context/ServicesContext'
import { settingsCollection } from '../../store/collections/settings'
import { useOptionalCollection } from '../useOptionalCollection'

/**
 * Speaks utterance. A change of its id, null or an unmount stops the speech.
 *
 * @param {{ id: number, text: string, onDone: () => void, onError: () => void } | null} utterance
 */
export function useUtterance(utterance) {
  const { speech } = useServices().adapters
  const { speechRate } = useOptionalCollection(settingsCollection) ?? settingsCollection.defaultValue
  const utteranceId = utterance?.id

  const startSpeech = useEffectEvent(() => {
    const { text, onDone, onError } = utterance
    return speech.speak(text, { rate: speechRate, onDone, onError })
  })

  useEffect(() => (utteranceId === undefined ? undefined : startSpeech()), [utteranceId])
}
