import { sendFile } from '../storage/send-file.js'
import { getTakeAccess } from '../takes/access.js'
import {
  createStreamUrlSchema, exportTakeSchema, getFinePeaksSchema, getPacketIndexSchema,
  streamTakeSchema
} from './schemas.js'
import { authorizeExport, authorizeStream, createStreamUrl, getMemberAnalysis } from './service.js'

/** gzip is slow on audio and on base64 of binary data, and saves comparatively little. */
function buildBinaryOptions (schema) {
  return { schema, compress: false }
}

export default async function registerPlaybackRoutes (server) {
  const { context } = server

  server.get(
    '/takes/:id/stream',
    { ...buildBinaryOptions(streamTakeSchema), config: { authenticatesInHandler: true } },
    async (request, reply) => {
      const { file, headers } = await authorizeStream(context, request)
      return sendFile(reply, file, headers)
    }
  )

  server.post('/takes/:id/stream-url', { schema: createStreamUrlSchema }, request => {
    return createStreamUrl(context, getTakeAccess(request), request.sessionId)
  })

  server.get('/takes/:id/export', buildBinaryOptions(exportTakeSchema), async (request, reply) => {
    const access = getTakeAccess(request)
    const { file, headers } = await authorizeExport(context, access, request.query.format)
    return sendFile(reply, file, headers)
  })

  server.get('/takes/:id/packet-index', buildBinaryOptions(getPacketIndexSchema), request => {
    return getMemberAnalysis(context, getTakeAccess(request), 'packetIndex')
  })

  server.get('/takes/:id/fine-peaks', buildBinaryOptions(getFinePeaksSchema), request => {
    return getMemberAnalysis(context, getTakeAccess(request), 'finePeaks')
  })
}
