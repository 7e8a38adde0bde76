import {
  buildErrorBody,
  buildOutboxItem,
  buildSubmission,
  buildValues,
  SUBMISSION_ID,
} from '../../support/communityFactories'
import { createDelayedReply, createSignedInServices, getUploads } from '../../support/communityServices'
import { flushPromises, launchSync } from '../../support/sync'

const SUBMISSION_PATH = `/submissions/${SUBMISSION_ID}`
const REVISION = { revision: 2, values: buildValues({ photo: { photoUri: `${SUBMISSION_PATH}/photo` } }) }

function createServicesWithItem(overrides) {
  return createSignedInServices({ stored: { outbox: [buildOutboxItem(overrides)] } })
}

test('removes the photo file after a successful upload', async () => {
  const services = await createServicesWithItem()
  services.apiMock.onPost('/submissions').reply(201, buildSubmission())

  await launchSync(services)

  expect(services.adapters.photoFiles.listFileNames()).toEqual([])
})

test('never uploads a draft', async () => {
  const services = await createServicesWithItem({ status: 'draft' })

  await launchSync(services)

  expect(getUploads(services)).toEqual([])
})

test('sends an edit of a rejected recipe with its revision and without its unchanged photo', async () => {
  const services = await createServicesWithItem(REVISION)
  services.apiMock.onPut(SUBMISSION_PATH).reply(200, buildSubmission({ revision: 3 }))

  await launchSync(services)

  expect(getUploads(services)).toEqual([{ revision: '2', recipe: expect.stringContaining('"quantity":1.5') }])
})

test('returns an invalid recipe to draft with the messages on its form paths', async () => {
  const services = await createServicesWithItem()
  services.apiMock
    .onPost('/submissions')
    .reply(422, buildErrorBody('invalid_fields', { fieldErrors: { 'steps.0': 'Type it again.' } }))

  await launchSync(services)

  const refusal = { message: 'A message from the server.', fieldErrors: { 'steps.0.text': 'Type it again.' } }
  expect(await services.drafts.readItems()).toEqual([buildOutboxItem({ status: 'draft', refusal })])
})

test('returns a recipe to draft when a proxy refuses it without JSON', async () => {
  const services = await createServicesWithItem()
  services.apiMock.onPost('/submissions').reply(413, 'Request Entity Too Large')

  await launchSync(services)

  expect(await services.drafts.readItems()).toMatchObject([
    { status: 'draft', refusal: { message: 'This recipe wasn’t accepted. Check it and submit it again.' } },
  ])
})

test.each([
  [409, 'already_submitted'],
  [410, 'submission_deleted'],
])('after %d %s, keeps the recipe and its photo as a draft under a new id', async (status, code) => {
  const services = await createServicesWithItem()
  services.adapters.ids.createId = () => 'new-id'
  services.apiMock.onPost('/submissions').reply(status, buildErrorBody(code))

  await launchSync(services)

  expect(await services.drafts.readItems()).toMatchObject([{ id: 'new-id', status: 'draft', values: buildValues() }])
  expect(services.adapters.photoFiles.listFileNames()).toEqual(['roast.jpg'])
})

test('keeps an edit of a recipe that was deleted elsewhere as a new draft that needs a photo', async () => {
  const services = await createServicesWithItem(REVISION)
  services.apiMock.onPut(SUBMISSION_PATH).reply(404, buildErrorBody('not_found'))

  await launchSync(services)

  expect(await services.drafts.readItems()).toMatchObject([
    { status: 'draft', revision: null, values: buildValues({ photo: null }) },
  ])
})

test('asks for the photo again when its file is missing', async () => {
  const services = await createServicesWithItem()
  services.adapters.photoFiles.removeFile('roast.jpg')

  await launchSync(services)

  expect(await services.drafts.readItems()).toMatchObject([
    { status: 'draft', refusal: { fieldErrors: { photo: 'Add the photo again.' } } },
  ])
})

test('keeps a version that was submitted during the upload of an earlier one', async () => {
  const services = await createServicesWithItem()
  const { getReply, sendReply } = createDelayedReply()
  services.apiMock.onPost('/submissions').replyOnce(getReply)
  services.apiMock.onPost('/submissions').reply(409, buildErrorBody('already_submitted'))
  await launchSync(services)

  await services.outbox.submitItem(buildOutboxItem({ values: buildValues({ name: 'Monday Pot Roast' }) }))
  sendReply(201, buildSubmission())
  await flushPromises()

  expect(await services.drafts.readItems()).toMatchObject([{ status: 'draft', values: { name: 'Monday Pot Roast' } }])
})

test('deletes the submission of a recipe that was withdrawn during its upload', async () => {
  const services = await createServicesWithItem()
  const { getReply, sendReply } = createDelayedReply()
  services.apiMock.onPost('/submissions').reply(getReply)
  services.apiMock.onDelete(SUBMISSION_PATH).reply(204)
  await launchSync(services)

  await services.outbox.withdrawItem(SUBMISSION_ID)
  sendReply(201, buildSubmission())
  await flushPromises()

  expect(services.apiMock.history.delete).toHaveLength(1)
})

test('removes a withdrawn recipe that never reached the server', async () => {
  const services = await createServicesWithItem({ status: 'withdrawn' })
  services.apiMock.onDelete(SUBMISSION_PATH).reply(404, buildErrorBody('not_found'))

  await launchSync(services)

  expect(await services.drafts.readItems()).toEqual([])
})
