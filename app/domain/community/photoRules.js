import jsonSchemas from '../../generated/apiSchemas.json'

export const MAX_PHOTO_BYTES = jsonSchemas.SubmissionCreateForm.properties.photo.maxLength
export const PHOTO_ASPECT = [4, 3]

/** @returns The largest centered 4:3 rectangle of whole pixels inside an image of that size. */
export function getCropRectangle({ width, height }) {
  const [aspectWidth, aspectHeight] = PHOTO_ASPECT
  const scale = Math.floor(Math.min(width / aspectWidth, height / aspectHeight))
  const size = { width: scale * aspectWidth, height: scale * aspectHeight }

  return { originX: Math.floor((width - size.width) / 2), originY: Math.floor((height - size.height) / 2), ...size }
}
