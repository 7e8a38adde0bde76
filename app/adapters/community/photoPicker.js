import * as ImagePicker from 'expo-image-picker'
import { Linking, Platform } from 'react-native'
import { PHOTO_ASPECT } from '../../domain/community/photoRules'

/** @typedef {{ uri?: string, errorCode?: 'denied' | 'unavailable' }} PickResult Both are absent after a cancel. */

function getOptions() {
  // The iOS editor crops only to a square.
  return { mediaTypes: ['images'], allowsEditing: Platform.OS === 'android', aspect: PHOTO_ASPECT }
}

function readResult(result) {
  return { uri: result?.assets?.[0].uri }
}

async function openCamera() {
  const { granted } = await ImagePicker.requestCameraPermissionsAsync()
  return granted ? readResult(await ImagePicker.launchCameraAsync(getOptions())) : { errorCode: 'denied' }
}

/** The system's picker needs no permission request. */
async function openGallery() {
  return readResult(await ImagePicker.launchImageLibraryAsync(getOptions()))
}

export const photoPicker = {
  /**
   * @param {'camera' | 'gallery'} source
   * @returns {Promise<PickResult>}
   */
  async pickPhoto(source) {
    try {
      return await (source === 'camera' ? openCamera() : openGallery())
    } catch (error) {
      return { errorCode: /PERMISSION/.test(error.code) ? 'denied' : 'unavailable' }
    }
  },

  /** @returns {Promise<PickResult>} The photo that was picked while Android had destroyed the activity. */
  recoverPhoto: async () => readResult(await ImagePicker.getPendingResultAsync()),

  openSettings: () => Linking.openSettings(),
}
