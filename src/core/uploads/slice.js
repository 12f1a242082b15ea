import { createAction, createSelector, createSlice } from '@reduxjs/toolkit'

export const uploadsSlice = createSlice({
  name: 'uploads',
  // Only recordsById is stored, so each launch tries a refused upload again.
  initialState: { recordsById: {}, progressById: {}, failuresById: {} },
  reducers: {
    addUploadRecord (state, { payload: record }) {
      state.recordsById[record.id] = record
    },
    updateUploadRecord (state, { payload: { id, changes } }) {
      if (state.recordsById[id]) Object.assign(state.recordsById[id], changes)
    },
    removeUploadRecord (state, { payload: id }) {
      delete state.recordsById[id]
      delete state.failuresById[id]
    },
    /** `progress` is from 0 to 1, or undefined when the upload is not running. */
    setUploadProgress (state, { payload: { id, progress } }) {
      state.progressById[id] = progress
    },
    /** A refused upload is not tried again until `clearUploadFailure`. */
    setUploadFailure (state, { payload: { id, errorCode, isRefused } }) {
      state.failuresById[id] = { id, errorCode, isRefused, isPromptDismissed: false }
    },
    clearUploadFailure (state, { payload: id }) {
      delete state.failuresById[id]
    },
    setUploadPromptDismissed (state, { payload: { id, isPromptDismissed } }) {
      if (state.failuresById[id]) state.failuresById[id].isPromptDismissed = isPromptDismissed
    }
  },
  selectors: {
    selectUploadRecordsById: state => state.recordsById,
    selectUploadRecord: (state, id) => state.recordsById[id],
    selectUploadProgress: (state, id) => state.progressById[id],
    selectUploadFailuresById: state => state.failuresById,
    selectUploadFailure: (state, id) => state.failuresById[id],
    /** The first failure with `errorCode` that the user has not been asked about. */
    selectUploadPrompt: (state, errorCode) => Object.values(state.failuresById)
      .find(failure => failure.errorCode === errorCode && !failure.isPromptDismissed)
  }
})

/**
 * Payload: `{ id, albumId, trackId, name }`. Keeps a draft, or gives another destination to a take
 * whose upload failed with `not_found`.
 */
export const keepUpload = createAction('uploads/keepUpload')
/** Payload: a take id. Retries a refused upload or a failed conversion. */
export const retryUpload = createAction('uploads/retryUpload')

export const {
  addUploadRecord, clearUploadFailure, removeUploadRecord, setUploadFailure, setUploadProgress,
  setUploadPromptDismissed, updateUploadRecord
} = uploadsSlice.actions
export const {
  selectUploadFailure, selectUploadFailuresById, selectUploadProgress, selectUploadPrompt,
  selectUploadRecord, selectUploadRecordsById
} = uploadsSlice.selectors

function createRecordsSelector (isIncluded) {
  return createSelector(
    [selectUploadRecordsById],
    recordsById => Object.values(recordsById).filter(isIncluded)
  )
}

export const selectDraftRecords = createRecordsSelector(record => record.stage === 'draft')
export const selectDeletedRecords = createRecordsSelector(record => record.deletedAt)
/** Kept takes that are not `ready` yet. */
export const selectUnsentRecords = createRecordsSelector(
  record => ['kept', 'sent'].includes(record.stage) && !record.deletedAt
)

/** Kept takes whose source the server does not have in full. */
export const selectKeptRecords = createRecordsSelector(
  record => record.stage === 'kept' && !record.deletedAt
)
