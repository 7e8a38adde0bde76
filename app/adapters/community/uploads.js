export const uploads = {
  /** A FormData value that React Native streams from disk. Android fails a part that has no type. */
  createJpegPart: async uri => ({ uri, name: 'photo.jpg', type: 'image/jpeg' }),
}
