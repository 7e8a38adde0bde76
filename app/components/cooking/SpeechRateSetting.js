export function SpeechRateSetting() {
  return null
}
