import { buildOutboxItem, buildValues } from '../../support/communityFactories'
import { createSignedInServices } from '../../support/communityServices'

function createServicesWithDraft() {
  return createSignedInServices({ stored: { outbox: [buildOutboxItem({ status: 'draft' })] } })
}

test('removes the previous photo file once a draft is saved with another', async () => {
  const { adapters, drafts } = await createServicesWithDraft()
  const photo = await drafts.importPhoto('file:///cache/picked.heic')

  await drafts.saveItem(buildOutboxItem({ status: 'draft', values: buildValues({ photo }) }))

  expect(adapters.photoFiles.listFileNames()).toEqual([photo.fileName])
})

test('keeps the previous photo file when the save fails', async () => {
  const { adapters, drafts } = await createServicesWithDraft()
  adapters.storage.setItem.mockRejectedValueOnce(new Error('disk is full'))

  const save = drafts.saveItem(buildOutboxItem({ status: 'draft', values: buildValues({ photo: null }) }))

  await expect(save).rejects.toThrow('disk is full')
  expect(adapters.photoFiles.listFileNames()).toEqual(['roast.jpg'])
})

test('leaves no copy of an imported photo in the cache directory', async () => {
  const { adapters, drafts } = await createServicesWithDraft()

  await drafts.importPhoto('file:///cache/picked.heic')

  expect(adapters.temporaryFiles.removeFile.mock.calls).toEqual([
    ['file:///cache/picked.heic'],
    ['file:///cache/encoded.jpg'],
  ])
})

test('removes only the photo files that no draft uses', async () => {
  const { adapters, drafts } = await createServicesWithDraft()
  await drafts.importPhoto('file:///cache/picked.heic')

  await drafts.removeUnusedPhotos()

  expect(adapters.photoFiles.listFileNames()).toEqual(['roast.jpg'])
})

test('removes no photo file when the drafts cannot be read', async () => {
  const { adapters, drafts } = await createServicesWithDraft()
  adapters.storage.getItem.mockRejectedValueOnce(new Error('database is locked'))

  await expect(drafts.removeUnusedPhotos()).rejects.toThrow('database is locked')

  expect(adapters.photoFiles.listFileNames()).toEqual(['roast.jpg'])
})
