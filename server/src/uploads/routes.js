import { MAX_TAKE_BYTE_COUNT } from '@takesheet/common/limits.js'
import { readBodyChunks } from '../http/request-input.js'
import { getTakeAccess } from '../takes/access.js'
import { parseByteRange } from './byte-range.js'
import { retryTakeSchema, writeSourceSchema } from './schemas.js'
import { retryTake, writeSource } from './service.js'

function parseUpload (request) {
  const range = parseByteRange(request.headers)
  const limit = range
    ? { maxByteCount: range.byteCount, errorCode: 'invalid_request' }
    : { maxByteCount: MAX_TAKE_BYTE_COUNT, errorCode: 'take_too_large' }
  return { range, body: readBodyChunks(request, limit) }
}

export default async function registerUploadRoutes (server) {
  const { context } = server

  server.put('/takes/:id/source', { schema: writeSourceSchema }, request => {
    return writeSource(context, getTakeAccess(request), parseUpload(request))
  })

  server.post('/takes/:id/retry', { schema: retryTakeSchema }, request => {
    return retryTake(context, getTakeAccess(request))
  })
}
