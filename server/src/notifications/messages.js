// A job names an event, `{ commentId }` or `{ takeIds }`. Its text is read when it is sent, so
// nothing that was deleted in the meantime is announced.
import { buildAppLink } from '@takesheet/common/links.js'
import { buildExcerpt } from '@takesheet/common/text.js'
import { formatDuration } from '@takesheet/common/time.js'
import { findCommentDetails, listTakeDetails } from './queries.js'

// Keeps a message within the 4,096-byte payload of APNs and FCM, at any bytes per character.
const MAX_EXCERPT_LENGTH = 200

function buildTitle ({ trackTitle, albumTitle }) {
  return `${trackTitle} · ${albumTitle}`
}

function getAuthorName (t, { authorName }) {
  return authorName ?? t('common.someone')
}

function renderCommentMessage (t, comment) {
  return {
    title: buildTitle(comment),
    body: t(comment.parentId ? 'notifications.reply' : 'notifications.comment', {
      name: getAuthorName(t, comment),
      time: formatDuration(comment.atMs),
      text: buildExcerpt(comment.body, MAX_EXCERPT_LENGTH)
    }),
    url: buildAppLink('takes', comment.takeId, { atMs: comment.atMs }),
    channel: 'comments',
    collapseId: comment.id
  }
}

function renderTakeMessage (t, takes) {
  const [take] = takes
  const name = getAuthorName(t, take)
  const grouping = { channel: 'takes', collapseId: take.id }
  if (takes.length === 1) {
    const body = t('notifications.take', { name, takeName: take.name })
    return { title: buildTitle(take), body, url: buildAppLink('takes', take.id), ...grouping }
  }
  const body = t('notifications.takeBatch', { name, count: takes.length })
  return { title: take.albumTitle, body, url: buildAppLink('albums', take.albumId), ...grouping }
}

async function findCommentNotification (database, commentId) {
  const comment = await findCommentDetails(database, commentId)
  if (!comment) return null
  const { albumId, authorId } = comment
  return {
    audience: { albumId, authorId, preferenceName: 'notifiesOnComment' },
    renderMessage: t => renderCommentMessage(t, comment)
  }
}

async function findTakeNotification (database, takeIds) {
  const takes = await listTakeDetails(database, takeIds)
  if (takes.length === 0) return null
  const [{ albumId, authorId }] = takes
  return {
    audience: { albumId, authorId, preferenceName: 'notifiesOnTake' },
    renderMessage: t => renderTakeMessage(t, takes.filter(take => take.albumId === albumId))
  }
}

/** Returns `{ audience, renderMessage(t) }`, or null when the event's subject is deleted. */
export function findNotification (database, { commentId, takeIds }) {
  if (commentId) return findCommentNotification(database, commentId)
  return findTakeNotification(database, takeIds)
}
