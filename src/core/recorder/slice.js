import { createSlice, isAnyOf } from '@reduxjs/toolkit'

import { setAppActive } from '#core/device/index.js'
import { setPreferences } from '#core/preferences/index.js'

const CAPTURE_PHASES = ['starting', 'countIn', 'recording']

const readyState = {
  // 'ready', one of CAPTURE_PHASES, or 'review', which is keep or discard.
  phase: 'ready',
  // The upload record that is being recorded or reviewed.
  recordId: null,
  // A key of the `recorder.notices` texts.
  notice: null,
  // Set once the capture must end: 'requested', or the notice that explains it.
  stopReason: null,
  // The metronome's beat clock, with the epoch time `timestampMs` at which it was read.
  beatClock: null
}

const openingState = { isMicrophoneDenied: false, isClickAloud: false, isPreviewPaused: false }

function isCapturing (state) {
  return CAPTURE_PHASES.includes(state.phase)
}

export const recorderSlice = createSlice({
  name: 'recorder',
  initialState: {
    ...readyState,
    ...openingState,
    isOpen: false,
    destination: {},
    hasHeadphones: false,
    postponedIds: [],
    // Drafts whose Undo is on offer.
    discardedIds: []
  },
  reducers: {
    showRecorder (state) {
      Object.assign(state, openingState, { isOpen: true })
    },
    /** Stops a running recording. The phase stays, so the page does not change as it slides out. */
    closeRecorder (state) {
      Object.assign(state, { isOpen: false, postponedIds: [] })
      if (isCapturing(state)) state.stopReason ??= 'requested'
    },
    setRecorderDestination (state, { payload: { albumId = null, trackId = null } }) {
      state.destination = { albumId, trackId }
    },
    enterReadyPhase (state, { payload: notice = null }) {
      Object.assign(state, readyState, { notice })
    },
    enterStartingPhase (state) {
      Object.assign(state, readyState, { phase: 'starting' })
    },
    /** Payload: `{ phase, recordId }`, where `phase` is 'countIn' or 'recording'. */
    enterCapturePhase (state, { payload }) {
      if (!state.stopReason) Object.assign(state, payload)
    },
    enterReviewPhase (state, { payload: { recordId, notice = null } }) {
      Object.assign(state, readyState, { phase: 'review', recordId, notice })
    },
    stopRecording (state, { payload: stopReason = 'requested' }) {
      if (isCapturing(state)) state.stopReason ??= stopReason
    },
    /** Leaves the reviewed draft until the Recorder next opens. */
    postponeDraft (state) {
      state.postponedIds.push(state.recordId)
      Object.assign(state, readyState)
    },
    setDraftDiscarded (state, { payload: { id, isDiscarded } }) {
      state.discardedIds = state.discardedIds.filter(discardedId => discardedId !== id)
      if (isDiscarded) state.discardedIds.push(id)
    },
    setBeatClock (state, { payload: beatClock }) {
      state.beatClock = beatClock
    },
    setMicrophoneDenied (state, { payload: isMicrophoneDenied }) {
      state.isMicrophoneDenied = isMicrophoneDenied
    },
    setHeadphonesConnected (state, { payload: hasHeadphones }) {
      state.hasHeadphones = hasHeadphones
      // Otherwise, disconnecting them would play the click into the microphone.
      if (hasHeadphones) state.isClickAloud = false
    },
    setClickAloud (state, { payload: isClickAloud }) {
      Object.assign(state, { isClickAloud, isPreviewPaused: false })
    },
    setPreviewPaused (state, { payload: isPreviewPaused }) {
      state.isPreviewPaused = isPreviewPaused
    }
  },
  extraReducers: builder => builder
    .addMatcher(isAnyOf(setAppActive, setPreferences), state => {
      state.isPreviewPaused = false
    }),
  selectors: {
    selectIsRecorderOpen: state => state.isOpen,
    /** True from the start of a recording until it is kept or discarded, or the Recorder closes. */
    selectIsRecorderBusy: state => state.isOpen && state.phase !== 'ready',
    selectIsCapturing: isCapturing,
    selectRecorderPhase: state => state.phase,
    selectRecorderRecordId: state => state.recordId,
    selectRecorderNotice: state => state.notice,
    selectSuggestedDestination: state => state.destination,
    selectStopReason: state => state.stopReason,
    selectBeatClock: state => state.beatClock,
    selectIsMicrophoneDenied: state => state.isMicrophoneDenied,
    selectHasHeadphones: state => state.hasHeadphones,
    selectIsClickAloud: state => state.isClickAloud,
    selectIsPreviewPaused: state => state.isPreviewPaused,
    selectIsDraftSkipped: (state, id) =>
      state.postponedIds.includes(id) || state.discardedIds.includes(id)
  }
})

export const {
  closeRecorder, enterCapturePhase, enterReadyPhase, enterReviewPhase, enterStartingPhase,
  postponeDraft, setBeatClock, setClickAloud, setDraftDiscarded, setHeadphonesConnected,
  setMicrophoneDenied, setPreviewPaused, setRecorderDestination, showRecorder, stopRecording
} = recorderSlice.actions
export const {
  selectBeatClock, selectHasHeadphones, selectIsCapturing, selectIsClickAloud,
  selectIsDraftSkipped, selectIsMicrophoneDenied, selectIsPreviewPaused, selectIsRecorderBusy,
  selectIsRecorderOpen, selectRecorderNotice, selectRecorderPhase, selectRecorderRecordId,
  selectStopReason, selectSuggestedDestination
} = recorderSlice.selectors
