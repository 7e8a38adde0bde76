import Constants from 'expo-constants'
import { createDeviceAdapters } from '../app/adapters/createDeviceAdapters'
import ports from './ports.json'

/** A phone keeps its real adapters and finds the API on the computer that serves the bundle. */
export function createServiceOptions() {
  const { hostname } = new URL(`http://${Constants.expoConfig.hostUri}`)
  return { adapters: createDeviceAdapters(), apiBaseUrl: `http://${hostname}:${ports.api}` }
}
