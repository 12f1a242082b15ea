import { canDeleteAlbum } from '@takesheet/common/albums.js'
import { compareStrings } from '@takesheet/common/text.js'

import { updateTrack } from '#core/tracks/mutations.js'
import { ApiError } from '#server/http/api-error.js'
import { assertUploader } from '#server/takes/access.js'

import { buildAlbum, buildTake } from '../entities.js'
import { eraseTake } from '../erase-take.js'
import {
  getAccess, getMemberAlbum, getMemberTake, getMemberTrack, listMemberIds
} from '../membership.js'
import { canRestoreRow, deleteRow, isTake, listRowGroup, restoreRow } from '../soft-delete.js'
import { applyEdit } from '../state.js'
import { sumDurations } from '../usage.js'

function getDeletionAccess (request) {
  return getAccess(request, { allowsDeleted: true, allowsUploader: true })
}

/** An unfinished upload is left out, because the phone that holds its file lists it. */
function isListed (context, { row, parent }, userId) {
  const deletion = context.deletionsById.get(row.id)
  if (!deletion || row.status === 'uploading') return false
  const isDeletedWithParent = context.deletionsById.get(parent?.id) === deletion
  if (isDeletedWithParent && canRestoreRow(context, parent, userId)) return false
  return canRestoreRow(context, row, userId) || row.uploaderId === userId
}

function listDeletedItems (context, album, userId) {
  const { tracksById, takesById } = album
  const entries = [
    { type: 'album', row: album },
    ...Object.values(tracksById).map(row => ({ type: 'track', row, parent: album })),
    ...Object.values(takesById).map(row => ({ type: 'take', row, parent: tracksById[row.trackId] }))
  ]
  return entries.filter(entry => isListed(context, entry, userId)).map(({ type, row }) => {
    const takes = listRowGroup(context, row).filter(isTake)
    return {
      type,
      id: row.id,
      title: row.title ?? row.name,
      albumId: album.id,
      albumTitle: album.title,
      trackTitle: tracksById[row.trackId ?? row.id]?.title ?? null,
      sourceExtension: row.sourceExtension ?? null,
      takeCount: takes.length,
      durationMs: sumDurations(takes),
      deletedAt: context.deletionsById.get(row.id).deletedAt,
      canRestore: canRestoreRow(context, row, userId),
      canErase: row.uploaderId === userId
    }
  })
}

export default async function registerDeletionRoutes (server) {
  const { context } = server

  server.get('/me/deleted', async ({ userId }) => ({
    items: Object.values(context.albumsById)
      .flatMap(album => listDeletedItems(context, album, userId))
      .sort((first, second) => compareStrings(second.deletedAt, first.deletedAt))
  }))

  server.delete('/albums/:id', async request => {
    const { userId } = request
    const album = getMemberAlbum(context, getDeletionAccess(request))
    if (!canDeleteAlbum({ createdBy: album.createdBy, memberIds: listMemberIds(album), userId })) {
      throw new ApiError('album_creator_only', `user ${userId} did not create album ${album.id}`)
    }
    return { revisions: deleteRow(context, album, userId) }
  })

  server.post('/albums/:id/restore', async request => {
    const access = getDeletionAccess(request)
    const revisions = restoreRow(context, getMemberAlbum(context, access), request.userId)
    return { ...buildAlbum(context, access), revisions }
  })

  server.delete('/tracks/:id', async request => {
    const track = getMemberTrack(context, getDeletionAccess(request))
    return { revisions: deleteRow(context, track, request.userId) }
  })

  server.post('/tracks/:id/restore', async request => {
    const track = getMemberTrack(context, getDeletionAccess(request))
    return { ...track, revisions: restoreRow(context, track, request.userId) }
  })

  server.delete('/takes/:id', async request => {
    const take = getMemberTake(context, getDeletionAccess(request))
    const { albumId, trackId } = take
    if (context.albumsById[albumId].tracksById[trackId].mainTakeId === take.id) {
      applyEdit(context, updateTrack, { albumId, trackId, changes: { mainTakeId: null } })
    }
    return { revisions: deleteRow(context, take, request.userId) }
  })

  server.post('/takes/:id/restore', async request => {
    const take = getMemberTake(context, getDeletionAccess(request))
    return { ...buildTake(context, take.id), revisions: restoreRow(context, take, request.userId) }
  })

  server.post('/takes/:id/erase', async request => {
    const take = getMemberTake(context, getDeletionAccess(request))
    assertUploader(take, request.userId)
    return { revisions: eraseTake(context, take) }
  })
}
