import { INVITE_LIFETIME_MS } from '@takesheet/common/limits.js'
import { addAlbumCounts } from '../albums/queries.js'
import { buildTimeFromNow } from '../database/database.js'

export async function insertInvite (database, fields) {
  const expiresAt = buildTimeFromNow(database, INVITE_LIFETIME_MS)
  const [invite] = await database('invites').insert({ ...fields, expiresAt }, '*')
  return invite
}

/** Returns an invite to a live album, with that album's title, cover key and counts. */
export function findInvite (database, token) {
  return database('invites')
    .join('albums', 'albums.id', 'invites.albumId')
    .join('users', 'users.id', 'invites.createdBy')
    .where({ token, 'albums.deletionId': null })
    .modify(addAlbumCounts)
    .select('invites.*', 'albums.title', 'albums.coverKey', 'users.displayName as inviterName')
    .first(database.raw('invites.expires_at <= now() as is_expired'))
}

export function deleteInvites (database, albumId) {
  return database('invites').where({ albumId }).delete()
}
