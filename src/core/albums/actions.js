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
/** Payload: `{ albumId, userId }`. Also revokes the album's links. */
export const removeMember = createAction('albums/removeMember')
/** Payload: an album id. Returns to the library. */
export const leaveAlbum = createAction('albums/leaveAlbum')
/** Payload: `{ albumId, reason }`. */
export const reportAlbum = createAction('albums/reportAlbum')
