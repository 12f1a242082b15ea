import { createAction, createSlice } from '@reduxjs/toolkit'
import { sumNumbers } from '@takesheet/common/numbers.js'

/** The takes whose AAC copy is on this device, and those that wait for it. */
export const downloadsSlice = createSlice({
  name: 'downloads',
  initialState: { cachedByteCounts: {}, requestReasons: {} },
  reducers: {
    setCachedByteCounts (state, { payload: byteCountsByTakeId }) {
      state.cachedByteCounts = byteCountsByTakeId
    },
    /** `reason` is `playback`, `upload` or `album`. */
    requestDownloads (state, { payload: { takeIds, reason } }) {
      for (const takeId of takeIds) {
        if (state.cachedByteCounts[takeId] || state.requestReasons[takeId] === 'album') continue
        state.requestReasons[takeId] = reason
      }
    },
    cancelDownloads (state, { payload: takeIds }) {
      for (const takeId of takeIds) delete state.requestReasons[takeId]
    },
    finishDownload (state, { payload: { takeId, byteCount } }) {
      state.cachedByteCounts[takeId] = byteCount
      delete state.requestReasons[takeId]
    }
  },
  selectors: {
    selectCachedByteCounts: state => state.cachedByteCounts,
    selectTotalCachedByteCount: state => sumNumbers(Object.values(state.cachedByteCounts)),
    selectIsTakeCached: (state, takeId) => takeId in state.cachedByteCounts,
    selectDownloadReasons: state => state.requestReasons
  }
})

/** Payload: an album id. */
export const downloadAlbum = createAction('downloads/downloadAlbum')
/** An operation that removes every cached AAC copy. Unsent takes are stored elsewhere. */
export const clearDownloads = createAction('downloads/clearDownloads')

export const {
  cancelDownloads, finishDownload, requestDownloads, setCachedByteCounts
} = downloadsSlice.actions
export const {
  selectTotalCachedByteCount, selectCachedByteCounts, selectDownloadReasons, selectIsTakeCached
} = downloadsSlice.selectors
