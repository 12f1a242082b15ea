// The membership check. An album's row lock serializes every write to its members, tracks, takes
// and comments, so what a transaction reads after `lockMemberAlbum` stays true until it commits.
import { createNotFoundError } from '../http/api-error.js'
import { findMemberAlbum, lockAlbums } from './queries.js'

/** Returns the album. Throws 404 for a non-member, and for a deleted album unless allowed. */
export async function getMemberAlbum (database, { albumId, userId, allowsDeleted = false }) {
  const album = await findMemberAlbum(database, { albumId, userId })
  if (!album || (album.deletionId && !allowsDeleted)) throw createNotFoundError()
  return album
}

export async function lockMemberAlbum (transaction, access) {
  // Two statements, so that the check sees a removal that committed while this one waited.
  await lockAlbums(transaction, [access.albumId])
  return getMemberAlbum(transaction, access)
}

/** Returns the `{ albumId, userId }` of a request to `/albums/:id`. */
export function getAlbumAccess (request) {
  return { albumId: request.params.id, userId: request.userId }
}
