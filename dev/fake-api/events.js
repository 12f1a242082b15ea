// Each socket is in two rooms, named by its user's id and its session's id.
import { buildTake } from './entities.js'
import { listMemberIds } from './membership.js'
import { changeAlbum, getTimestamp } from './state.js'

export function getRevisions ({ albumsById }, albumId) {
  return { [albumId]: albumsById[albumId].revision }
}

/**
 * Increments the album's revision, and emits `event` to its members and to `formerMemberIds`.
 * `updatedAt` moves unless `isActivity` is false. Returns `{ [albumId]: revision }`.
 */
export function publishAlbumChange (context, albumId, options = {}) {
  const { event = 'album:changed', payload, formerMemberIds = [], isActivity = true } = options
  const album = context.albumsById[albumId]
  const revision = album.revision + 1
  const updatedAt = isActivity ? getTimestamp() : album.updatedAt
  changeAlbum(context, albumId, { revision, updatedAt })
  for (const userId of [...listMemberIds(album), ...formerMemberIds]) {
    context.io.to(userId).emit(event, { albumId, revision, ...payload })
  }
  return { [albumId]: revision }
}

export function publishUserChanges ({ io }, userIds) {
  for (const userId of new Set(userIds)) io.to(userId).emit('user:changed', {})
}

/** Publishes a new take or a new status, which also changes usage. Returns the write response. */
export function publishTake (context, takeId, event = 'take:status') {
  const take = buildTake(context, takeId)
  const revisions = publishAlbumChange(context, take.albumId, { event, payload: { take } })
  publishUserChanges(context, [take.uploaderId])
  return { ...take, revisions }
}
