import { LIMIT_SECONDS_BY_PLAN } from '@takesheet/common/plans.js'
import { SECOND_MS } from '@takesheet/common/time.js'
import { deleteListeningEntries } from '../activity/queries.js'
import { listAlbumIds, lockAlbums } from '../albums/queries.js'
import { createUnauthorizedError } from '../auth/authentication.js'
import { getUsage } from '../quota/queries.js'
import { publishAlbumChanges, publishUserChanges } from '../realtime/events.js'
import { buildImageUrl, replaceImage } from '../storage/images.js'
import { findUser, lockUsers, updateUser } from './queries.js'

export function buildAvatarUrl ({ id, avatarKey }) {
  return buildImageUrl(`/users/${id}/avatar`, avatarKey)
}

/** Returns the user as `GET /me` does. */
export async function getOwnUser (database, userId) {
  const user = await findUser(database, userId)
  if (!user) throw createUnauthorizedError()
  const { plan, usedMs } = await getUsage(database, userId)
  return {
    ...user,
    avatarUrl: buildAvatarUrl(user),
    plan,
    usedMs,
    usedSeconds: Math.round(usedMs / SECOND_MS),
    limitSeconds: LIMIT_SECONDS_BY_PLAN[plan]
  }
}

/** Locks and returns the signed-in user, whose account a concurrent request may have deleted. */
export async function lockOwnUser (transaction, userId) {
  const [user] = await lockUsers(transaction, [userId])
  if (!user) throw createUnauthorizedError()
  return user
}

/** Album snapshots hold their members' names and avatars. */
async function publishProfileChange (context, transaction, userId) {
  const albumIds = await listAlbumIds(transaction, userId)
  await lockAlbums(transaction, albumIds)
  await publishAlbumChanges(context, transaction, albumIds, { isActivity: false })
}

export function editUser (context, { userId, changes }) {
  return context.database.transaction(async transaction => {
    await updateUser(transaction, userId, changes)
    if (changes.displayName) await publishProfileChange(context, transaction, userId)
    if (changes.sharesListening === false) await deleteListeningEntries(transaction, { userId })
    publishUserChanges(context, transaction, [userId])
    return getOwnUser(transaction, userId)
  })
}

/** `jpegBytes` null removes the avatar. */
export function setAvatar (context, { userId, jpegBytes }) {
  return context.database.transaction(async transaction => {
    const { avatarKey: previousKey } = await lockOwnUser(transaction, userId)
    const avatarKey = await replaceImage(context, transaction, { previousKey, jpegBytes })
    await updateUser(transaction, userId, { avatarKey })
    await publishProfileChange(context, transaction, userId)
    publishUserChanges(context, transaction, [userId])
    return getOwnUser(transaction, userId)
  })
}
