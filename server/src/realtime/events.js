// Every change inside an album goes through this module, in the transaction that makes it.
import { incrementRevisions } from '../albums/queries.js'
import { runAfterCommit } from '../database/database.js'

/**
 * Increments the albums' revisions, and after the commit emits `event` with
 * `{ albumId, revision, ...payload }` to their members and to `formerMemberIds`. `updatedAt`
 * moves unless `isActivity` is false. Returns `{ [albumId]: revision }`.
 */
export async function publishAlbumChanges ({ realtime }, transaction, albumIds, options = {}) {
  const { event = 'album:changed', payload, formerMemberIds = [], isActivity = true } = options
  const albums = await incrementRevisions(transaction, albumIds, { isActivity })
  runAfterCommit(transaction, () => {
    for (const { id, revision, memberIds } of albums) {
      const userIds = [...memberIds, ...formerMemberIds]
      realtime.emitToUsers(userIds, event, { albumId: id, revision, ...payload })
    }
  })
  return Object.fromEntries(albums.map(album => [album.id, album.revision]))
}

export function publishAlbumChange (context, transaction, albumId, options) {
  return publishAlbumChanges(context, transaction, [albumId], options)
}

/** The `revisions` of a repeated write, which changes nothing. */
export function getCurrentRevisions (album) {
  return { [album.id]: album.revision }
}

/** After the commit, tells the users' devices that their profile, plan or usage changed. */
export function publishUserChanges ({ realtime }, transaction, userIds) {
  runAfterCommit(transaction, () => realtime.emitToUsers(userIds, 'user:changed', {}))
}
