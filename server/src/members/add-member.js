import { MAX_ALBUMS_PER_USER, MAX_MEMBERS_PER_ALBUM } from '@takesheet/common/limits.js'
import { listAlbumIds } from '../albums/queries.js'
import { assertWithinLimit } from '../http/api-error.js'
import { insertMembership, listMemberIds } from './queries.js'

export async function assertAlbumCapacity (database, userId) {
  const albumIds = await listAlbumIds(database, userId)
  assertWithinLimit('too_many_albums', albumIds.length + 1, MAX_ALBUMS_PER_USER)
}

/**
 * Adds a user who is not a member, within the album and member limits.
 * The caller locks the user and the album, and publishes the change.
 */
export async function addMember (transaction, { albumId, userId }) {
  const memberIds = await listMemberIds(transaction, albumId)
  assertWithinLimit('too_many_members', memberIds.length + 1, MAX_MEMBERS_PER_ALBUM)
  await assertAlbumCapacity(transaction, userId)
  await insertMembership(transaction, { albumId, userId })
}
