import { createApiValidator } from '../domain/apiSchemas'

const submissionPageValidator = createApiValidator('SubmissionPage')
const reportPageValidator = createApiValidator('ReportPage')

/** @returns {Promise<import('../domain/apiSchemas').ApiSchemas['SubmissionPage']>} */
export async function fetchPendingPage(apiClient, cursor) {
  const response = await apiClient.get('/moderation/pending', { params: { cursor } })
  return submissionPageValidator.parse(response.data)
}

/** @returns {Promise<import('../domain/apiSchemas').ApiSchemas['ReportPage']>} */
export async function fetchReportPage(apiClient, cursor) {
  const response = await apiClient.get('/moderation/reports', { params: { cursor } })
  return reportPageValidator.parse(response.data)
}

export async function approveSubmission(apiClient, { id, revision }) {
  await apiClient.post(`/moderation/${id}/approve`, { revision })
}

export async function rejectSubmission(apiClient, { id, revision }, reason) {
  await apiClient.post(`/moderation/${id}/reject`, { revision, reason })
}

export async function dismissReport(apiClient, report) {
  await apiClient.post(`/moderation/reports/${report.id}/dismiss`)
}

export async function takeDownReportedRecipe(apiClient, report, reason) {
  await apiClient.post(`/moderation/reports/${report.id}/take-down`, { reason })
}
