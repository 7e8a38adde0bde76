import { createFileDirectory } from '../files'
import { imageCache } from './imageCache'
import { createPhotoEncoder } from './photoEncoder'
import { photoPicker } from './photoPicker'
import { sockets } from './sockets'
import { temporaryFiles } from './temporaryFiles'
import { tokenStore } from './tokenStore'
import { uploads } from './uploads'

export function createCommunityAdapters() {
  return {
    imageCache,
    photoPicker,
    sockets,
    temporaryFiles,
    tokenStore,
    uploads,
    photoEncoder: createPhotoEncoder(temporaryFiles),
    photoFiles: createFileDirectory('photos'),
  }
}
