import { format } from 'date-fns/format'
import { formatLocalDate, shiftDate } from '../plan/dates'

/**
 * One row of My Submissions.
 *
 * @typedef {object} SubmissionRow
 * @property {string} id Unique among the rows, and unchanged when a queued row becomes pending.
 * @property {string} submissionId
 * @property {'draft' | 'queued' | 'pending' | 'approved' | 'rejected'} status
 * @property {string} name
 * @property {import('./formValues').FormValues['photo']} photo
 * @property {string} updatedAt
 * @property {string | null} reason Why a moderator or the server sent it back.
 * @property {import('../apiSchemas').ApiSchemas['Submission']} [submission] The version on the server.
 */

const EDITABLE_STATUSES = ['draft', 'queued', 'rejected']
const STATUS_VERBS = { draft: 'Edited', queued: 'Saved', pending: 'Sent', approved: 'Published', rejected: 'Reviewed' }

function buildServerRow(submission) {
  const { id, status, updatedAt, rejectReason, recipe } = submission
  const photo = { photoUri: recipe.thumbnailUri }
  return { id, submissionId: id, status, name: recipe.name, photo, updatedAt, reason: rejectReason, submission }
}

function buildOutboxRow({ id, status, values, refusal, updatedAt }, replacedSubmission) {
  const reason = refusal?.message ?? replacedSubmission?.rejectReason ?? null

  return {
    id: status === 'draft' ? `draft:${id}` : id,
    submissionId: id,
    status,
    name: values.name.trim() || 'Untitled recipe',
    photo: values.photo,
    updatedAt,
    reason: status === 'draft' ? reason : null,
    submission: replacedSubmission,
  }
}

/** A draft that was edited after its upload arrived is a second version, so both are listed. */
function isReplacement(item, submission) {
  return item.id === submission.id && (item.status !== 'draft' || item.revision === submission.revision)
}

/** @returns {SubmissionRow[]} One author's outbox items and submissions, most recently changed first. */
export function buildSubmissionRows(outboxItems, submissions) {
  const findReplacedSubmission = item => submissions.find(submission => isReplacement(item, submission))
  const isReplaced = submission => outboxItems.some(item => isReplacement(item, submission))

  const outboxRows = outboxItems
    .filter(item => item.status !== 'withdrawn')
    .map(item => buildOutboxRow(item, findReplacedSubmission(item)))
  const serverRows = submissions.filter(submission => !isReplaced(submission)).map(buildServerRow)

  return [...outboxRows, ...serverRows].sort(
    (first, second) => Date.parse(second.updatedAt) - Date.parse(first.updatedAt),
  )
}

export function canEditSubmission(row) {
  return EDITABLE_STATUSES.includes(row.status)
}

/** @returns {string} "today", "yesterday", "Jan 6" or, in another year, "Dec 30, 2026". */
export function formatDay(timestamp, today) {
  const time = new Date(timestamp)
  const date = formatLocalDate(time)
  const relativeNames = { [today]: 'today', [shiftDate(today, -1)]: 'yesterday' }
  const isThisYear = today.startsWith(String(time.getFullYear()))
  return relativeNames[date] ?? format(time, isThisYear ? 'MMM d' : 'MMM d, y')
}

/** @returns {string} For example "Published Jan 2". */
export function formatLastChange({ status, updatedAt }, today) {
  return `${STATUS_VERBS[status]} ${formatDay(updatedAt, today)}`
}
