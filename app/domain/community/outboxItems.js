import { BLANK_VALUES, buildFormValues, hasContent, isSameRecipe } from './formValues'
import { mapServerErrors } from './validateForm'

/**
 * A recipe on the device that the server does not have yet.
 *
 * @typedef {object} OutboxItem
 * @property {string} id The id of its submission, chosen by the phone so that a repeated upload is harmless.
 * @property {string} authorId
 * @property {'draft' | 'queued' | 'withdrawn'} status A withdrawn item was deleted while queued. Its upload may have
 *   arrived, so it stays until the server confirms the deletion.
 * @property {number | null} revision The revision of the rejected submission that it edits; null for a new recipe.
 * @property {import('./formValues').FormValues} values
 * @property {{ message: string, fieldErrors: Record<string, string> } | null} refusal Why an upload was not accepted.
 * @property {string} [updatedAt] Absent until the item is stored.
 */

const SUPERSEDED_MESSAGE = 'Another version was already sent. You can submit this one as a new recipe.'
const DELETED_MESSAGE = 'This recipe was deleted. You can submit it again as a new recipe.'
// After these errors, the server will never accept an upload under the item's id.
const UNUSABLE_ID_MESSAGES = {
  already_submitted: SUPERSEDED_MESSAGE,
  stale_revision: SUPERSEDED_MESSAGE,
  not_editable: SUPERSEDED_MESSAGE,
  submission_deleted: DELETED_MESSAGE,
  not_found: DELETED_MESSAGE,
}
const DEFAULT_REFUSAL_MESSAGE = 'This recipe wasn’t accepted. Check it and submit it again.'

export function createBlankDraft(id, authorId) {
  return { id, authorId, status: 'draft', revision: null, values: BLANK_VALUES, refusal: null }
}

/** @param {import('../apiSchemas').ApiSchemas['Submission']} submission A rejected submission. */
export function createRevisionDraft({ id, revision, recipe }) {
  return { ...createBlankDraft(id, recipe.authorId), revision, values: buildFormValues(recipe) }
}

/**
 * @param {OutboxItem} initialItem What the form opened with.
 * @returns {OutboxItem | null} What to store for values, or null to store nothing. Only a change of the recipe itself
 *   turns a queued or rejected one into a draft.
 */
export function applyEdit(initialItem, values) {
  if (!hasContent(values)) {
    return null
  }
  if (!isSameRecipe(initialItem.values, values)) {
    return { ...initialItem, status: 'draft', values, refusal: null }
  }
  const wasStored = initialItem.updatedAt !== undefined
  return wasStored || values.isPickingPhoto ? { ...initialItem, values } : null
}

/** @returns {OutboxItem} item as a draft with the messages of the refusal, under unusedId if its own id is unusable. */
export function applyRefusal(item, { code, userMessage = DEFAULT_REFUSAL_MESSAGE, fieldErrors }, unusedId) {
  if (code in UNUSABLE_ID_MESSAGES) {
    const photo = item.values.photo.fileName ? item.values.photo : null
    const refusal = { message: UNUSABLE_ID_MESSAGES[code], fieldErrors: {} }
    return { ...item, id: unusedId, status: 'draft', revision: null, values: { ...item.values, photo }, refusal }
  }
  const refusal = { message: userMessage, fieldErrors: mapServerErrors(fieldErrors, item.values) }
  return { ...item, status: 'draft', refusal }
}

export function getPhotoFileNames(items) {
  return items.flatMap(item => item.values.photo?.fileName ?? [])
}
