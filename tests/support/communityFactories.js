import { BLANK_VALUES } from '../../app/domain/community/formValues'
import { buildCommunityRecipe } from './factories'

export const SUBMISSION_ID = '7c4d2e9a-8b1f-4a36-a2d4-9e8f7a6b5c03'
export const SAM = {
  userId: '3f2b8c54-1a7d-4e69-b0c3-6d5e4f3a2b01',
  email: 'sam@example.com',
  displayName: 'Sam',
  role: 'user',
}
export const MORGAN = {
  userId: '8a1e5d37-4c2b-4f80-91d6-2b3c4d5e6f02',
  email: 'morgan@example.com',
  displayName: 'Morgan',
  role: 'moderator',
}

export function buildValues(overrides) {
  return {
    ...BLANK_VALUES,
    photo: { fileName: 'roast.jpg' },
    name: 'Sunday Pot Roast',
    timeMin: '210',
    courseTags: ['main'],
    ingredients: [{ name: 'Chuck roast', quantity: '1½', unit: 'kg' }],
    steps: [{ text: 'Braise for 3 hours.' }],
    ...overrides,
  }
}

export function buildOutboxItem(overrides) {
  return {
    id: SUBMISSION_ID,
    authorId: SAM.userId,
    status: 'queued',
    revision: null,
    values: buildValues(),
    refusal: null,
    updatedAt: '2027-01-06T12:00:00.000Z',
    ...overrides,
  }
}

export function buildSubmission(overrides) {
  const id = overrides?.id ?? SUBMISSION_ID
  return {
    id,
    status: 'pending',
    revision: 1,
    rejectReason: null,
    createdAt: '2027-01-05T12:00:00Z',
    updatedAt: '2027-01-05T12:00:00Z',
    recipe: buildCommunityRecipe({ id, name: 'Sunday Pot Roast', authorId: SAM.userId, authorName: 'Sam' }),
    ...overrides,
  }
}

export function buildErrorBody(code, overrides) {
  return { code, message: 'A message from the server.', fieldErrors: {}, ...overrides }
}
