import { useEffect, useEffectEvent, useState } from 'react'
import { useServices } from '../../context/ServicesContext'
import { isCommandPrefix, parseVoiceCommand, PRIMARY_PHRASES } from '../../domain/cooking/voiceCommands'
import { useVoiceSetting } from './useVoiceSetting'

/**
 * @param {object} options
 * @param {boolean} options.canListen Must be false during speech output, which would be recognized as commands.
 * @param {(command: import('../../domain/cooking/voiceCommands').VoiceCommand) => void} options.onCommand
 * @returns isCommandPending is true from the first word of a command until its end.
 */
export function useVoiceCommands({ canListen, onCommand }) {
  const { speechRecognition } = useServices().adapters
  const { isEnabled, canEnable, reportFailure } = useVoiceSetting()
  const [isCommandPending, setIsCommandPending] = useState(false)
  const isListening = isEnabled && canListen

  const handleFailure = useEffectEvent(reportFailure)
  const handleResult = useEffectEvent(({ transcript, isFinal }) => {
    setIsCommandPending(!isFinal && isCommandPrefix(transcript))
    const command = isFinal && parseVoiceCommand(transcript)
    if (command) {
      onCommand(command)
    }
  })

  useEffect(() => {
    if (isListening) {
      const stopListening = speechRecognition.listen({
        expectedPhrases: PRIMARY_PHRASES,
        onResult: handleResult,
        onFailure: handleFailure,
      })
      return () => {
        stopListening()
        setIsCommandPending(false)
      }
    }
  }, [isListening, speechRecognition])

  return { isEnabled, canEnable, isListening, isCommandPending }
}
