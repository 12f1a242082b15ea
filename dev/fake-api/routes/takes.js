import { moveTake, updateTake } from '#core/takes/mutations.js'
import { assertUploader } from '#server/takes/access.js'

import { CANNED_ANALYSIS } from '../canned-take/analysis.js'
import { buildTake } from '../entities.js'
import { publishAlbumChange } from '../events.js'
import { getAccess, getMemberTake, getMemberTrack } from '../membership.js'
import { applyEdit, listOwnTakes } from '../state.js'

function buildOwnTake (context, { id, albumId, trackId }) {
  const { title: albumTitle, tracksById } = context.albumsById[albumId]
  return { ...buildTake(context, id), albumTitle, trackTitle: tracksById[trackId].title }
}

export default async function registerTakeRoutes (server) {
  const { context } = server

  server.get('/takes/:id', async request => {
    const { id, status } = getMemberTake(context, getAccess(request))
    const { peaks, beats } = status === 'ready' ? CANNED_ANALYSIS : { peaks: null, beats: null }
    return { ...buildTake(context, id), peaks, beats }
  })

  server.patch('/takes/:id', async request => {
    const { id: takeId, albumId } = getMemberTake(context, getAccess(request))
    applyEdit(context, updateTake, { albumId, takeId, changes: request.body })
    return { ...buildTake(context, takeId), revisions: publishAlbumChange(context, albumId) }
  })

  server.post('/takes/:id/move', async request => {
    const { userId, body: { trackId } } = request
    const take = getMemberTake(context, getAccess(request))
    const { albumId } = getMemberTrack(context, { id: trackId, userId })
    const changesAlbum = albumId !== take.albumId
    if (changesAlbum) assertUploader(take, userId)

    applyEdit(context, moveTake, { albumId, trackId, takeId: take.id, take })
    const revisions = {
      ...changesAlbum && publishAlbumChange(context, take.albumId),
      ...publishAlbumChange(context, albumId)
    }
    return { ...buildTake(context, take.id), revisions }
  })

  server.get('/me/takes', async ({ userId }) => ({
    takes: listOwnTakes(context, userId)
      .filter(take => !context.deletionsById.has(take.id))
      .sort((first, second) => second.durationMs - first.durationMs)
      .map(take => buildOwnTake(context, take))
  }))
}
