import { readImage, sendImage } from '../storage/images.js'
import { findVisibleAvatarKey } from './queries.js'
import {
  deleteAvatarSchema, editUserSchema, getAvatarSchema, getUserSchema, setAvatarSchema
} from './schemas.js'
import { editUser, getOwnUser, setAvatar } from './service.js'

const AVATAR_SIDE_PX = 256

export default async function registerUserRoutes (server) {
  const { context } = server
  const { database } = context

  server.get('/me', { schema: getUserSchema }, ({ userId }) => getOwnUser(database, userId))

  server.patch('/me', { schema: editUserSchema }, ({ userId, body }) => {
    return editUser(context, { userId, changes: body })
  })

  server.put('/me/avatar', { schema: setAvatarSchema }, async request => {
    const jpegBytes = await readImage(request, AVATAR_SIDE_PX)
    return setAvatar(context, { userId: request.userId, jpegBytes })
  })

  server.delete('/me/avatar', { schema: deleteAvatarSchema }, ({ userId }) => {
    return setAvatar(context, { userId, jpegBytes: null })
  })

  server.get('/users/:id/avatar', { schema: getAvatarSchema }, async (request, reply) => {
    const ids = { userId: request.params.id, viewerId: request.userId }
    return sendImage(reply, await findVisibleAvatarKey(database, ids))
  })
}
