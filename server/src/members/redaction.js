import { listMemberAlbumIds } from './queries.js'

const REDACTED_FIELDS = {
  albumTitle: null,
  trackTitle: null,
  openCommentCount: 0,
  lastCommentAt: null,
  lastCommentAuthorId: null
}

/**
 * A former member keeps access to their own takes, and to nothing else in the album. Returns
 * `rows`, each of which has an `albumId`, with REDACTED_FIELDS where `userId` is not a member.
 */
export async function redactFormerAlbums (database, userId, rows) {
  const albumIds = new Set(await listMemberAlbumIds(database, userId))
  return rows.map(row => albumIds.has(row.albumId) ? row : { ...row, ...REDACTED_FIELDS })
}
