import { constants } from 'node:http2'
import send from '@fastify/send'
import { ApiError, createFieldError } from '../http/api-error.js'

const { HTTP_STATUS_PRECONDITION_FAILED, HTTP_STATUS_RANGE_NOT_SATISFIABLE } = constants

/** Sends a stored file with `headers`, and answers Range and conditional requests. */
export async function sendFile (reply, file, headers) {
  const path = reply.server.context.storage.getPath(file)
  const result = await send(reply.request.raw, encodeURI(path), {
    cacheControl: false, contentType: false, dotfiles: 'allow'
  })

  if (result.statusCode === HTTP_STATUS_RANGE_NOT_SATISFIABLE) {
    reply.header('content-range', result.headers['Content-Range'])
    throw new ApiError('range_not_satisfiable', 'range is outside the file', { field: 'range' })
  }
  if (result.statusCode === HTTP_STATUS_PRECONDITION_FAILED) {
    throw createFieldError('if-match', 'or if-unmodified-since does not match the file')
  }
  if (result.type === 'error') throw result.metadata.error

  return reply
    .code(result.statusCode)
    .headers({ ...result.headers, 'cache-control': 'private, no-cache', ...headers })
    .send(result.stream)
}
