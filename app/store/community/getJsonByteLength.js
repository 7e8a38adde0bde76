/** @returns {number} The size of value in a storage row. Android cannot read a row over about 2 MB. */
export function getJsonByteLength(value) {
  return new TextEncoder().encode(JSON.stringify(value)).length
}
