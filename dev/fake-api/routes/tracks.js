import { findTrack } from '#core/library/album-state.js'
import { createTrack, reorderTracks, updateTrack } from '#core/tracks/mutations.js'
import { createIdConflictError, createNotFoundError } from '#server/http/api-error.js'

import { getRevisions, publishAlbumChange } from '../events.js'
import { getAccess, getMemberAlbum, getMemberTake, getMemberTrack } from '../membership.js'
import { applyEdit } from '../state.js'

function publishTrack (context, trackId) {
  const track = findTrack(context.albumsById, trackId)
  return { ...track, revisions: publishAlbumChange(context, track.albumId) }
}

export default async function registerTrackRoutes (server) {
  const { context } = server

  server.post('/tracks', async ({ userId, body: { id, albumId, title } }) => {
    const existingTrack = findTrack(context.albumsById, id)
    getMemberAlbum(context, { id: albumId, userId, allowsDeleted: Boolean(existingTrack) })
    if (existingTrack) {
      if (existingTrack.albumId !== albumId) throw createIdConflictError(id)
      return { ...existingTrack, revisions: getRevisions(context, albumId) }
    }
    applyEdit(context, createTrack, { albumId, trackId: id, title })
    return publishTrack(context, id)
  })

  server.patch('/tracks/:id', async request => {
    const { userId, body: changes } = request
    const { id: trackId, albumId } = getMemberTrack(context, getAccess(request))
    if (changes.mainTakeId) {
      const take = getMemberTake(context, { id: changes.mainTakeId, userId })
      if (take.trackId !== trackId) throw createNotFoundError()
    }
    applyEdit(context, updateTrack, { albumId, trackId, changes })
    return publishTrack(context, trackId)
  })

  server.put('/albums/:id/track-order', async request => {
    const { id: albumId } = getMemberAlbum(context, getAccess(request))
    applyEdit(context, reorderTracks, { albumId, trackIds: request.body.trackIds })
    return { revisions: publishAlbumChange(context, albumId) }
  })
}
