import { createAction, createSelector, createSlice } from '@reduxjs/toolkit'

import { selectDraftRecords } from '#core/uploads/index.js'

export const importsSlice = createSlice({
  name: 'imports',
  initialState: { runningBatchCount: 0, isStaging: false, stagedFileCount: 0, rejectedFiles: [] },
  reducers: {
    startImportBatch (state) {
      state.runningBatchCount++
    },
    finishImportBatch (state) {
      state.runningBatchCount--
    },
    setStaging (state, { payload: isStaging }) {
      state.isStaging = isStaging
    },
    setStagedFileCount (state, { payload: fileCount }) {
      state.stagedFileCount = fileCount
    },
    /** `reason` is `unsupported`, `video`, `tooLarge` or `unreadable`. */
    rejectImportFile (state, { payload: { fileName, reason } }) {
      state.rejectedFiles.push({ fileName, reason })
    },
    clearRejectedFiles (state) {
      state.rejectedFiles = []
    }
  },
  selectors: {
    /** True while files are being picked, copied or checked. */
    selectIsPreparingImport: state => state.runningBatchCount > 0,
    /** True also while shared files are copied, which does not hide the import sheets. */
    selectIsCopyingFiles: state => state.isStaging || state.runningBatchCount > 0,
    /** The number of shared files that wait for sign-in. */
    selectStagedFileCount: state => state.stagedFileCount,
    selectRejectedFiles: state => state.rejectedFiles
  }
})

/** Payload: `{ albumId?, trackId? }`, the destination to suggest. */
export const pickImportFiles = createAction('imports/pickImportFiles')
/** Payload: `{ albumId, trackId, name }`. `name` applies only to a single file. */
export const keepImports = createAction('imports/keepImports')
/** Deletes the app's copies of the files that await a destination. */
export const discardImports = createAction('imports/discardImports')

export const {
  clearRejectedFiles, finishImportBatch, rejectImportFile, setStaging, setStagedFileCount,
  startImportBatch
} = importsSlice.actions
export const {
  selectIsCopyingFiles, selectIsPreparingImport, selectRejectedFiles, selectStagedFileCount
} = importsSlice.selectors

export const selectImportDrafts = createSelector(
  [selectDraftRecords],
  records => records.filter(record => record.sourceType === 'import')
)
