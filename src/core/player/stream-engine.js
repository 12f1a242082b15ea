// Makes the `streamPlayer` service follow the player's state.
import { all, call, put, race, select } from 'redux-saga/effects'

import { selectUploadRecord, updateUploadRecord } from '#core/uploads/index.js'
import {
  getService, waitForState, watchEvents, watchLatestState
} from '#core/utils/saga-effects.js'

import { finishTake, resumePlayback } from './actions.js'
import {
  activateAudioSession, correctDrift, getPositionMs, reportPlaybackFailure, selectEngineCommand
} from './engine-sagas.js'
import { selectCurrentBlocker, selectCurrentTake, selectTakeMetadata } from './selectors.js'
import {
  pausePlayback, reportDuration, reportStall, selectDraftId, selectEngine, selectSeekCount
} from './slice.js'
import { isSourceStale, resolveSource } from './stream-source.js'

const DRAFT_METADATA = { title: '', albumTitle: '', coverUri: null }
/** A second failure within this distance of the first is not retried. */
const MIN_RECOVERED_DURATION_MS = 1000

class StreamError extends Error {}

function selectCommand (state) {
  return selectEngineCommand(state, 'stream')
}

function selectShouldRun (state) {
  return selectCommand(state).isRunning
}

function * reportStreamStall (stream) {
  if ((yield select(selectEngine)) !== 'stream') return
  yield put(reportStall(!stream.isLoaded || stream.isBuffering))
}

function * applyCommand (stream, { isRunning, seekCount }) {
  const streamPlayer = yield call(getService, 'streamPlayer')
  if (!isRunning) streamPlayer.pausePlayback()
  if ((yield select(selectEngine)) !== 'stream') return

  if (seekCount !== stream.seekCount) {
    yield call(streamPlayer.seekTo, stream.offsetMs + (yield call(getPositionMs)))
    // This round trip lets a progress event from before the seek arrive, and be ignored.
    yield call(streamPlayer.getPositionMs)
    stream.seekCount = seekCount
  }
  if (isRunning && (yield call(activateAudioSession))) {
    streamPlayer.startPlayback()
    yield call(reportStreamStall, stream)
  }
}

/** A recording that was recovered after a crash has no duration until its file is loaded. */
function * storeDuration (stream, fileDurationMs) {
  const durationMs = Math.round(fileDurationMs - stream.offsetMs)
  if (!Number.isFinite(durationMs) || durationMs <= 0) return
  yield put(reportDuration(durationMs))
  const draft = yield select(selectUploadRecord, yield select(selectDraftId))
  if (draft?.durationMs === 0) {
    yield put(updateUploadRecord({ id: draft.id, changes: { durationMs } }))
  }
}

/** Follows a command from the lock screen, which the player has already carried out. */
function * applyRemotePlayState (isPlaying) {
  const streamPlayer = yield call(getService, 'streamPlayer')
  const isRefused = isPlaying && (yield select(selectCurrentBlocker))
  if (isRefused) streamPlayer.pausePlayback()
  yield put(isPlaying ? resumePlayback() : pausePlayback())
}

function * handleEvent (stream, event) {
  const isCurrent = (yield select(selectEngine)) === 'stream' &&
    (yield select(selectSeekCount)) === stream.seekCount
  switch (event.type) {
    case 'loaded':
      stream.isLoaded = true
      yield call(storeDuration, stream, event.durationMs)
      return yield call(reportStreamStall, stream)
    case 'buffering':
      stream.isBuffering = event.isBuffering
      return yield call(reportStreamStall, stream)
    case 'progress':
      if (isCurrent) yield call(correctDrift, Math.max(event.positionMs - stream.offsetMs, 0))
      return
    case 'playStateChanged':
      if (isCurrent) yield call(applyRemotePlayState, event.isPlaying)
      return
    case 'ended':
      if (yield select(selectShouldRun)) yield put(finishTake())
      return
    case 'failed':
      throw new StreamError(event.message)
  }
}

function selectMetadata (state) {
  return selectDraftId(state) ? DRAFT_METADATA : selectTakeMetadata(state, selectCurrentTake(state))
}

/** Loads the best source at the current position. Returns when that source becomes stale. */
function * playSource (takeId) {
  const streamPlayer = yield call(getService, 'streamPlayer')
  const source = yield call(resolveSource, takeId)
  const { uri, offsetMs } = source
  const positionMs = offsetMs + (yield call(getPositionMs))
  const seekCount = yield select(selectSeekCount)
  const stream = { offsetMs, seekCount, isLoaded: false, isBuffering: false }

  streamPlayer.loadSource({ uri, positionMs, metadata: yield select(selectMetadata) })
  try {
    yield race([
      call(waitForState, isSourceStale, takeId, source),
      all([
        call(watchEvents, streamPlayer.subscribeToEvents, event => handleEvent(stream, event)),
        call(watchLatestState, selectCommand, command => applyCommand(stream, command))
      ])
    ])
  } finally {
    streamPlayer.pausePlayback()
  }
}

/** Keeps the previous source when playback continues, so that its background service does too. */
function * unloadUntilNeeded () {
  const streamPlayer = yield call(getService, 'streamPlayer')
  if (!(yield select(selectShouldRun))) streamPlayer.unloadSource()
  yield call(waitForState, selectShouldRun)
}

/** Runs until cancelled. A failed source is resolved once more, which renews an expired URL. */
export function * runStreamEngine (takeId) {
  let lastFailurePositionMs = -Infinity
  // A draft loads at once, for its duration.
  if (!(yield select(selectDraftId))) yield call(unloadUntilNeeded)
  while (true) {
    try {
      yield call(playSource, takeId)
    } catch (error) {
      const positionMs = yield call(getPositionMs)
      const canRetry = error instanceof StreamError &&
        Math.abs(positionMs - lastFailurePositionMs) > MIN_RECOVERED_DURATION_MS
      lastFailurePositionMs = positionMs
      if (!canRetry) yield call(reportPlaybackFailure, error)
    }
    yield call(unloadUntilNeeded)
  }
}
