import { hasQuotaFor } from '@takesheet/common/plans.js'
import { lockMemberAlbum } from '../albums/access.js'
import { findAlbum } from '../albums/queries.js'
import { getAlbumResponse } from '../albums/service.js'
import { createNotFoundError } from '../http/api-error.js'
import { assertAlbumCapacity } from '../members/add-member.js'
import { redactFormerAlbums } from '../members/redaction.js'
import { getUsage } from '../quota/queries.js'
import { createQuotaError } from '../quota/service.js'
import { getCurrentRevisions, publishAlbumChange, publishUserChanges } from '../realtime/events.js'
import { lockMemberTake } from '../takes/access.js'
import { findTake } from '../takes/queries.js'
import { assertTakeCount, getTakeResponse } from '../takes/service.js'
import { lockMemberTrack } from '../tracks/access.js'
import { findTrack } from '../tracks/queries.js'
import { assertTrackCount } from '../tracks/service.js'
import { lockUsers } from '../users/queries.js'
import { clearDeletion, findDeletion, getDeletionId, listUsageByUploader } from './queries.js'

async function isDeletedBy (database, deletionId, userId) {
  return (await findDeletion(database, deletionId)).deletedBy === userId
}

/** The user is a member of the target's album, or the uploader of its take. */
async function canRestoreTarget (database, target, userId) {
  const { album, take } = target
  // Restoring anything brings its album back, which is for whoever deleted the album to decide.
  if (album.deletionId && !await isDeletedBy(database, album.deletionId, userId)) return false

  return take?.uploaderId === userId || isDeletedBy(database, getDeletionId(target), userId)
}

/** Users are locked before albums, so this precedes the target's own lock. */
async function lockUploaders (transaction, target) {
  const usages = await listUsageByUploader(transaction, target)
  await lockUsers(transaction, usages.map(usage => usage.uploaderId))
}

async function assertUploaderQuotas (transaction, usages, userId) {
  for (const { uploaderId, durationMs } of usages) {
    // Normally held already; the target can have changed between `lockUploaders` and its lock.
    await lockUsers(transaction, [uploaderId])
    if (hasQuotaFor(await getUsage(transaction, uploaderId), durationMs)) continue
    // The figures are the caller's own, because another member's usage is private.
    const message = `uploader ${uploaderId} has no quota for durationMs ${durationMs}`
    throw createQuotaError(await getUsage(transaction, userId), message, { uploaderId })
  }
}

/** Restores a target whose album is locked, and returns the revisions. */
async function restoreTarget (context, transaction, target, userId) {
  const { album } = target
  if (!getDeletionId(target)) return getCurrentRevisions(album)
  if (!await canRestoreTarget(transaction, target, userId)) throw createNotFoundError()

  const usages = await listUsageByUploader(transaction, target)
  await assertUploaderQuotas(transaction, usages, userId)
  if (album.deletionId) await assertAlbumCapacity(transaction, userId)
  await clearDeletion(transaction, target)
  await assertTrackCount(transaction, album.id)
  if (target.take) await assertTakeCount(transaction, target.take.trackId)

  publishUserChanges(context, transaction, usages.map(usage => usage.uploaderId))
  return publishAlbumChange(context, transaction, album.id)
}

export function restoreAlbum (context, access) {
  return context.database.transaction(async transaction => {
    const unlockedAlbum = await findAlbum(transaction, access.albumId)
    if (unlockedAlbum) await lockUploaders(transaction, { album: unlockedAlbum })
    const album = await lockMemberAlbum(transaction, { ...access, allowsDeleted: true })
    await restoreTarget(context, transaction, { album }, access.userId)
    return getAlbumResponse(transaction, access)
  })
}

export function restoreTrack (context, { trackId, userId }) {
  return context.database.transaction(async transaction => {
    const unlockedTrack = await findTrack(transaction, trackId)
    if (unlockedTrack) await lockUploaders(transaction, { track: unlockedTrack })
    const target = await lockMemberTrack(transaction, { trackId, userId, allowsDeleted: true })
    const revisions = await restoreTarget(context, transaction, target, userId)
    return { ...target.track, revisions }
  })
}

export function restoreTake (context, { takeId, userId }) {
  return context.database.transaction(async transaction => {
    const unlockedTake = await findTake(transaction, takeId)
    if (unlockedTake) await lockUploaders(transaction, { take: unlockedTake })
    const target = await lockMemberTake(transaction, {
      takeId, userId, allowsDeleted: true, allowsUploader: true
    })
    const revisions = await restoreTarget(context, transaction, target, userId)
    const response = await getTakeResponse(transaction, takeId, revisions)
    const [redactedResponse] = await redactFormerAlbums(transaction, userId, [response])
    return redactedResponse
  })
}
