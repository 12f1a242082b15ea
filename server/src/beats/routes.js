import { getTakeAccess } from '../takes/access.js'
import { requestBeatsSchema } from './schemas.js'
import { requestBeats } from './service.js'

export default async function registerBeatRoutes (server) {
  server.post('/takes/:id/beats', { schema: requestBeatsSchema }, async (request, reply) => {
    const beats = await requestBeats(server.context, getTakeAccess(request))
    if (!beats) return reply.code(202).send({})
    return { beats }
  })
}
