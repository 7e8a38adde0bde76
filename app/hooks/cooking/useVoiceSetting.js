import { useQuery, useQueryClient } from '@tanstack/react-query'
import { useAnnouncer } from '../../context/AnnouncerContext'
import { useServices } from '../../context/ServicesContext'
import { useToast } from '../../context/ToastContext'
import { useSettings } from '../useSettings'

const STATUS_QUERY_KEY = ['recognitionStatus']

/** The voice commands setting, and whether the device supports it. The status is read again on each return to the app. */
export function useVoiceSetting() {
  const { notifications, speechRecognition } = useServices().adapters
  const { isScreenReaderEnabled } = useAnnouncer()
  const { settings, changeSettings } = useSettings()
  const showToast = useToast()
  const queryClient = useQueryClient()
  const { data: recognitionStatus, refetch } = useQuery({
    queryKey: STATUS_QUERY_KEY,
    queryFn: () => speechRecognition.getStatus().catch(() => 'unsupported'),
    networkMode: 'always',
  })

  // Screen reader speech is not detectable, so the recognizer would transcribe its "Next" as a command.
  const status = isScreenReaderEnabled ? 'screenReaderEnabled' : recognitionStatus

  async function enableVoiceCommands() {
    if (status === 'ready' || (await speechRecognition.requestPermission())) {
      await changeSettings({ voiceCommands: true })
      // Otherwise the first "start timer" would open a prompt that needs a touch.
      await notifications.requestPermission()
    }
    await refetch()
  }

  async function downloadModel() {
    showToast('Downloading the speech pack…')
    await speechRecognition
      .downloadModel()
      .catch(() => showToast('The speech pack didn’t download. Check your connection and try again.'))
    await refetch()
  }

  return {
    status,
    isEnabled: settings.voiceCommands && status === 'ready',
    canEnable: status === 'ready' || status === 'permissionNeeded',
    setEnabled: isEnabled => (isEnabled ? enableVoiceCommands() : changeSettings({ voiceCommands: false })),
    reportFailure: failureStatus => queryClient.setQueryData(STATUS_QUERY_KEY, failureStatus),
    downloadModel,
    openSettings: speechRecognition.openSettings,
  }
}
