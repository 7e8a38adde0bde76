async function fetchDataUrl(url) {
  const response = await fetch(url)
  if (!response.ok) {
    throw new Error(`GET ${url} returned ${response.status}`)
  }
  const reader = new FileReader()
  reader.readAsDataURL(await response.blob())
  return new Promise(resolve => reader.addEventListener('load', () => resolve(reader.result)))
}

/** Keeps files in localStorage as data URLs, so that they survive a reload. */
export function createFileDirectoryStandIn(directoryName) {
  const keyPrefix = `file:${directoryName}/`
  const saveFile = async (url, fileName) => localStorage.setItem(keyPrefix + fileName, await fetchDataUrl(url))

  return {
    hasFile: fileName => keyPrefix + fileName in localStorage,
    getUri: fileName => localStorage.getItem(keyPrefix + fileName),
    listFileNames: () =>
      Object.keys(localStorage)
        .filter(key => key.startsWith(keyPrefix))
        .map(key => key.slice(keyPrefix.length)),
    copyFile: saveFile,
    downloadFile: saveFile,
    removeFile: fileName => localStorage.removeItem(keyPrefix + fileName),
  }
}
