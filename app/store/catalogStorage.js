const KEY_PREFIX = 'catalog:'
const POINTER_KEY = `${KEY_PREFIX}current`
// At most 500 KB of UTF-8. Android cannot read a row over about 2 MB.
const CHUNK_CODE_POINTS = 125_000

function getChunkKeys({ catalogVersion, chunkCount }) {
  return Array.from({ length: chunkCount }, (_, chunkIndex) => `${KEY_PREFIX}${catalogVersion}:${chunkIndex}`)
}

function splitIntoChunks(text) {
  const codePoints = Array.from(text)
  const chunks = []
  for (let start = 0; start < codePoints.length; start += CHUNK_CODE_POINTS) {
    chunks.push(codePoints.slice(start, start + CHUNK_CODE_POINTS).join(''))
  }
  return chunks
}

/** @returns {Promise<import('../domain/catalog').Catalog | null>} null unless the stored version is above minVersion. */
export async function readStoredCatalog(storage, minVersion) {
  const pointer = JSON.parse(await storage.getItem(POINTER_KEY))
  if (!pointer || pointer.catalogVersion <= minVersion) {
    return null
  }
  const chunks = await Promise.all(getChunkKeys(pointer).map(key => storage.getItem(key)))
  const text = chunks.join('')
  if (text.length !== pointer.textLength) {
    throw new Error(`stored catalog: expected ${pointer.textLength} characters, read ${text.length}`)
  }
  return JSON.parse(text)
}

/** The pointer is written last, so an interrupted write leaves the previous catalog in use. */
export async function writeStoredCatalog(storage, catalog) {
  const text = JSON.stringify(catalog)
  const chunks = splitIntoChunks(text)
  const pointer = { catalogVersion: catalog.catalogVersion, chunkCount: chunks.length, textLength: text.length }
  const chunkKeys = getChunkKeys(pointer)

  await Promise.all(chunkKeys.map((key, chunkIndex) => storage.setItem(key, chunks[chunkIndex])))
  await storage.setItem(POINTER_KEY, JSON.stringify(pointer))

  const isObsolete = key => key.startsWith(KEY_PREFIX) && key !== POINTER_KEY && !chunkKeys.includes(key)
  await storage.multiRemove((await storage.getAllKeys()).filter(isObsolete))
}
