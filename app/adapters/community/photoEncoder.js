import { ImageManipulator, SaveFormat } from 'expo-image-manipulator'
import { getCropRectangle, MAX_PHOTO_BYTES } from '../../domain/community/photoRules'

const MAX_WIDTH = 1600
const JPEG_QUALITIES = [0.8, 0.6, 0.4, 0.2]

/** @param {typeof import('./temporaryFiles').temporaryFiles} temporaryFiles */
export function createPhotoEncoder(temporaryFiles) {
  async function saveUnderLimit(image) {
    for (const quality of JPEG_QUALITIES) {
      const { uri } = await image.saveAsync({ format: SaveFormat.JPEG, compress: quality })
      if ((await temporaryFiles.getSize(uri)) <= MAX_PHOTO_BYTES) {
        return uri
      }
      temporaryFiles.removeFile(uri)
    }
    throw new Error(`photo is over ${MAX_PHOTO_BYTES} bytes at quality ${JPEG_QUALITIES.at(-1)}`)
  }

  return {
    /** @returns {Promise<string>} The URI of a temporary 4:3 JPEG that the server accepts. */
    async encodeJpeg(sourceUri) {
      const context = ImageManipulator.manipulate(sourceUri)
      let original, cropped
      try {
        // The picker can report a size of 0, so the decoded image is measured.
        original = await context.renderAsync()
        const rectangle = getCropRectangle(original)
        context.crop(rectangle).resize({ width: Math.min(rectangle.width, MAX_WIDTH) })
        cropped = await context.renderAsync()
        return await saveUnderLimit(cropped)
      } finally {
        cropped?.release()
        original?.release()
        context.release()
      }
    },
  }
}
