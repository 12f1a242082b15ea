import { getTakeAccess } from '../takes/access.js'
import { listListeningEntries } from './queries.js'
import { listListeningSchema, markOpenedSchema, recordListeningSchema } from './schemas.js'
import { markTakeOpened, recordListening } from './service.js'

export default async function registerActivityRoutes (server) {
  const { context } = server

  server.put('/takes/:id/opened', { schema: markOpenedSchema }, request => {
    return markTakeOpened(context, getTakeAccess(request), request.body.seenCommentAt)
  })

  server.put('/takes/:id/listening', { schema: recordListeningSchema }, request => {
    return recordListening(context, getTakeAccess(request))
  })

  server.get('/me/recent-listening', { schema: listListeningSchema }, async ({ userId }) => {
    return { entries: await listListeningEntries(context.database, userId) }
  })
}
