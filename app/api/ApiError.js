const TRANSIENT_CLIENT_STATUSES = [401, 408, 429]
const UNREACHABLE_MESSAGE = 'Couldn’t reach Braise. Check your connection and try again.'

/** A failed request. status is undefined when no response arrived, and code when the body is not the server's own. */
export class ApiError extends Error {
  /** @param {import('axios').AxiosError} axiosError Not kept as the cause, because its headers hold the token. */
  constructor({ config, response, message }) {
    super(`${config?.method} ${config?.url}: ${message}`)
    const body = response?.data?.fieldErrors ? response.data : {}

    this.status = response?.status
    this.code = body.code
    this.fieldErrors = body.fieldErrors ?? {}
    this.userMessage = response ? body.message : UNREACHABLE_MESSAGE
    this.retryAfterSec = Number(response?.headers?.['retry-after']) || undefined
    /** The server refused the request itself, so repeating it cannot succeed. */
    this.isRefusal = this.status >= 400 && this.status < 500 && !TRANSIENT_CLIENT_STATUSES.includes(this.status)
  }
}
