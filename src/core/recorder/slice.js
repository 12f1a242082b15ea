import { createAction, createSlice } from '@reduxjs/toolkit'

export const recorderSlice = createSlice({ name: 'recorder', initialState: {}, reducers: {} })

/** Payload: `{ albumId?, trackId?, shouldStart? }`. */
export const openRecorder = createAction('recorder/openRecorder')

/** True from the start of a recording until it is kept or discarded. */
export function selectIsRecorderBusy (state) {
  return Boolean(state.recorder.recordId)
}
