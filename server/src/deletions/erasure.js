// Permanent removal of rows together with their files.
import { lockAlbums } from '../albums/queries.js'
import { deleteMembership, listMemberIds } from '../members/queries.js'
import { publishAlbumChange, publishAlbumChanges, publishUserChanges } from '../realtime/events.js'
import { enqueueFileRemoval, getAacFile, getImageFile, getSourceFile } from '../storage/files.js'
import { assertUploader, authorizeTake, lockTake } from '../takes/access.js'
import { lockOwnUser } from '../users/service.js'
import {
  deleteAlbumRows, deleteDeletionRows, deleteTakeRows, hasTakes, insertErasedTake, isErasedTake,
  listAlbumIdsWithUser
} from './queries.js'
import { markDeleted } from './soft-delete.js'

async function eraseTakes (context, transaction, filter) {
  const takes = await deleteTakeRows(transaction, filter)
  const files = takes.flatMap(take => [getSourceFile(take), getAacFile(take)])
  await enqueueFileRemoval(context, transaction, files)
}

async function eraseImage (context, transaction, key) {
  if (key) await enqueueFileRemoval(context, transaction, [getImageFile(key)])
}

async function eraseAlbum (context, transaction, album) {
  await eraseTakes(context, transaction, { albumId: album.id })
  await eraseImage(context, transaction, album.coverKey)
  await deleteAlbumRows(transaction, album.id)
}

export function eraseOwnTake (context, access) {
  return context.database.transaction(async transaction => {
    const take = await lockTake(transaction, access.takeId)
    if (!take && await isErasedTake(transaction, access)) return { revisions: {} }
    await authorizeTake(transaction, take, { ...access, allowsDeleted: true, allowsUploader: true })
    assertUploader(take, access.userId)

    await eraseTakes(context, transaction, { id: take.id })
    await insertErasedTake(transaction, take)
    publishUserChanges(context, transaction, [access.userId])
    const options = { isActivity: false }
    return { revisions: await publishAlbumChange(context, transaction, take.albumId, options) }
  })
}

/** Erases whatever still carries an expired deletion. No member sees those rows any more. */
export function eraseDeletion (context, deletion) {
  return context.database.transaction(async transaction => {
    const [album] = await lockAlbums(transaction, [deletion.albumId])
    if (album?.deletionId === deletion.id) return eraseAlbum(context, transaction, album)

    await eraseTakes(context, transaction, { deletionId: deletion.id })
    await deleteDeletionRows(transaction, deletion.id)
  })
}

/**
 * Erases the user's takes and avatar, and ends their memberships. An album that is left without
 * members is erased too, unless it holds former members' takes: those keep their 30 days in
 * "Recently deleted". The caller then deletes the user's row.
 */
export async function eraseUserLibrary (context, transaction, userId) {
  const user = await lockOwnUser(transaction, userId)
  const albumIds = await listAlbumIdsWithUser(transaction, userId)
  const albums = await lockAlbums(transaction, albumIds)
  await eraseTakes(context, transaction, { uploaderId: userId })
  await eraseImage(context, transaction, user.avatarKey)

  for (const album of albums) {
    await deleteMembership(transaction, { albumId: album.id, userId })
    if ((await listMemberIds(transaction, album.id)).length > 0) continue
    if (await hasTakes(transaction, album.id)) {
      await markDeleted(context, transaction, { userId, album })
    } else {
      await eraseAlbum(context, transaction, album)
    }
  }
  await publishAlbumChanges(context, transaction, albumIds, { isActivity: false })
}
