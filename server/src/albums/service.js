import { mergeOrder } from '@takesheet/common/albums.js'
import { createIdConflictError } from '../http/api-error.js'
import { addMember } from '../members/add-member.js'
import { listMembers } from '../members/queries.js'
import { getCurrentRevisions, publishAlbumChange, publishUserChanges } from '../realtime/events.js'
import { buildImageUrl, replaceImage } from '../storage/images.js'
import { listSnapshotTakes } from '../takes/queries.js'
import { listTracks } from '../tracks/queries.js'
import { buildAvatarUrl, lockOwnUser } from '../users/service.js'
import { getMemberAlbum, lockMemberAlbum } from './access.js'
import {
  findAlbum, insertAlbum, listAlbumIds, listAlbums, updateAlbum, updateAlbumOrder
} from './queries.js'

function addCoverUrl (album) {
  return { ...album, coverUrl: buildImageUrl(`/albums/${album.id}/cover`, album.coverKey) }
}

export async function getAlbumResponse (database, { albumId, userId }) {
  const album = await getMemberAlbum(database, { albumId, userId, allowsDeleted: true })
  return { ...addCoverUrl(album), revisions: getCurrentRevisions(album) }
}

export async function getLibrary ({ database }, userId) {
  return { albums: (await listAlbums(database, userId)).map(addCoverUrl) }
}

export function getSnapshot ({ database }, access) {
  return database.transaction(async transaction => {
    const album = await getMemberAlbum(transaction, access)
    const members = await listMembers(transaction, album.id)
    return {
      album: addCoverUrl(album),
      members: members.map(member => ({ ...member, avatarUrl: buildAvatarUrl(member) })),
      tracks: await listTracks(transaction, album.id),
      takes: await listSnapshotTakes(transaction, access)
    }
  }, { isolationLevel: 'repeatable read', readOnly: true })
}

export function createAlbum (context, { userId, id, title }) {
  const access = { albumId: id, userId }
  return context.database.transaction(async transaction => {
    await lockOwnUser(transaction, userId)
    if (await insertAlbum(transaction, { id, title, createdBy: userId })) {
      await addMember(transaction, access)
      await publishAlbumChange(context, transaction, id)
    } else if ((await findAlbum(transaction, id))?.createdBy !== userId) {
      throw createIdConflictError(id)
    }
    return getAlbumResponse(transaction, access)
  })
}

export function renameAlbum (context, access, title) {
  return context.database.transaction(async transaction => {
    const album = await lockMemberAlbum(transaction, access)
    await updateAlbum(transaction, album.id, { title })
    await publishAlbumChange(context, transaction, album.id)
    return getAlbumResponse(transaction, access)
  })
}

/** `jpegBytes` null removes the cover. */
export function setCover (context, access, jpegBytes) {
  return context.database.transaction(async transaction => {
    const { id, coverKey: previousKey } = await lockMemberAlbum(transaction, access)
    const coverKey = await replaceImage(context, transaction, { previousKey, jpegBytes })
    await updateAlbum(transaction, id, { coverKey })
    await publishAlbumChange(context, transaction, id)
    return getAlbumResponse(transaction, access)
  })
}

export function reorderAlbums (context, { userId, albumIds }) {
  return context.database.transaction(async transaction => {
    await lockOwnUser(transaction, userId)
    const currentIds = await listAlbumIds(transaction, userId)
    await updateAlbumOrder(transaction, { userId, albumIds: mergeOrder(currentIds, albumIds) })
    publishUserChanges(context, transaction, [userId])
    return {}
  })
}
