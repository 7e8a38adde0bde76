import { BLANK_STEP, BLANK_VALUES } from '../../../app/domain/community/formValues'
import { applyEdit, createRevisionDraft } from '../../../app/domain/community/outboxItems'
import { buildOutboxItem, buildSubmission, buildValues } from '../../support/communityFactories'

test.each([
  [{ isPickingPhoto: true }, 'queued'],
  [{ steps: [{ text: 'Braise for 3 hours.' }, BLANK_STEP] }, 'queued'],
  [{ servings: 6 }, 'draft'],
  [{ photo: { fileName: 'other.jpg' } }, 'draft'],
])('after the edit %j, a queued item has the status %s', (overrides, expectedStatus) => {
  expect(applyEdit(buildOutboxItem(), buildValues(overrides)).status).toBe(expectedStatus)
})

test('stores no draft of a rejected recipe that is unchanged', () => {
  const draft = createRevisionDraft(buildSubmission({ status: 'rejected' }))

  expect(applyEdit(draft, draft.values)).toBeNull()
})

test('stores a draft of a rejected recipe while the photo picker is open', () => {
  const draft = createRevisionDraft(buildSubmission({ status: 'rejected' }))

  expect(applyEdit(draft, { ...draft.values, isPickingPhoto: true })).toMatchObject({ status: 'draft', revision: 1 })
})

test('stores no draft once every field is blank', () => {
  expect(applyEdit(buildOutboxItem({ status: 'draft' }), BLANK_VALUES)).toBeNull()
})
