// Builds the API's entities from the current state.
import { LIMIT_SECONDS_BY_PLAN } from '@takesheet/common/plans.js'
import { SECOND_MS } from '@takesheet/common/time.js'

import { findTake } from '#core/library/album-state.js'

import { findMember } from './membership.js'
import { listComments, listLiveRows } from './state.js'
import { getUsage, sumDurations } from './usage.js'

/** Returns null for a user without a name, and for a deleted account. */
export function getDisplayName ({ usersById }, userId) {
  return usersById[userId]?.displayName ?? null
}

export function buildProfile ({ usersById }, userId) {
  const { id, displayName, avatarUrl } = usersById[userId]
  return { id, displayName, avatarUrl }
}

export function buildOwnUser (context, userId) {
  const { plan, usedMs } = getUsage(context, userId)
  return {
    ...context.usersById[userId],
    plan,
    usedMs,
    usedSeconds: Math.round(usedMs / SECOND_MS),
    limitSeconds: LIMIT_SECONDS_BY_PLAN[plan]
  }
}

export function buildAlbum ({ albumsById }, { id, userId }) {
  const { members, tracksById, takesById, ...fields } = albumsById[id]
  return { ...fields, sortIndex: findMember(albumsById[id], userId).sortIndex }
}

export function buildAlbumCounts (context, album) {
  const takes = listLiveRows(context, album.takesById)
  const trackCount = listLiveRows(context, album.tracksById).length
  return { trackCount, takeCount: takes.length, durationMs: sumDurations(takes) }
}

export function buildTake (context, takeId) {
  const take = findTake(context.albumsById, takeId)
  const comments = listComments(context, takeId).filter(comment => !comment.isDeleted)
  return {
    ...take,
    uploaderName: getDisplayName(context, take.uploaderId),
    openCommentCount: comments.filter(comment => !comment.parentId && !comment.done).length,
    lastCommentAt: comments.at(-1)?.createdAt ?? null,
    lastCommentAuthorId: comments.at(-1)?.authorId ?? null
  }
}

export function buildComment (context, commentId) {
  const comment = context.commentsById[commentId]
  return { ...comment, authorName: getDisplayName(context, comment.authorId) }
}
