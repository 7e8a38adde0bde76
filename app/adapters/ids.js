import { randomUUID } from 'expo-crypto'

export const ids = { createId: () => randomUUID() }
