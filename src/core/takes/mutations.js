import { changeTake, removeTake } from '#core/library/album-state.js'
import { defineMutation } from '#core/queue/define-mutation.js'
import { addEntity } from '#core/utils/entities.js'

/**
 * Payload: `{ albumId, takeId, changes }`, with any of `name`, `colour`, `beatOffsetFix` and
 * `beatRateMultiplier`.
 */
export const updateTake = defineMutation({
  type: 'updateTake',
  buildRequest: ({ takeId, changes }) => ({
    method: 'PATCH', path: `/takes/${takeId}`, body: changes
  }),
  applyMutation: (album, { takeId, changes }) => changeTake(album, takeId, changes)
})

/** Payload: `{ albumId, trackId, takeId, take }`; `take` as it was. Views use `moveTakeToTrack`. */
export const moveTake = defineMutation({
  type: 'moveTake',
  relocatesTake: true,
  getAlbumIds: ({ albumId, take }) => [...new Set([take.albumId, albumId])],
  buildRequest: ({ takeId, trackId }) => ({
    method: 'POST', path: `/takes/${takeId}/move`, body: { trackId }
  }),
  applyMutation (album, { albumId, trackId, takeId, take }) {
    if (album.takesById[takeId]?.trackId === trackId) return album
    const albumWithoutTake = removeTake(album, takeId)
    if (album.id !== albumId) return albumWithoutTake
    const movedTake = { ...take, ...album.takesById[takeId], id: takeId, albumId, trackId }
    return { ...albumWithoutTake, takesById: addEntity(albumWithoutTake.takesById, movedTake) }
  }
})

/** Payload: `{ albumId, takeId }`. Views dispatch `retryUpload`. */
export const retryTake = defineMutation({
  type: 'retryTake',
  buildRequest: ({ takeId }) => ({ method: 'POST', path: `/takes/${takeId}/retry`, body: {} }),
  applyMutation (album, { takeId }) {
    if (album.takesById[takeId]?.status !== 'failed') return album
    return changeTake(album, takeId, { status: 'processing', failureCode: null })
  }
})

/** Payload: `{ albumId, takeId, seenCommentAt }`, where the last is the take's `lastCommentAt`. */
export const markTakeOpened = defineMutation({
  type: 'markTakeOpened',
  isSilent: true,
  buildRequest: ({ takeId, seenCommentAt }) => ({
    method: 'PUT', path: `/takes/${takeId}/opened`, body: { seenCommentAt }
  }),
  applyMutation: (album, { takeId, seenCommentAt }) =>
    changeTake(album, takeId, { isOpened: true, seenCommentAt })
})

/** Payload: `{ albumId, takeId, title }`. Views dispatch `deleteTakeWithUndo`. */
export const deleteTake = defineMutation({
  type: 'deleteTake',
  relocatesTake: true,
  ignoresNotFound: true,
  buildRequest: ({ takeId }) => ({ method: 'DELETE', path: `/takes/${takeId}` }),
  applyMutation: (album, { takeId }) => removeTake(album, takeId)
})

/** Payload: `{ albumId, takeId, title, take? }`. Views dispatch `restoreDeletedTake`. */
export const restoreTake = defineMutation({
  type: 'restoreTake',
  relocatesTake: true,
  createsDestination: true,
  ignoresNotFound: true,
  buildRequest: ({ takeId }) => ({ method: 'POST', path: `/takes/${takeId}/restore`, body: {} }),
  applyMutation: (album, { take }) =>
    take ? { ...album, takesById: addEntity(album.takesById, take) } : album
})

/** Payload: `{ takeId, title }`. Views dispatch `eraseDeletedTake`. */
export const eraseTake = defineMutation({
  type: 'eraseTake',
  relocatesTake: true,
  ignoresNotFound: true,
  buildRequest: ({ takeId }) => ({ method: 'POST', path: `/takes/${takeId}/erase`, body: {} })
})
