import { sendFile } from '../storage/send-file.js'
import { getTakeAccess } from '../takes/access.js'
import {
  createStreamUrlSchema, exportTakeSchema, getFinePeaksSchema, getPacketIndexSchema,
  streamTakeSchema
} from './schemas.js'
import { authorizeExport, authorizeStream, createStreamUrl, getMemberAnalysis } from './service.js'

export default async function registerPlaybackRoutes (server) {
  const { context } = server

  server.get(
    '/takes/:id/stream',
    { config: { authenticatesInHandler: true }, schema: streamTakeSchema },
    async (request, reply) => {
      const { file, headers } = await authorizeStream(context, request)
      return sendFile(reply, file, headers)
    }
  )

  server.post('/takes/:id/stream-url', { schema: createStreamUrlSchema }, request => {
    return createStreamUrl(context, getTakeAccess(request), request.sessionId)
  })

  // An original is sent as application/octet-stream, which counts as a compressible type.
  const exportOptions = { compress: false, schema: exportTakeSchema }
  server.get('/takes/:id/export', exportOptions, async (request, reply) => {
    const access = getTakeAccess(request)
    const { file, headers } = await authorizeExport(context, access, request.query.format)
    return sendFile(reply, file, headers)
  })

  server.get('/takes/:id/packet-index', { schema: getPacketIndexSchema }, request => {
    return getMemberAnalysis(context, getTakeAccess(request), 'packetIndex')
  })

  server.get('/takes/:id/fine-peaks', { schema: getFinePeaksSchema }, request => {
    return getMemberAnalysis(context, getTakeAccess(request), 'finePeaks')
  })
}
