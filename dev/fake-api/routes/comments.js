import { clampCommentTime } from '@takesheet/common/takes.js'

import {
  createComment, deleteComment, updateCommentBody, updateCommentDone
} from '#core/comments/mutations.js'
import { ApiError, createIdConflictError, createNotFoundError } from '#server/http/api-error.js'

import { buildComment } from '../entities.js'
import { getRevisions, publishAlbumChange } from '../events.js'
import { getAccess, getMemberTake } from '../membership.js'
import { getTimestamp, listComments } from '../state.js'

function applyCommentEdit (context, { definition }, fields) {
  const payload = { createdAt: getTimestamp(), ...fields }
  context.commentsById = definition.applyToComments(context.commentsById, payload)
}

/** Returns the write response. */
function publishComment (context, { id, albumId }, event) {
  const comment = buildComment(context, id)
  const payload = event === 'album:changed' ? { takeId: comment.takeId } : { comment }
  return { ...comment, revisions: publishAlbumChange(context, albumId, { event, payload }) }
}

/** Returns the comment with its `albumId` for a member, and otherwise throws 404. */
function getMemberComment (context, { id, ...access }) {
  const comment = context.commentsById[id]
  if (!comment) throw createNotFoundError()
  return { ...comment, albumId: getMemberTake(context, { ...access, id: comment.takeId }).albumId }
}

function assertAuthor ({ id, authorId }, userId) {
  if (authorId === userId) return
  throw new ApiError('author_only', `user ${userId} is not the author of comment ${id}`)
}

/** Returns `{ parentId, atMs }`. A reply takes both from the first comment of its thread. */
function resolvePosition ({ commentsById }, take, { parentId, atMs }) {
  if (!parentId) return { parentId: null, atMs: clampCommentTime(atMs, take.durationMs) }
  const parent = commentsById[parentId]
  if (parent?.takeId !== take.id) throw createNotFoundError()
  return { parentId: parent.parentId ?? parent.id, atMs: parent.atMs }
}

export default async function registerCommentRoutes (server) {
  const { context } = server

  server.get('/takes/:id/comments', async request => {
    const comments = listComments(context, getMemberTake(context, getAccess(request)).id)
    const hasLiveReply = id => comments.some(reply => reply.parentId === id && !reply.isDeleted)
    return {
      comments: comments
        .filter(comment => !comment.isDeleted || hasLiveReply(comment.id))
        .sort((first, second) => first.atMs - second.atMs)
        .map(comment => buildComment(context, comment.id))
    }
  })

  server.post('/comments', async ({ userId, body: { id, takeId, body, ...position } }) => {
    const existingComment = context.commentsById[id]
    if (existingComment) {
      if (existingComment.authorId !== userId) throw createIdConflictError(id)
      const { albumId } = getMemberComment(context, { id, userId, allowsDeleted: true })
      return { ...buildComment(context, id), revisions: getRevisions(context, albumId) }
    }
    const take = getMemberTake(context, { id: takeId, userId })
    applyCommentEdit(context, createComment, {
      commentId: id, takeId, authorId: userId, body, ...resolvePosition(context, take, position)
    })
    return publishComment(context, { id, albumId: take.albumId }, 'comment:new')
  })

  server.patch('/comments/:id', async request => {
    const comment = getMemberComment(context, getAccess(request))
    const { body, done = comment.done } = request.body
    if (body) {
      assertAuthor(comment, request.userId)
      if (comment.isDeleted) throw createNotFoundError()
      applyCommentEdit(context, updateCommentBody, { commentId: comment.id, body })
    }
    applyCommentEdit(context, updateCommentDone, { commentId: comment.id, done })
    return publishComment(context, comment, body ? 'album:changed' : 'comment:done')
  })

  server.delete('/comments/:id', async request => {
    const comment = getMemberComment(context, getAccess(request))
    assertAuthor(comment, request.userId)
    applyCommentEdit(context, deleteComment, { commentId: comment.id })
    return publishComment(context, comment, 'album:changed')
  })
}
