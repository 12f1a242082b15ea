import { createAction } from '@reduxjs/toolkit'

/** Payload: `{ takeId, trackId }`. The track can be in another album. */
export const moveTakeToTrack = createAction('takes/moveTakeToTrack')
/** Payload: `{ takeId, trackId }`, where `trackId` is the id for the new track. */
export const splitTake = createAction('takes/splitTake')

// These three also serve a take that is not in the library: an unsent one whose track is gone, or
// the user's own take in an album that they have left.

/** Payload: `{ albumId, takeId, title }`. */
export const deleteTakeWithUndo = createAction('takes/deleteTakeWithUndo')
/** Payload: `{ albumId, takeId, title }`. */
export const restoreDeletedTake = createAction('takes/restoreDeletedTake')
/** Payload: `{ takeId, title }`. */
export const eraseDeletedTake = createAction('takes/eraseDeletedTake')

/** An operation. Payload: `{ take, format }`, where `format` is `aac` or `original`. */
export const exportTake = createAction('takes/exportTake')
