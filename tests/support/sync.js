import { startSync } from '../../app/store/community/startSync'

// Importing this module puts a test file on fake timers.
jest.useFakeTimers()

let stopRunningSync

afterEach(() => stopRunningSync?.())

export function flushPromises() {
  return jest.advanceTimersByTimeAsync(0)
}

/** Starts the background work as a launch does, after ending that of an earlier launch. */
export async function launchSync(services) {
  stopRunningSync?.()
  stopRunningSync = startSync(services)
  await flushPromises()
}
