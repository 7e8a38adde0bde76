import { appState } from './appState'
import { createCommunityAdapters } from './community'
import { createCookingAdapters } from './cooking'
import { createFileDirectory } from './files'
import { haptics } from './haptics'
import { ids } from './ids'
import { locale } from './locale'
import { createNetwork } from './network'
import { sharing } from './sharing'
import { storage } from './storage'

/** @typedef {ReturnType<typeof createDeviceAdapters>} Adapters */

export function createDeviceAdapters() {
  return {
    appState,
    haptics,
    ids,
    locale,
    sharing,
    storage,
    network: createNetwork(),
    imageFiles: createFileDirectory('images'),
    ...createCookingAdapters(),
    ...createCommunityAdapters(),
  }
}
