import { getAlbumAccess } from '../albums/access.js'
import { findRequestSession } from '../auth/authentication.js'
import { IP_RATE_LIMIT } from '../rate-limits/ip-rate-limit.js'
import { sendImage } from '../storage/images.js'
import {
  createInviteSchema, getInviteCoverSchema, getInvitePreviewSchema, joinAlbumSchema,
  revokeInvitesSchema
} from './schemas.js'
import {
  createInvite, getInviteCoverKey, getInvitePreview, joinAlbum, revokeInvites
} from './service.js'

export default async function registerInviteRoutes (server) {
  const { context } = server
  const { database } = context
  const config = { isPublic: true, rateLimit: IP_RATE_LIMIT }

  server.post('/albums/:id/invites', { schema: createInviteSchema }, request => {
    return createInvite(context, getAlbumAccess(request))
  })

  server.delete('/albums/:id/invites', { schema: revokeInvitesSchema }, request => {
    return revokeInvites(context, getAlbumAccess(request))
  })

  server.get('/invites/:token', { config, schema: getInvitePreviewSchema }, async request => {
    const session = await findRequestSession(database, request)
    return getInvitePreview(database, { token: request.params.token, userId: session?.userId })
  })

  server.get(
    '/invites/:token/cover',
    { config, schema: getInviteCoverSchema },
    async ({ params }, reply) => sendImage(reply, await getInviteCoverKey(database, params.token))
  )

  server.post('/invites/:token/join', { schema: joinAlbumSchema }, ({ params, userId }) => {
    return joinAlbum(context, { token: params.token, userId })
  })
}
