import { getAlbumAccess } from '../albums/access.js'
import { getTrackAccess } from './access.js'
import { createTrackSchema, editTrackSchema, reorderTracksSchema } from './schemas.js'
import { createTrack, editTrack, reorderTracks } from './service.js'

export default async function registerTrackRoutes (server) {
  const { context } = server

  server.post('/tracks', { schema: createTrackSchema }, ({ userId, body }) => {
    return createTrack(context, { ...body, userId })
  })

  server.patch('/tracks/:id', { schema: editTrackSchema }, request => {
    return editTrack(context, getTrackAccess(request), request.body)
  })

  server.put('/albums/:id/track-order', { schema: reorderTracksSchema }, request => {
    return reorderTracks(context, getAlbumAccess(request), request.body.trackIds)
  })
}
