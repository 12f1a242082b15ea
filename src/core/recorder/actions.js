import { createAction } from '@reduxjs/toolkit'

/**
 * Payload: `{ albumId?, trackId?, shouldStart? }`. Opens the Recorder with that suggested
 * destination. Unless `shouldStart` is set, it first offers any draft that awaits keep or discard.
 */
export const openRecorder = createAction('recorder/openRecorder')
/** The Recorder's page has become the top page. */
export const focusRecorder = createAction('recorder/focusRecorder')
export const startRecording = createAction('recorder/startRecording')

/** Payload: `{ albumId, trackId, name, shouldRecordAnother? }`. It follows `keepUpload`. */
export const finishReview = createAction('recorder/finishReview')
export const discardDraft = createAction('recorder/discardDraft')
/** Payload: the record id. */
export const undoDiscard = createAction('recorder/undoDiscard')
