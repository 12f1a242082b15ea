import { createSlice } from '@reduxjs/toolkit'

import { getPlayheadPosition } from './playhead.js'

const initialState = {
  takeId: null,
  // The upload record that the Recorder listens back to. It is loaded in place of the take.
  draftId: null,
  positionBeforeDraftMs: 0,
  isAlbumPlayback: false,
  isPlaying: false,
  isStalled: false,
  isScrubbing: false,
  // 'stream' or 'buffer'.
  engine: 'stream',
  anchor: { positionMs: 0, timestampMs: null },
  // Increments whenever the engine must move to the anchor.
  seekCount: 0,
  // The stream player's measurement of what it has loaded, or 0.
  loadedDurationMs: 0,
  loopsByTakeId: {},
  // The current take plays without its loop, which would keep an album from advancing.
  isLoopBypassed: false,
  isClickOn: false,
  beatErrorCode: null,
  canPlayAiff: true
}

function getLoop (state) {
  if (state.isLoopBypassed) return null
  return state.loopsByTakeId[state.takeId] ?? null
}

/** Returns 'off', 'region' or 'full'. */
function getLoopMode (state) {
  const loop = getLoop(state)
  if (!loop) return 'off'
  return loop.isFull ? 'full' : 'region'
}

function getAudibleLoop (state) {
  return state.engine === 'buffer' ? getLoop(state) : null
}

function isRunning (state) {
  return state.isPlaying && !state.isScrubbing
}

/** Stops the position where it is at `nowMs`, until the engine reports that it plays. */
function pauseAnchor (state, nowMs) {
  const positionMs = getPlayheadPosition({ ...state.anchor, loop: getAudibleLoop(state) }, nowMs)
  state.anchor = { positionMs, timestampMs: null }
}

function resumeAnchor (state, nowMs) {
  if (isRunning(state) && !state.isStalled) state.anchor.timestampMs = nowMs
}

function requestSeek (state, positionMs) {
  state.anchor = { positionMs, timestampMs: null }
  state.seekCount++
}

function resetSource (state, positionMs) {
  state.isStalled = false
  state.isScrubbing = false
  requestSeek(state, positionMs)
}

/** Returns a case reducer that calls `reduceState(state, payload, nowMs)`. */
function createTimedReducer (reduceState) {
  return {
    prepare: payload => ({ payload, meta: { nowMs: Date.now() } }),
    reducer: (state, { payload, meta }) => reduceState(state, payload, meta.nowMs)
  }
}

