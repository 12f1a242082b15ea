import { UNSYNCED_REVISION } from '#core/library/album-state.js'
import { defineMutation } from '#core/queue/define-mutation.js'

/** Payload: `{ albumId, title, creator, sortIndex }`. Views dispatch `addAlbum`. */
export const createAlbum = defineMutation({
  type: 'createAlbum',
  createsDestination: true,
  buildRequest: ({ albumId, title }) => ({
    method: 'POST', path: '/albums', body: { id: albumId, title }
  }),
  buildAlbum: ({ albumId, title, creator, sortIndex, createdAt }) => ({
    id: albumId,
    title,
    coverUrl: null,
    createdBy: creator.id,
    createdAt,
    updatedAt: createdAt,
    revision: UNSYNCED_REVISION,
    sortIndex,
    members: [creator],
    tracksById: {},
    takesById: {}
  })
})

/** Payload: `{ albumId, title }`. */
export const renameAlbum = defineMutation({
  type: 'renameAlbum',
  buildRequest: ({ albumId, title }) => ({
    method: 'PATCH', path: `/albums/${albumId}`, body: { title }
  }),
  applyMutation: (album, { title }) => ({ ...album, title })
})

/** Payload: `{ albumId, imagePath }`. Views dispatch `pickCover`. */
export const setCover = defineMutation({
  type: 'setCover',
  buildRequest: ({ albumId, imagePath }) => ({
    method: 'PUT', path: `/albums/${albumId}/cover`, bodyFilePath: imagePath
  }),
  applyMutation: (album, { imagePath }) => ({ ...album, coverUrl: imagePath })
})

/** Payload: `{ albumId }`. */
export const removeCover = defineMutation({
  type: 'removeCover',
  buildRequest: ({ albumId }) => ({ method: 'DELETE', path: `/albums/${albumId}/cover` }),
  applyMutation: album => ({ ...album, coverUrl: null })
})

/** Payload: `{ albumIds }`, all of the user's albums in their new order. */
export const reorderAlbums = defineMutation({
  type: 'reorderAlbums',
  getAlbumIds: ({ albumIds }) => albumIds,
  buildRequest: ({ albumIds }) => ({ method: 'PUT', path: '/me/album-order', body: { albumIds } }),
  applyMutation (album, { albumIds }) {
    const sortIndex = albumIds.indexOf(album.id)
    return sortIndex === album.sortIndex ? album : { ...album, sortIndex }
  }
})

/** Payload: `{ albumId, title }`. Views dispatch `deleteAlbumWithUndo`. */
export const deleteAlbum = defineMutation({
  type: 'deleteAlbum',
  ignoresNotFound: true,
  buildRequest: ({ albumId }) => ({ method: 'DELETE', path: `/albums/${albumId}` }),
  applyMutation: () => undefined
})

/** Payload: `{ albumId, title, album? }`. With `album`, it shows before the server confirms. */
export const restoreAlbum = defineMutation({
  type: 'restoreAlbum',
  createsDestination: true,
  buildRequest: ({ albumId }) => ({ method: 'POST', path: `/albums/${albumId}/restore`, body: {} }),
  buildAlbum: ({ album }) => album && { ...album, revision: UNSYNCED_REVISION }
})
