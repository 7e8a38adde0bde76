// The microphone is off while the app speaks, so "pause" needs a gap between steps.
const MIN_VOICE_DELAY_SEC = 3

/**
 * @typedef {object} Playback
 * @property {number[]} sentenceCounts The number of sentences in each step.
 * @property {number} stepIndex
 * @property {number} sentenceIndex
 * @property {'reading' | 'waiting' | 'finished'} phase Waiting follows the last sentence of a step.
 * @property {boolean} isPaused
 * @property {boolean} hasSpeechFailed Steps are only shown, until "repeat" tries speech again.
 * @property {number} utteranceId Changes at each transition. An action that carries an older id is ignored.
 *
 * @typedef {{ type: 'next' | 'back' | 'repeat' | 'restart' | 'pause' | 'resume' }
 *   | { type: 'sentenceSpoken' | 'speechFailed' | 'delayElapsed', utteranceId: number }} PlaybackAction
 */

/** @returns {Playback} */
export function createPlayback({ sentenceCounts, stepIndex }) {
  return readStep({ sentenceCounts, hasSpeechFailed: false, utteranceId: 0 }, stepIndex)
}

function applyTransition(playback, changes) {
  return { ...playback, ...changes, utteranceId: playback.utteranceId + 1 }
}

function readStep(playback, stepIndex) {
  const phase = playback.hasSpeechFailed ? 'waiting' : 'reading'
  return applyTransition(playback, { stepIndex, sentenceIndex: 0, phase, isPaused: false })
}

function readNextSentence(playback) {
  const sentenceIndex = playback.sentenceIndex + 1
  const hasSentence = sentenceIndex < playback.sentenceCounts[playback.stepIndex]
  return applyTransition(playback, hasSentence ? { sentenceIndex } : { phase: 'waiting' })
}

export function isOnLastStep(playback) {
  return playback.stepIndex === playback.sentenceCounts.length - 1
}

export function isReading(playback) {
  return playback.phase === 'reading' && !playback.isPaused
}

/**
 * @param {Playback} playback
 * @param {PlaybackAction} action
 * @returns {Playback}
 */
export function reducePlayback(playback, action) {
  if ('utteranceId' in action && action.utteranceId !== playback.utteranceId) {
    return playback
  }
  const { stepIndex, phase, isPaused } = playback

  switch (action.type) {
    case 'next':
    case 'delayElapsed':
      return isOnLastStep(playback)
        ? applyTransition(playback, { phase: 'finished' })
        : readStep(playback, stepIndex + 1)
    case 'back':
      return readStep(playback, phase === 'finished' ? stepIndex : Math.max(stepIndex - 1, 0))
    case 'repeat':
      return readStep({ ...playback, hasSpeechFailed: false }, stepIndex)
    case 'restart':
      return readStep(playback, 0)
    case 'pause':
      return applyTransition(playback, { isPaused: true })
    case 'resume':
      return isPaused ? applyTransition(playback, { isPaused: false }) : playback
    case 'sentenceSpoken':
      return readNextSentence(playback)
    case 'speechFailed':
      return applyTransition(playback, { phase: 'waiting', hasSpeechFailed: true })
    default:
      throw new Error(`unknown playback action type "${action.type}"`)
  }
}

/** @returns {number} The delay of auto-advance in seconds. */
export function getStepDelay({ stepDelaySec, voiceCommands }) {
  return Math.max(stepDelaySec, voiceCommands ? MIN_VOICE_DELAY_SEC : 0)
}

/** @returns {boolean} Whether auto-advance may count down to the next step. */
export function canAutoAdvance(playback) {
  return playback.phase === 'waiting' && !playback.isPaused && !playback.hasSpeechFailed && !isOnLastStep(playback)
}
