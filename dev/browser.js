import { appState } from '../app/adapters/appState'
import { ids } from '../app/adapters/ids'
import { locale } from '../app/adapters/locale'
import { storage } from '../app/adapters/storage'
import { createCommunityStandIns } from './adapters/community'
import { createCookingStandIns } from './adapters/cooking'
import { createFileDirectoryStandIn } from './adapters/files'
import { networkStandIn } from './adapters/network'
import { applyBrowserWorkarounds } from './browserWorkarounds'
import ports from './ports.json'

/** The browser preview. `?apiPort=` points it at another local server. */
export function createServiceOptions() {
  applyBrowserWorkarounds()
  const apiPort = new URLSearchParams(location.search).get('apiPort') ?? ports.api

  return {
    apiBaseUrl: `http://${location.hostname}:${apiPort}`,
    adapters: {
      appState,
      ids,
      locale,
      storage,
      haptics: { signalSelection() {}, signalSuccess() {}, signalAlert() {} },
      sharing: { shareText: text => navigator.clipboard.writeText(text) },
      network: networkStandIn,
      imageFiles: createFileDirectoryStandIn('images'),
      ...createCookingStandIns(),
      ...createCommunityStandIns(),
    },
  }
}
