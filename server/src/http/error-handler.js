import { constants } from 'node:http2'
import { MediaError } from '../media/media-error.js'
import { ApiError, createFieldError } from './api-error.js'

const { HTTP_STATUS_INTERNAL_SERVER_ERROR } = constants

// 53100 is PostgreSQL's disk_full.
const FULL_DISK_CODES = ['ENOSPC', 'EDQUOT', '53100']
// Socket errors, then SQLSTATEs: connection exception, shutdown, too many connections, deadlock.
const TRANSIENT_CODE_PATTERN = /^(ECONNREFUSED|ECONNRESET|EPIPE|ETIMEDOUT|08...|57P0.|53300|40P01)$/
// pg and knex report a lost connection and an exhausted pool without a code.
const TRANSIENT_MESSAGE_PATTERN = /Connection terminated|not queryable|Timeout acquiring/

function convertValidationError ({ validation: [violation], validationContext }) {
  const { missingProperty } = violation.params
  if (missingProperty) return createFieldError(missingProperty, 'is required')
  const field = violation.instancePath.split('/')[1] ?? validationContext
  return createFieldError(field, violation.message)
}

function convertToApiError (error) {
  if (error instanceof ApiError) return error
  if (error instanceof MediaError) return new ApiError(error.code, error.message)
  if (error.validation) return convertValidationError(error)
  if (/^FST_ERR_CTP_/.test(error.code)) {
    return createFieldError('body', `is invalid: ${error.message}`)
  }
  if (FULL_DISK_CODES.includes(error.code)) {
    return new ApiError('server_storage_full', 'the server has no free disk space')
  }
  if (TRANSIENT_CODE_PATTERN.test(error.code) || TRANSIENT_MESSAGE_PATTERN.test(error.message)) {
    return new ApiError('service_unavailable', 'a connection failed; repeat the request')
  }
  return new ApiError('internal_error', 'unexpected server error')
}

export function handleError (error, request, reply) {
  const { statusCode, code, message, details } = convertToApiError(error)
  if (statusCode >= HTTP_STATUS_INTERNAL_SERVER_ERROR) request.log.error({ err: error }, code)
  if (details.retryAfterSeconds) reply.header('retry-after', details.retryAfterSeconds)
  return reply.code(statusCode).type('application/json').send({ code, message, ...details })
}

/** Answers a request whose URL the router cannot decode. */
export function handleRouterError (error, request, reply) {
  return handleError(createFieldError('url', `is invalid (${error.code})`), request, reply)
}
