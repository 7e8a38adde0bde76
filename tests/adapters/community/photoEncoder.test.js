import { ImageManipulator } from 'expo-image-manipulator'
import { createPhotoEncoder } from '../../../app/adapters/community/photoEncoder'

jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: 'jpeg' },
}))

function setUpEncoder({ width = 4032, height = 3024 } = {}) {
  const image = {
    width,
    height,
    saveAsync: async ({ format, compress }) => ({ uri: `file:///cache/${compress}.${format}` }),
    release: jest.fn(),
  }
  const context = {
    crop: jest.fn().mockReturnThis(),
    resize: jest.fn().mockReturnThis(),
    renderAsync: async () => image,
    release: jest.fn(),
  }
  const temporaryFiles = { getSize: jest.fn(async () => 2_097_152), removeFile: jest.fn() }
  ImageManipulator.manipulate.mockReturnValue(context)

  const encodePhoto = () => createPhotoEncoder(temporaryFiles).encodeJpeg('file:///cache/picked.heic')
  return { context, image, temporaryFiles, encodePhoto }
}

test.each([
  [3024, 4032, { originX: 0, originY: 882, width: 3024, height: 2268 }],
  [1920, 1080, { originX: 240, originY: 0, width: 1440, height: 1080 }],
  [1001, 1001, { originX: 0, originY: 125, width: 1000, height: 750 }],
])('crops %d x %d to a centered 4:3 rectangle', async (width, height, expectedRectangle) => {
  const { context, encodePhoto } = setUpEncoder({ width, height })

  await encodePhoto()

  expect(context.crop).toHaveBeenCalledWith(expectedRectangle)
})

test.each([
  [4032, 1600],
  [800, 800],
])('gives a photo of width %d a width of %d', async (width, expectedWidth) => {
  const { context, encodePhoto } = setUpEncoder({ width })

  await encodePhoto()

  expect(context.resize).toHaveBeenCalledWith({ width: expectedWidth })
})

test('replaces a JPEG over 2 MB with one of lower quality', async () => {
  const { temporaryFiles, encodePhoto } = setUpEncoder()
  temporaryFiles.getSize.mockResolvedValueOnce(2_097_153)

  const uri = await encodePhoto()

  expect(uri).toBe('file:///cache/0.6.jpeg')
  expect(temporaryFiles.removeFile.mock.calls).toEqual([['file:///cache/0.8.jpeg']])
})

test('releases the native objects when no quality is small enough', async () => {
  const { context, image, temporaryFiles, encodePhoto } = setUpEncoder()
  temporaryFiles.getSize.mockResolvedValue(3_000_000)

  await expect(encodePhoto()).rejects.toThrow('photo is over 2097152 bytes at quality 0.2')

  expect(image.release).toHaveBeenCalledTimes(2)
  expect(context.release).toHaveBeenCalledTimes(1)
})
