/** An utterance stays active until a test finishes it, or the app cancels it. */
function createFakeSpeech() {
  const utterances = []
  const getActiveUtterances = () => utterances.filter(utterance => utterance.isActive)

  function settleUtterance(utterance, callbackName) {
    utterance.isActive = false
    utterance[callbackName]()
  }

  return {
    speak(text, options) {
      const utterance = { text, ...options, isActive: true }
      utterances.push(utterance)
      return () => {
        utterance.isActive = false
      }
    },

    utterances,
    settleUtterance,
    getSpokenTexts: () => utterances.map(utterance => utterance.text),
    getActiveTexts: () => getActiveUtterances().map(utterance => utterance.text),
    finishUtterance: () => settleUtterance(getActiveUtterances()[0], 'onDone'),
    failUtterance: () => settleUtterance(getActiveUtterances()[0], 'onError'),
  }
}

function createFakeSpeechRecognition() {
  let listener = null

  const speechRecognition = {
    getStatus: async () => speechRecognition.status,
    async requestPermission() {
      speechRecognition.status = speechRecognition.statusAfterRequest
      return speechRecognition.status === 'ready'
    },
    downloadModel: jest.fn(async () => {}),
    openSettings: jest.fn(),
    listen(options) {
      listener = options
      return () => {
        listener = null
      }
    },

    status: 'ready',
    statusAfterRequest: 'ready',
    isListening: () => listener !== null,
    emitResult: (transcript, isFinal = true) => listener?.onResult({ transcript, isFinal }),
    emitFailure: status => listener.onFailure(status),
  }
  return speechRecognition
}

function createFakeWakeLock() {
  const wakeLock = {
    async acquire() {
      wakeLock.isHeld = true
    },
    async release() {
      wakeLock.isHeld = false
    },

    isHeld: false,
  }
  return wakeLock
}

function createFakeNotifications() {
  const notifications = {
    needsAlarmPermission: false,
    hasPermission: async () => notifications.isGranted,
    requestPermission: jest.fn(async () => {}),
    async replaceSchedule(schedule) {
      notifications.schedule = schedule
    },
    dismissDelivered: jest.fn(async () => {}),
    openSettings: jest.fn(),
    openAlarmSettings: jest.fn(),

    isGranted: true,
    schedule: [],
  }
  return notifications
}

function createFakeScreenReader() {
  const listeners = new Set()
  let isEnabled = false

  return {
    isEnabled: async () => isEnabled,
    subscribe(listener) {
      listeners.add(listener)
      return () => listeners.delete(listener)
    },
    announce: jest.fn(),

    setEnabled(nextIsEnabled) {
      isEnabled = nextIsEnabled
      listeners.forEach(listener => listener(isEnabled))
    },
  }
}

export function createFakeCookingAdapters() {
  return {
    speech: createFakeSpeech(),
    speechRecognition: createFakeSpeechRecognition(),
    wakeLock: createFakeWakeLock(),
    notifications: createFakeNotifications(),
    screenReader: createFakeScreenReader(),
  }
}