/** What should be heard. The engine sagas follow this state, and report back into it. */
export const playerSlice = createSlice({
  name: 'player',
  initialState,
  reducers: {
    setCurrentTake (state, { payload }) {
      const { takeId, positionMs = 0, isPlaying, isAlbumPlayback, isLoopBypassed = false } = payload
      if (takeId !== state.takeId) state.loadedDurationMs = 0
      Object.assign(state, { takeId, isPlaying, isAlbumPlayback, isLoopBypassed })
      state.beatErrorCode = null
      resetSource(state, positionMs)
    },
    /** Payload: the id of an upload record, which loads paused. */
    openDraft: createTimedReducer((state, draftId, nowMs) => {
      if (draftId === state.draftId) return
      pauseAnchor(state, nowMs)
      if (!state.draftId) state.positionBeforeDraftMs = state.anchor.positionMs
      Object.assign(state, { draftId, isPlaying: false, loadedDurationMs: 0 })
      resetSource(state, 0)
    }),
    closeDraft (state) {
      if (!state.draftId) return
      Object.assign(state, { draftId: null, isPlaying: false, loadedDurationMs: 0 })
      resetSource(state, state.positionBeforeDraftMs)
    },
    /** Views dispatch `resumePlayback`, which checks that the take can be played. */
    startPlayback (state) {
      state.isPlaying = true
    },
    pausePlayback: createTimedReducer((state, payload, nowMs) => {
      if (!state.isPlaying) return
      pauseAnchor(state, nowMs)
      state.isPlaying = false
    }),
    /** Payload: a position in ms. One outside the loop plays from the loop's start. */
    seekTo (state, { payload: positionMs }) {
      requestSeek(state, positionMs)
    },
    /** Like `seekTo`, but clears a loop that excludes the position. */
    seekToComment (state, { payload: positionMs }) {
      const loop = getLoop(state)
      const isExcluded = loop && (positionMs < loop.startMs || positionMs > loop.endMs)
      if (isExcluded) state.loopsByTakeId[state.takeId] = null
      requestSeek(state, positionMs)
    },
    startScrub: createTimedReducer((state, payload, nowMs) => {
      pauseAnchor(state, nowMs)
      state.isScrubbing = true
    }),
    finishScrub (state, { payload: positionMs }) {
      state.isScrubbing = false
      requestSeek(state, positionMs)
    },
    /** Payload: `{ startMs, endMs, isFull? }` for the current take, or null. */
    setLoop: createTimedReducer((state, loop, nowMs) => {
      const wasAdvancing = state.anchor.timestampMs !== null
      pauseAnchor(state, nowMs)
      state.loopsByTakeId[state.takeId] = loop
      state.isLoopBypassed = false
      if (wasAdvancing) resumeAnchor(state, nowMs)
    }),
    setStoredLoops (state, { payload: loopsByTakeId }) {
      state.loopsByTakeId = loopsByTakeId
    },
    toggleClick (state) {
      state.isClickOn = !state.isClickOn
      state.beatErrorCode = null
    },
    /** Null retries the detection. */
    setBeatError (state, { payload: errorCode }) {
      state.beatErrorCode = errorCode
    },
    setEngine: createTimedReducer((state, engine, nowMs) => {
      if (engine === state.engine) return
      pauseAnchor(state, nowMs)
      Object.assign(state, { engine, isStalled: false })
      state.seekCount++
    }),
    reportStall: createTimedReducer((state, isStalled, nowMs) => {
      pauseAnchor(state, nowMs)
      state.isStalled = isStalled
      resumeAnchor(state, nowMs)
    }),
    reportPosition: createTimedReducer((state, positionMs, nowMs) => {
      state.anchor = { positionMs, timestampMs: null }
      resumeAnchor(state, nowMs)
    }),
    reportDuration (state, { payload: durationMs }) {
      state.loadedDurationMs = durationMs
    },
    setAiffSupport (state, { payload: canPlayAiff }) {
      state.canPlayAiff = canPlayAiff
    }
  },
  selectors: {
    selectCurrentTakeId: state => state.takeId,
    selectDraftId: state => state.draftId,
    selectIsAlbumPlayback: state => state.isAlbumPlayback,
    selectIsPlaying: state => state.isPlaying,
    /** True while an engine should be sounding. */
    selectIsEngineRunning: isRunning,
    /** True while the engine waits for data. */
    selectIsStalled: state => state.isStalled,
    /** True while sound is expected and not heard yet, for whatever reason. */
    selectIsBuffering: state => isRunning(state) && state.anchor.timestampMs === null,
    selectIsScrubbing: state => state.isScrubbing,
    selectEngine: state => state.engine,
    selectAnchor: state => state.anchor,
    selectSeekCount: state => state.seekCount,
    selectLoadedDurationMs: state => state.loadedDurationMs,
    selectLoopsByTakeId: state => state.loopsByTakeId,
    selectLoop: getLoop,
    selectLoopMode: getLoopMode,
    selectAudibleLoop: getAudibleLoop,
    selectIsClickOn: state => state.isClickOn,
    selectBeatErrorCode: state => state.beatErrorCode,
    selectCanPlayAiff: state => state.canPlayAiff
  }
})

export const {
  closeDraft, finishScrub, openDraft, pausePlayback, reportDuration, reportPosition, reportStall,
  seekTo, seekToComment, setAiffSupport, setBeatError, setCurrentTake, setEngine, setLoop,
  setStoredLoops, startPlayback, startScrub, toggleClick
} = playerSlice.actions
export const {
  selectAnchor, selectAudibleLoop, selectBeatErrorCode, selectCanPlayAiff, selectCurrentTakeId,
  selectDraftId, selectEngine, selectIsAlbumPlayback, selectIsBuffering, selectIsClickOn,
  selectIsEngineRunning, selectIsPlaying, selectIsScrubbing, selectIsStalled,
  selectLoadedDurationMs, selectLoop, selectLoopMode, selectLoopsByTakeId, selectSeekCount
} = playerSlice.selectors
