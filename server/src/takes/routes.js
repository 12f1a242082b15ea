import { redactFormerAlbums } from '../members/redaction.js'
import { getTakeAccess } from './access.js'
import { listLongestOwnTakes } from './queries.js'
import {
  createTakeSchema, editTakeSchema, getTakeSchema, listOwnTakesSchema, moveTakeSchema
} from './schemas.js'
import { createTake, editTake, getTake, moveTake } from './service.js'

export default async function registerTakeRoutes (server) {
  const { context } = server

  server.post('/takes', { schema: createTakeSchema }, ({ userId, body }) => {
    return createTake(context, { ...body, userId })
  })

  server.get('/takes/:id', { schema: getTakeSchema }, request => {
    return getTake(context, getTakeAccess(request))
  })

  server.patch('/takes/:id', { schema: editTakeSchema }, request => {
    return editTake(context, getTakeAccess(request), request.body)
  })

  server.post('/takes/:id/move', { schema: moveTakeSchema }, request => {
    return moveTake(context, getTakeAccess(request), request.body.trackId)
  })

  server.get('/me/takes', { schema: listOwnTakesSchema }, async ({ userId }) => {
    const takes = await listLongestOwnTakes(context.database, userId)
    return { takes: await redactFormerAlbums(context.database, userId, takes) }
  })
}
