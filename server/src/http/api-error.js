import { HTTP_STATUS_BY_ERROR_CODE } from '@takesheet/common/error-codes.js'

/** The client receives it as `{ code, message, ...details }`. `cause` is only logged. */
export class ApiError extends Error {
  constructor (code, message, { cause, ...details } = {}) {
    super(message, { cause })
    this.name = 'ApiError'
    this.code = code
    this.statusCode = HTTP_STATUS_BY_ERROR_CODE[code]
    this.details = details
  }
}

/** The same error answers a missing row and a row that the caller has no access to. */
export function createNotFoundError () {
  return new ApiError('not_found', 'the resource does not exist or the user has no access to it')
}

export function createFieldError (field, reason) {
  return new ApiError('invalid_request', `${field} ${reason}`, { field })
}

export function createIdConflictError (id) {
  return new ApiError('id_conflict', `id ${id} is already in use`)
}

/** Throws `code` when `value`, which includes whatever is being added, exceeds `limit`. */
export function assertWithinLimit (code, value, limit) {
  if (value > limit) {
    throw new ApiError(code, `${code}: ${value} exceeds the limit of ${limit}`, { limit })
  }
}
