import { getAlbumAccess } from '../albums/access.js'
import { redactFormerAlbums } from '../members/redaction.js'
import { getTakeAccess } from '../takes/access.js'
import { getTrackAccess } from '../tracks/access.js'
import { listDeletedItems } from './deleted-items.js'
import { eraseOwnTake } from './erasure.js'
import { restoreAlbum, restoreTake, restoreTrack } from './restore.js'
import {
  deleteAlbumSchema, deleteTakeSchema, deleteTrackSchema, eraseTakeSchema, listDeletedItemsSchema,
  restoreAlbumSchema, restoreTakeSchema, restoreTrackSchema
} from './schemas.js'
import { deleteAlbum, deleteTake, deleteTrack } from './soft-delete.js'

export default async function registerDeletionRoutes (server) {
  const { context } = server

  server.get('/me/deleted', { schema: listDeletedItemsSchema }, async ({ userId }) => {
    const items = await listDeletedItems(context.database, userId)
    return { items: await redactFormerAlbums(context.database, userId, items) }
  })

  server.delete('/albums/:id', { schema: deleteAlbumSchema }, request => {
    return deleteAlbum(context, getAlbumAccess(request))
  })

  server.post('/albums/:id/restore', { schema: restoreAlbumSchema }, request => {
    return restoreAlbum(context, getAlbumAccess(request))
  })

  server.delete('/tracks/:id', { schema: deleteTrackSchema }, request => {
    return deleteTrack(context, getTrackAccess(request))
  })

  server.post('/tracks/:id/restore', { schema: restoreTrackSchema }, request => {
    return restoreTrack(context, getTrackAccess(request))
  })

  server.delete('/takes/:id', { schema: deleteTakeSchema }, request => {
    return deleteTake(context, getTakeAccess(request))
  })

  server.post('/takes/:id/restore', { schema: restoreTakeSchema }, request => {
    return restoreTake(context, getTakeAccess(request))
  })

  server.post('/takes/:id/erase', { schema: eraseTakeSchema }, request => {
    return eraseOwnTake(context, getTakeAccess(request))
  })
}
