import { imageCache } from '../../app/adapters/community/imageCache'
import { createPhotoEncoder } from '../../app/adapters/community/photoEncoder'
import { photoPicker } from '../../app/adapters/community/photoPicker'
import { sockets } from '../../app/adapters/community/sockets'
import { createFileDirectoryStandIn } from './files'

const TOKEN_KEY = 'secure:token'

async function fetchBlob(uri) {
  return (await fetch(uri)).blob()
}

const tokenStore = {
  readToken: async () => localStorage.getItem(TOKEN_KEY),
  writeToken: async token => localStorage.setItem(TOKEN_KEY, token),
  removeToken: async () => localStorage.removeItem(TOKEN_KEY),
}

const temporaryFiles = {
  getSize: async uri => (await fetchBlob(uri)).size,
  removeFile: uri => URL.revokeObjectURL(uri),
}

/** A browser never denies its file input, so `sessionStorage.deniedPhotoSource = 'camera'` previews that state. */
async function pickPhoto(source) {
  return source === sessionStorage.deniedPhotoSource ? { errorCode: 'denied' } : photoPicker.pickPhoto(source)
}

const uploads = { createJpegPart: async uri => new File([await fetchBlob(uri)], 'photo.jpg', { type: 'image/jpeg' }) }

/** The picker and the encoder are the phone's own: in a browser, their libraries use a file input and a canvas. */
export function createCommunityStandIns() {
  return {
    imageCache,
    sockets,
    temporaryFiles,
    tokenStore,
    uploads,
    photoPicker: { ...photoPicker, pickPhoto },
    photoEncoder: createPhotoEncoder(temporaryFiles),
    photoFiles: createFileDirectoryStandIn('photos'),
  }
}
