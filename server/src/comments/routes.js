import { getTakeAccess } from '../takes/access.js'
import {
  createCommentSchema, deleteCommentSchema, editCommentSchema, listCommentsSchema
} from './schemas.js'
import { createComment, deleteComment, editComment, getComments } from './service.js'

function getCommentAccess (request) {
  return { commentId: request.params.id, userId: request.userId }
}

export default async function registerCommentRoutes (server) {
  const { context } = server

  server.post('/comments', { schema: createCommentSchema }, ({ userId, body }) => {
    return createComment(context, { ...body, userId })
  })

  server.get('/takes/:id/comments', { schema: listCommentsSchema }, request => {
    return getComments(context, getTakeAccess(request))
  })

  server.patch('/comments/:id', { schema: editCommentSchema }, request => {
    return editComment(context, getCommentAccess(request), request.body)
  })

  server.delete('/comments/:id', { schema: deleteCommentSchema }, request => {
    return deleteComment(context, getCommentAccess(request))
  })
}
