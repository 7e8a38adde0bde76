import AsyncStorage from '@react-native-async-storage/async-storage'

/** @typedef {Pick<typeof AsyncStorage, 'getItem' | 'setItem' | 'removeItem' | 'getAllKeys' | 'multiRemove'>} Storage */

/** @type {Storage} */
export const storage = AsyncStorage
