import { createAction } from '@reduxjs/toolkit'

/** Payload: `{ albumId, title }`. The album goes first in the manual order. */
export const addAlbum = createAction('albums/addAlbum')
/** Payload: an album id. */
export const pickCover = createAction('albums/pickCover')
/** Payload: an album id. */
export const deleteAlbumWithUndo = createAction('albums/deleteAlbumWithUndo')
/** Dispatched once the share sheet of `shareAlbum` has closed. */
export const finishAlbumShare = createAction('albums/finishAlbumShare')

// These are operations, which need a connection.

/** Payload: an album id. Creates an invite link and opens the share sheet. */
export const shareAlbum = createAction('albums/shareAlbum')
/** Payload: an album id. */
export const revokeInvites = createAction('albums/revokeInvites')
/** Payload: `{ albumId, userId }`. With the user's own id, leaves the album. */
export const removeMember = createAction('albums/removeMember')
