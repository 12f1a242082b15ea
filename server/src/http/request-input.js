import { ApiError, createFieldError } from './api-error.js'

/** Parses JSON bodies. Any other body stays unread, for `readBodyChunks`. */
export function registerBodyParsers (server) {
  const parseJson = server.getDefaultJsonParser('error', 'error')
  server.removeAllContentTypeParsers()
  server.addContentTypeParser('application/json', { parseAs: 'string' }, (request, text, done) => {
    // HTTP clients often send their default Content-Type on a request without a body.
    if (text === '') return done(null)
    parseJson(request, text, done)
  })
  server.addContentTypeParser('*', (request, payload, done) => done(null))
}

/** Trims text fields before validation, and refuses text that PostgreSQL cannot store. */
export async function normalizeTextFields (request) {
  for (const fields of [request.params, request.query, request.body]) {
    if (typeof fields !== 'object' || fields === null) continue
    for (const [field, value] of Object.entries(fields)) {
      if (typeof value !== 'string') continue
      if (value.includes('\0') || !value.isWellFormed()) {
        throw createFieldError(field, 'must not contain a NUL character or a lone surrogate')
      }
      fields[field] = value.trim()
    }
  }
}

/** Yields a binary request body, and throws `errorCode` once it exceeds `maxByteCount`. */
export async function * readBodyChunks (request, { maxByteCount, errorCode }) {
  function assertByteCount (byteCount) {
    if (byteCount <= maxByteCount) return
    throw new ApiError(errorCode, `body exceeds ${maxByteCount} bytes`, {
      field: 'body', limit: maxByteCount
    })
  }

  if (request.raw.readableEnded) {
    throw createFieldError('content-type', 'must be application/octet-stream')
  }
  assertByteCount(Number(request.headers['content-length'] ?? 0))
  let byteCount = 0
  try {
    for await (const chunk of request.raw.iterator({ destroyOnReturn: false })) {
      byteCount += chunk.length
      assertByteCount(byteCount)
      yield chunk
    }
  } catch (error) {
    // An aborted request is a client error, and is not logged as a server error.
    throw request.raw.readableAborted ? createFieldError('body', 'is incomplete') : error
  } finally {
    // A client reads the error response only after the rest of its body has been consumed.
    request.raw.resume()
  }
}
