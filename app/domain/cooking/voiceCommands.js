/** The first phrase of each command is displayed in the app. The rest are variants and common recognition errors. */
const PHRASES_BY_COMMAND = {
  next: ['next', 'next step', 'finish'],
  back: ['back', 'go back', 'previous', 'previous step'],
  repeat: ['repeat', 'repeat that', 'repeat step', 'say that again'],
  pause: ['pause', 'paws', 'wait', 'hold on'],
  resume: ['resume', 'continue'],
  ingredients: ['ingredients', 'ingredient', 'how much'],
  allIngredients: ['all ingredients'],
  startTimer: ['start timer', 'set timer', 'start time'],
  restartTimer: ['restart timer', 'reset timer'],
  stopTimer: ['stop timer', 'cancel timer', 'stop time'],
  extendTimer: ['add a minute', 'one more minute', '1 more minute'],
  timeLeft: ['time left', 'how long', 'how much longer'],
}

/** @typedef {keyof typeof PHRASES_BY_COMMAND} VoiceCommand */

export const PRIMARY_PHRASES = Object.values(PHRASES_BY_COMMAND).map(([phrase]) => phrase)
const FILLER_WORDS = ['a', 'the', 'please', 'ok', 'okay']

function normalizePhrase(text) {
  const words = text.toLowerCase().match(/[\p{L}\d]+/gu) ?? []
  return words.filter(word => !FILLER_WORDS.includes(word)).join(' ')
}

const COMMAND_BY_PHRASE = new Map(
  Object.entries(PHRASES_BY_COMMAND).flatMap(([command, phrases]) =>
    phrases.map(phrase => [normalizePhrase(phrase), command]),
  ),
)

/** @returns {VoiceCommand | null} null unless the whole transcript is a command. */
export function parseVoiceCommand(transcript) {
  return COMMAND_BY_PHRASE.get(normalizePhrase(transcript)) ?? null
}

/** @returns {boolean} Whether an interim transcript is a command, or the first words of one. */
export function isCommandPrefix(transcript) {
  const prefix = `${normalizePhrase(transcript)} `
  return [...COMMAND_BY_PHRASE.keys()].some(phrase => `${phrase} `.startsWith(prefix))
}
