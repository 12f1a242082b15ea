// Sagas that the stream engine and the buffer engine share.
import { call, put, select } from 'redux-saga/effects'

import { ApiError } from '#core/api/index.js'
import { requestSync } from '#core/library/index.js'
import { STORAGE_PATH, pushPage } from '#core/navigation/index.js'
import { showErrorToast, showToast } from '#core/toasts/index.js'
import { getService } from '#core/utils/saga-effects.js'

import { selectCurrentBlocker, selectPositionMs } from './selectors.js'
import {
  pausePlayback, reportPosition, selectAnchor, selectEngine, selectIsEngineRunning, selectSeekCount
} from './slice.js'

/** Above the jitter of progress events, so that steady playback dispatches nothing. */
const MAX_DRIFT_MS = 40

/** Returns what `engine` should be doing. */
export function selectEngineCommand (state, engine) {
  return {
    isRunning: selectEngine(state) === engine && selectIsEngineRunning(state),
    seekCount: selectSeekCount(state)
  }
}

export function * getPositionMs () {
  return yield select(selectPositionMs, Date.now())
}

/** Moves the anchor to the engine's `positionMs` if they differ, as after a loop join. */
export function * correctDrift (positionMs) {
  const anchor = yield select(selectAnchor)
  const elapsedMs = anchor.timestampMs === null ? 0 : Date.now() - anchor.timestampMs
  const driftMs = Math.abs(anchor.positionMs + elapsedMs - positionMs)
  if (driftMs > MAX_DRIFT_MS) yield put(reportPosition(positionMs))
}

/** Returns whether the system granted the audio session. It refuses during a call. */
export function * activateAudioSession () {
  const audioSession = yield call(getService, 'audioSession')
  try {
    yield call(audioSession.activatePlayback)
    return true
  } catch (error) {
    console.warn(`activatePlayback failed: ${error.message}`)
    yield put(showToast({ messageKey: 'player.audioUnavailable' }))
    yield put(pausePlayback())
    return false
  }
}

/** `blocker` is a result of `selectPlaybackBlocker`. */
export function showBlockerToast (blocker) {
  const storageButton = { labelKey: 'offline.fix', action: pushPage(STORAGE_PATH) }
  return showToast({
    messageKey: `player.blockers.${blocker}`,
    button: blocker === 'overQuota' ? storageButton : undefined
  })
}

/** Pauses, and tells the user why. */
export function * reportPlaybackFailure (error) {
  const blocker = yield select(selectCurrentBlocker)
  if (blocker) {
    yield put(showBlockerToast(blocker))
  } else if (error instanceof ApiError) {
    // The server knows of a deletion or an ended plan that this device has not seen yet.
    yield put(requestSync())
    yield put(showErrorToast(error.code))
  } else {
    console.warn(`playback failed: ${error.message}`)
    yield put(showToast({ messageKey: 'player.playbackFailed' }))
  }
  yield put(pausePlayback())
}
