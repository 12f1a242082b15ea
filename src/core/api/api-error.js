const TRANSIENT_CLIENT_STATUSES = [401, 408, 429]

/** A failed request. Without a reply from our server, `code` is `offline` and `status` is unset. */
export class ApiError extends Error {
  constructor ({ code, message, status, details = {} }) {
    super(message)
    this.name = 'ApiError'
    this.code = code
    this.status = status
    this.details = details
  }
}

/** Returns whether the server gave a final refusal, so that repeating the request cannot help. */
export function isRefusal (error) {
  return error.status >= 400 && error.status < 500 &&
    !TRANSIENT_CLIENT_STATUSES.includes(error.status)
}

export function isNotFound (error) {
  return error.status === 404
}

export function getErrorCode (error) {
  return error instanceof ApiError ? error.code : 'unexpected'
}
