import { createApiValidator } from '../domain/apiSchemas'

/** @typedef {import('../domain/apiSchemas').ApiSchemas['Submission']} Submission */

const UPLOAD_TIMEOUT_MS = 120_000
const submissionValidator = createApiValidator('Submission')
const submissionListValidator = createApiValidator('SubmissionList')

function buildFormData(parts) {
  const formData = new FormData()
  Object.entries(parts)
    .filter(([, value]) => value !== null)
    .forEach(([name, value]) => formData.append(name, value))
  return formData
}

/**
 * Creates a submission or, with a revision, replaces a rejected one.
 *
 * @param {{ id: string, revision: number | null, recipe: object, photo: object | null }} upload A null photo keeps the stored one.
 * @param {{ signal: AbortSignal, onProgress: (fraction: number) => void }} options
 * @returns {Promise<Submission>}
 */
export async function uploadSubmission(apiClient, { id, revision, recipe, photo }, { signal, onProgress }) {
  const parts = { recipe: JSON.stringify(recipe), photo }
  const config = { signal, timeout: UPLOAD_TIMEOUT_MS, onUploadProgress: event => onProgress(event.progress ?? 0) }

  const response = await (revision === null
    ? apiClient.post('/submissions', buildFormData({ id, ...parts }), config)
    : apiClient.put(`/submissions/${id}`, buildFormData({ revision: String(revision), ...parts }), config))
  return submissionValidator.parse(response.data)
}

/** @returns {Promise<Submission[]>} */
export async function fetchOwnSubmissions(apiClient) {
  const response = await apiClient.get('/submissions/mine')
  return submissionListValidator.parse(response.data).items
}

/** Also resolves when the submission is already gone. */
export async function deleteSubmission(apiClient, id, { signal } = {}) {
  try {
    await apiClient.delete(`/submissions/${id}`, { signal })
  } catch (error) {
    if (error.code !== 'not_found') {
      throw error
    }
  }
}
