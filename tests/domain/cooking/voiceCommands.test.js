import { isCommandPrefix, parseVoiceCommand } from '../../../app/domain/cooking/voiceCommands'

test.each([
  [' Next.', 'next'],
  ['OK, next step please', 'next'],
  ['go back', 'back'],
  ['Repeat', 'repeat'],
  ['paws', 'pause'],
  ['resume', 'resume'],
  ['ingredients', 'ingredients'],
  ['all the ingredients', 'allIngredients'],
  ['start the timer', 'startTimer'],
  ['stop timer', 'stopTimer'],
  ['add a minute', 'extendTimer'],
])('parses "%s" as %s', (transcript, expectedCommand) => {
  expect(parseVoiceCommand(transcript)).toBe(expectedCommand)
})

test.each(['next, add the onions', 'see you next week', 'do not stop timer', 'constructor', ''])(
  'finds no command in "%s"',
  transcript => {
    expect(parseVoiceCommand(transcript)).toBeNull()
  },
)

test.each([
  ['start', true],
  ['Pause', true],
  ['star', false],
  ['next week', false],
  ['', false],
])('isCommandPrefix("%s") is %s', (transcript, expected) => {
  expect(isCommandPrefix(transcript)).toBe(expected)
})
