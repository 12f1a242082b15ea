import { createAction } from '@reduxjs/toolkit'

/** Payload: a track id. */
export const deleteTrackWithUndo = createAction('tracks/deleteTrackWithUndo')
