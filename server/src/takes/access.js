import { getMemberAlbum } from '../albums/access.js'
import { findAlbum, lockAlbums } from '../albums/queries.js'
import { ApiError, createNotFoundError } from '../http/api-error.js'
import { findTake, lockTakeRow } from './queries.js'

/**
 * Returns `{ take, album }` for a member of the take's album, and otherwise throws 404.
 * `allowsDeleted` admits a deleted take, and `allowsUploader` an uploader who is not a member.
 */
export async function authorizeTake (database, take, { userId, allowsDeleted, allowsUploader }) {
  if (!take || (take.deletionId && !allowsDeleted)) throw createNotFoundError()
  const album = allowsUploader && take.uploaderId === userId
    ? await findAlbum(database, take.albumId)
    : await getMemberAlbum(database, { albumId: take.albumId, userId, allowsDeleted })
  return { take, album }
}

/** Locks the take's album and `otherAlbumIds`, then the take. Returns the take or undefined. */
export async function lockTake (transaction, takeId, otherAlbumIds = []) {
  const albumId = (await findTake(transaction, takeId))?.albumId
  if (!albumId) return undefined
  await transaction.raw('savepoint before_take_lock')
  await lockAlbums(transaction, [albumId, ...otherAlbumIds])
  const take = await lockTakeRow(transaction, takeId).where({ albumId })
  if (take) return take

  // The take left the album during the wait. Releasing the locks first keeps their order.
  await transaction.raw('rollback to savepoint before_take_lock')
  return lockTake(transaction, takeId, otherAlbumIds)
}

export async function getMemberTake (database, access) {
  return authorizeTake(database, await findTake(database, access.takeId), access)
}

export async function lockMemberTake (transaction, access) {
  return authorizeTake(transaction, await lockTake(transaction, access.takeId), access)
}

export function assertTakeReady ({ status }) {
  if (status !== 'ready') throw new ApiError('take_not_ready', `take status is ${status}`)
}

export function assertUploader (take, userId) {
  if (take.uploaderId !== userId) {
    throw new ApiError('uploader_only', `user ${userId} is not the uploader of take ${take.id}`)
  }
}

/** Returns the `{ takeId, userId }` of a request to `/takes/:id`. */
export function getTakeAccess (request) {
  return { takeId: request.params.id, userId: request.userId }
}
