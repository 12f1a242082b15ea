// Each payload has `albumId`, `takeId`, `commentId` and the take's resulting `openCommentCount`.
// The comment sagas fill those in; views dispatch the actions of slice.js.
import { changeTake } from '#core/library/album-state.js'
import { defineMutation } from '#core/queue/define-mutation.js'
import { addEntity, updateEntity } from '#core/utils/entities.js'

function applyOpenCommentCount (album, { takeId, openCommentCount }) {
  return changeTake(album, takeId, { openCommentCount })
}

export const createComment = defineMutation({
  type: 'createComment',
  buildRequest: ({ commentId, takeId, parentId, atMs, body }) => ({
    method: 'POST', path: '/comments', body: { id: commentId, takeId, parentId, atMs, body }
  }),
  applyMutation: applyOpenCommentCount,
  applyToComments: (commentsById, payload) => addEntity(commentsById, {
    id: payload.commentId,
    takeId: payload.takeId,
    authorId: payload.authorId,
    authorName: payload.authorName,
    parentId: payload.parentId ?? null,
    atMs: payload.atMs,
    body: payload.body,
    done: false,
    isDeleted: false,
    createdAt: payload.createdAt,
    editedAt: null
  })
})

export const updateCommentBody = defineMutation({
  type: 'updateCommentBody',
  buildRequest: ({ commentId, body }) => ({
    method: 'PATCH', path: `/comments/${commentId}`, body: { body }
  }),
  applyToComments: (commentsById, { commentId, body, createdAt }) =>
    updateEntity(commentsById, commentId, { body, editedAt: createdAt })
})

export const updateCommentDone = defineMutation({
  type: 'updateCommentDone',
  buildRequest: ({ commentId, done }) => ({
    method: 'PATCH', path: `/comments/${commentId}`, body: { done }
  }),
  applyMutation: applyOpenCommentCount,
  applyToComments: (commentsById, { commentId, done }) =>
    updateEntity(commentsById, commentId, { done })
})

export const deleteComment = defineMutation({
  type: 'deleteComment',
  buildRequest: ({ commentId }) => ({ method: 'DELETE', path: `/comments/${commentId}` }),
  applyMutation: applyOpenCommentCount,
  applyToComments: (commentsById, { commentId }) =>
    updateEntity(commentsById, commentId, { isDeleted: true, body: '' })
})
