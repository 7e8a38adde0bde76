const NUMBER = String.raw`\p{N}[\p{N}.,/ ]*`
const MEASURE = '(?:x|k?g|m?l|oz|lb|pound|tb?sp|cup|clove|bunch|head|dozen|can|tin|jar|bag|box|pack|bottle)(?:e?s)?'
const LEADING_AMOUNT = new RegExp(`^(?:an? |${NUMBER})(?:${MEASURE} )?(?:of )?`, 'iu')
const TRAILING_AMOUNT = new RegExp(` (?:[(x] ?)?${NUMBER}(?:${MEASURE})?[)]?$`, 'iu')

/** @returns {string} The name in a typed item such as "2 cans of tomatoes" or "milk x2". */
export function removeAmount(text) {
  return text.replace(LEADING_AMOUNT, '').replace(TRAILING_AMOUNT, '')
}
