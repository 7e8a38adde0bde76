import { ALL_COLLECTIONS } from './collections'

/** Never rejects: a failed read is reported, with a retry, by the screen that needs the data. */
export async function preloadDeviceData({ collections, catalogStore, session }) {
  await Promise.allSettled([catalogStore.read(), session.restore(), ...ALL_COLLECTIONS.map(collections.read)])
}
