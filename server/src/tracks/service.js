import { mergeOrder } from '@takesheet/common/albums.js'
import { MAX_TRACKS_PER_ALBUM } from '@takesheet/common/limits.js'
import { lockMemberAlbum } from '../albums/access.js'
import { assertWithinLimit, createIdConflictError, createNotFoundError } from '../http/api-error.js'
import { getCurrentRevisions, publishAlbumChange } from '../realtime/events.js'
import { findTake } from '../takes/queries.js'
import { lockMemberTrack } from './access.js'
import {
  countTracks, findTrack, insertTrack, listTracks, updateTrack, updateTrackOrder
} from './queries.js'

/** Call it after adding a track; the error rolls the addition back. */
export async function assertTrackCount (transaction, albumId) {
  const trackCount = await countTracks(transaction, albumId)
  assertWithinLimit('too_many_tracks', trackCount, MAX_TRACKS_PER_ALBUM)
}

export function createTrack (context, { userId, id, albumId, title }) {
  return context.database.transaction(async transaction => {
    const album = await lockMemberAlbum(transaction, { albumId, userId, allowsDeleted: true })
    const existingTrack = await findTrack(transaction, id)
    if (existingTrack?.createdBy === userId && existingTrack.albumId === albumId) {
      return { ...existingTrack, revisions: getCurrentRevisions(album) }
    }
    if (album.deletionId) throw createNotFoundError()

    const track = await insertTrack(transaction, { id, albumId, title, createdBy: userId })
    if (!track) throw createIdConflictError(id)
    await assertTrackCount(transaction, albumId)
    return { ...track, revisions: await publishAlbumChange(context, transaction, albumId) }
  })
}

export function editTrack (context, access, changes) {
  return context.database.transaction(async transaction => {
    const { album } = await lockMemberTrack(transaction, access)
    if (changes.mainTakeId) {
      const take = await findTake(transaction, changes.mainTakeId)
      if (take?.trackId !== access.trackId || take.deletionId) throw createNotFoundError()
    }
    const track = await updateTrack(transaction, access.trackId, changes)
    return { ...track, revisions: await publishAlbumChange(context, transaction, album.id) }
  })
}

export function reorderTracks (context, access, trackIds) {
  return context.database.transaction(async transaction => {
    const album = await lockMemberAlbum(transaction, access)
    const currentIds = await listTracks(transaction, album.id).pluck('id')
    await updateTrackOrder(transaction, mergeOrder(currentIds, trackIds))
    return { revisions: await publishAlbumChange(context, transaction, album.id) }
  })
}
