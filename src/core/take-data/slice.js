import { createSlice, original } from '@reduxjs/toolkit'

import { reuseIfEqual } from '#core/utils/entities.js'

/** The peaks and beats that load when a take opens. Its comments load with them. */
export const takeDataSlice = createSlice({
  name: 'takeData',
  initialState: { openTakeId: null, detailsByTakeId: {}, loadErrorCode: null },
  reducers: {
    /** Keeps this take's peaks, beats and comments current. Null closes it. */
    setOpenTake (state, { payload: takeId }) {
      state.openTakeId = takeId
      state.loadErrorCode = null
    },
    receiveTakeDetails (state, { payload: { takeId, peaks, beats } }) {
      const stored = original(state).detailsByTakeId[takeId]
      state.detailsByTakeId[takeId] = reuseIfEqual(stored, {
        peaks: reuseIfEqual(stored?.peaks, peaks),
        beats: reuseIfEqual(stored?.beats, beats)
      })
    },
    setTakeLoadError (state, { payload: errorCode }) {
      state.loadErrorCode = errorCode
    }
  },
  selectors: {
    selectOpenTakeId: state => state.openTakeId,
    /** `{ peaks, beats }`, or undefined until the take's data has loaded. */
    selectTakeDetails: (state, takeId) => state.detailsByTakeId[takeId],
    selectTakeLoadErrorCode: state => state.loadErrorCode
  }
})

export const { receiveTakeDetails, setOpenTake, setTakeLoadError } = takeDataSlice.actions
export const {
  selectOpenTakeId, selectTakeDetails, selectTakeLoadErrorCode
} = takeDataSlice.selectors
