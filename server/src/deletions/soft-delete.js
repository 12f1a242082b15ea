import { canDeleteAlbum } from '@takesheet/common/albums.js'
import { lockMemberAlbum } from '../albums/access.js'
import { ApiError } from '../http/api-error.js'
import { listMemberIds } from '../members/queries.js'
import { getCurrentRevisions, publishAlbumChange, publishUserChanges } from '../realtime/events.js'
import { lockMemberTake } from '../takes/access.js'
import { lockMemberTrack } from '../tracks/access.js'
import { clearMainTake, findTrack } from '../tracks/queries.js'
import { getDeletionId, listUsageByUploader, separateDeletion, assignDeletion } from './queries.js'

/** Soft-deletes a target whose album is locked, and returns the write response. */
export async function markDeleted (context, transaction, { userId, ...target }) {
  if (getDeletionId(target)) return { revisions: getCurrentRevisions(target.album) }

  const usages = await listUsageByUploader(transaction, target)
  await assignDeletion(transaction, target, userId)
  publishUserChanges(context, transaction, usages.map(usage => usage.uploaderId))
  return { revisions: await publishAlbumChange(context, transaction, target.album.id) }
}

export function deleteAlbum (context, { albumId, userId }) {
  return context.database.transaction(async transaction => {
    const album = await lockMemberAlbum(transaction, { albumId, userId, allowsDeleted: true })
    const memberIds = await listMemberIds(transaction, albumId)
    if (!canDeleteAlbum({ createdBy: album.createdBy, memberIds, userId })) {
      throw new ApiError('album_creator_only', `user ${userId} did not create album ${albumId}`)
    }
    return markDeleted(context, transaction, { userId, album })
  })
}

export function deleteTrack (context, { trackId, userId }) {
  return context.database.transaction(async transaction => {
    const target = await lockMemberTrack(transaction, { trackId, userId, allowsDeleted: true })
    return markDeleted(context, transaction, { userId, ...target })
  })
}

async function isDeletedWithTrack (database, { trackId, deletionId }) {
  return deletionId !== null && (await findTrack(database, trackId)).deletionId === deletionId
}

export function deleteTake (context, { takeId, userId }) {
  return context.database.transaction(async transaction => {
    const target = await lockMemberTake(transaction, {
      takeId, userId, allowsDeleted: true, allowsUploader: true
    })
    const { take } = target
    await clearMainTake(transaction, takeId)
    if (await isDeletedWithTrack(transaction, take)) {
      // Otherwise restoring the track would undo this request.
      await separateDeletion(transaction, take, userId)
    }
    return markDeleted(context, transaction, { userId, ...target })
  })
}
