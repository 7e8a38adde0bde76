export const CODE_LENGTH = 6
const COMPLETE_CODE = new RegExp(`(?<!\\d)\\d{${CODE_LENGTH}}(?!\\d)`)

/** @param {string} text Typed digits, or pasted text such as "012 345" or the whole email. */
export function extractCode(text) {
  const normalizedText = text.normalize('NFKC')
  return normalizedText.match(COMPLETE_CODE)?.[0] ?? normalizedText.replace(/\D/g, '').slice(0, CODE_LENGTH)
}
