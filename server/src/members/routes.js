import { getAlbumAccess } from '../albums/access.js'
import { removeMemberSchema } from './schemas.js'
import { removeMember } from './service.js'

export default async function registerMemberRoutes (server) {
  server.delete('/albums/:id/members/:userId', { schema: removeMemberSchema }, request => {
    return removeMember(server.context, getAlbumAccess(request), request.params.userId)
  })
}
