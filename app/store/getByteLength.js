/** @returns {number} The size of text in UTF-8, as storage counts it. */
export function getByteLength(text) {
  return new TextEncoder().encode(text).length
}
