import { canAutoAdvance, createPlayback, getStepDelay, reducePlayback } from '../../../app/domain/cooking/playback'

/** Starts on a recipe whose first step has two sentences. Each action carries the current utteranceId. */
function applyActions(types) {
  return types.reduce(
    (playback, type) => reducePlayback(playback, { type, utteranceId: playback.utteranceId }),
    createPlayback({ sentenceCounts: [2, 1, 1], stepIndex: 0 }),
  )
}

test.each([
  [[], { stepIndex: 0, sentenceIndex: 0, phase: 'reading' }],
  [['sentenceSpoken'], { stepIndex: 0, sentenceIndex: 1, phase: 'reading' }],
  [['sentenceSpoken', 'sentenceSpoken'], { stepIndex: 0, phase: 'waiting' }],
  [['sentenceSpoken', 'next'], { stepIndex: 1, sentenceIndex: 0, phase: 'reading' }],
  [['sentenceSpoken', 'repeat'], { stepIndex: 0, sentenceIndex: 0, phase: 'reading' }],
  [['sentenceSpoken', 'pause', 'resume'], { sentenceIndex: 1, phase: 'reading', isPaused: false }],
  [['pause', 'next'], { stepIndex: 1, isPaused: false }],
  [['back'], { stepIndex: 0 }],
  [['next', 'next', 'back'], { stepIndex: 1 }],
  [['next', 'next', 'restart'], { stepIndex: 0 }],
  [['next', 'next', 'next'], { stepIndex: 2, phase: 'finished' }],
  [['next', 'next', 'next', 'back'], { stepIndex: 2, phase: 'reading' }],
  [['speechFailed', 'next'], { stepIndex: 1, phase: 'waiting', hasSpeechFailed: true }],
  [['speechFailed', 'repeat'], { phase: 'reading', hasSpeechFailed: false }],
])('%j leads to %j', (types, expectedPlayback) => {
  expect(applyActions(types)).toMatchObject(expectedPlayback)
})

test.each(['sentenceSpoken', 'speechFailed', 'delayElapsed'])('ignores a late %s', type => {
  const firstPlayback = applyActions([])
  const playback = reducePlayback(firstPlayback, { type: 'next' })

  expect(reducePlayback(playback, { type, utteranceId: firstPlayback.utteranceId })).toBe(playback)
})

test.each([
  [['next', 'sentenceSpoken'], true],
  [['next'], false],
  [['next', 'sentenceSpoken', 'pause'], false],
  [['next', 'speechFailed'], false],
  [['next', 'next', 'sentenceSpoken'], false],
])('after %j, canAutoAdvance is %s', (types, expected) => {
  expect(canAutoAdvance(applyActions(types))).toBe(expected)
})

test.each([
  [{ stepDelaySec: 0, voiceCommands: false }, 0],
  [{ stepDelaySec: 0, voiceCommands: true }, 3],
  [{ stepDelaySec: 10, voiceCommands: true }, 10],
])('the step delay for %j is %i s', (settings, expectedDelaySec) => {
  expect(getStepDelay(settings)).toBe(expectedDelaySec)
})
