import { MAX_COMMENTS_PER_TAKE, MAX_TAKE_DURATION_MS } from '@takesheet/common/limits.js'
import { clampCommentTime } from '@takesheet/common/takes.js'
import {
  ApiError, assertWithinLimit, createIdConflictError, createNotFoundError
} from '../http/api-error.js'
import { enqueueCommentNotification } from '../notifications/service.js'
import { getCurrentRevisions, publishAlbumChange } from '../realtime/events.js'
import { getMemberTake, lockMemberTake } from '../takes/access.js'
import {
  countComments, findComment, insertComment, listComments, updateComment
} from './queries.js'

function assertAuthor (comment, userId) {
  if (comment.authorId !== userId) {
    throw new ApiError('author_only', `user ${userId} is not the author of comment ${comment.id}`)
  }
}

/** Locks the comment's album and returns `{ comment, album }`, or throws 404. */
async function lockMemberComment (transaction, { commentId, userId }) {
  const takeId = (await findComment(transaction, commentId))?.takeId
  if (!takeId) throw createNotFoundError()
  const { album } = await lockMemberTake(transaction, { takeId, userId })
  return { comment: await findComment(transaction, commentId), album }
}

/** Publishes the stored comment with `event`, and returns the write response. */
async function publishComment (context, transaction, { commentId, albumId, event }) {
  const comment = await findComment(transaction, commentId)
  const payload = event === 'album:changed' ? { takeId: comment.takeId } : { comment }
  const revisions = await publishAlbumChange(context, transaction, albumId, { event, payload })
  return { ...comment, revisions }
}

/** Returns `{ parentId, atMs }`. A reply takes both from the first comment of its thread. */
async function resolvePosition (transaction, take, { parentId, atMs }) {
  if (!parentId) {
    return { parentId: null, atMs: clampCommentTime(atMs, take.durationMs || MAX_TAKE_DURATION_MS) }
  }
  const parent = await findComment(transaction, parentId)
  if (parent?.takeId !== take.id) throw createNotFoundError()
  return { parentId: parent.parentId ?? parent.id, atMs: parent.atMs }
}

export function createComment (context, { userId, id, takeId, body, ...position }) {
  return context.database.transaction(async transaction => {
    const access = { takeId, userId, allowsDeleted: true }
    const { take, album } = await lockMemberTake(transaction, access)
    const existingComment = await findComment(transaction, id)
    if (existingComment?.authorId === userId && existingComment.takeId === takeId) {
      return { ...existingComment, revisions: getCurrentRevisions(album) }
    }
    if (take.deletionId) throw createNotFoundError()

    const { parentId, atMs } = await resolvePosition(transaction, take, position)
    const fields = { id, takeId, authorId: userId, parentId, atMs, body }
    if (!await insertComment(transaction, fields)) throw createIdConflictError(id)
    const commentCount = await countComments(transaction, takeId)
    assertWithinLimit('too_many_comments', commentCount, MAX_COMMENTS_PER_TAKE)

    await enqueueCommentNotification(context, transaction, fields)
    return publishComment(context, transaction, {
      commentId: id, albumId: album.id, event: 'comment:new'
    })
  })
}

export async function getComments ({ database }, access) {
  const { take } = await getMemberTake(database, access)
  return { comments: await listComments(database, take.id) }
}

export function editComment (context, access, { body, done }) {
  return context.database.transaction(async transaction => {
    const { comment, album } = await lockMemberComment(transaction, access)
    const changes = { done: done ?? comment.done }
    if (body) {
      assertAuthor(comment, access.userId)
      if (comment.isDeleted) throw createNotFoundError()
      if (body !== comment.body) Object.assign(changes, { body, editedAt: transaction.fn.now() })
    }
    await updateComment(transaction, comment.id, changes)
    return publishComment(context, transaction, {
      commentId: comment.id, albumId: album.id, event: body ? 'album:changed' : 'comment:done'
    })
  })
}

/** The row stays without its text, as the parent of its replies. */
export function deleteComment (context, access) {
  return context.database.transaction(async transaction => {
    const { comment, album } = await lockMemberComment(transaction, access)
    assertAuthor(comment, access.userId)
    await updateComment(transaction, comment.id, { isDeleted: true, body: '' })
    return publishComment(context, transaction, {
      commentId: comment.id, albumId: album.id, event: 'album:changed'
    })
  })
}
