import { readImage, sendImage } from '../storage/images.js'
import { getAlbumAccess, getMemberAlbum } from './access.js'
import {
  createAlbumSchema, deleteCoverSchema, getCoverSchema, getSnapshotSchema, listAlbumsSchema,
  renameAlbumSchema, reorderAlbumsSchema, setCoverSchema
} from './schemas.js'
import {
  createAlbum, getLibrary, getSnapshot, renameAlbum, reorderAlbums, setCover
} from './service.js'

const COVER_SIDE_PX = 1024

export default async function registerAlbumRoutes (server) {
  const { context } = server

  server.get('/albums', { schema: listAlbumsSchema }, ({ userId }) => getLibrary(context, userId))

  server.post('/albums', { schema: createAlbumSchema }, ({ userId, body }) => {
    return createAlbum(context, { ...body, userId })
  })

  server.put('/me/album-order', { schema: reorderAlbumsSchema }, ({ userId, body }) => {
    return reorderAlbums(context, { ...body, userId })
  })

  server.get('/albums/:id', { schema: getSnapshotSchema }, request => {
    return getSnapshot(context, getAlbumAccess(request))
  })

  server.patch('/albums/:id', { schema: renameAlbumSchema }, request => {
    return renameAlbum(context, getAlbumAccess(request), request.body.title)
  })

  server.put('/albums/:id/cover', { schema: setCoverSchema }, async request => {
    const access = getAlbumAccess(request)
    await getMemberAlbum(context.database, access)
    return setCover(context, access, await readImage(request, COVER_SIDE_PX))
  })

  server.delete('/albums/:id/cover', { schema: deleteCoverSchema }, request => {
    return setCover(context, getAlbumAccess(request), null)
  })

  server.get('/albums/:id/cover', { schema: getCoverSchema }, async (request, reply) => {
    const album = await getMemberAlbum(context.database, getAlbumAccess(request))
    return sendImage(reply, album.coverKey)
  })
}
