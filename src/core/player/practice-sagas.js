// The Loop, Full and Click controls, and the data behind the zoomed waveform.
import base64 from 'base64-js'
import { all, call, delay, put, select, takeEvery } from 'redux-saga/effects'

import {
  createDefaultLoop, createFullLoop, getTappedBeatOffsetFix, isFullLoop
} from '#audio/index.js'
import { getErrorCode } from '#core/api/index.js'
import { sendRequest } from '#core/api/sagas.js'
import { fetchTakeDetails, loadFinePeaks } from '#core/take-data/sagas.js'
import { updateTake } from '#core/takes/index.js'
import { showUndoToast } from '#core/toasts/index.js'
import { takeOperation } from '#core/utils/operations.js'
import { watchLatestState } from '#core/utils/saga-effects.js'

import { fetchFinePeaks, setDownbeat, toggleFullLoop, toggleLoop } from './actions.js'
import { selectBeatGrid, selectClickStatus } from './click-selectors.js'
import { getPositionMs } from './engine-sagas.js'
import { selectCurrentTake, selectDurationMs } from './selectors.js'
import { selectCurrentTakeId, selectLoop, setBeatError, setLoop } from './slice.js'

const BEAT_POLL_INTERVAL_MS = 1000

function * handleToggleLoop () {
  const loop = yield select(selectLoop)
  const durationMs = yield select(selectDurationMs)
  if (loop && !isFullLoop(loop, durationMs)) return yield put(setLoop(null))
  const positionMs = yield call(getPositionMs)
  const nextLoop = createDefaultLoop({ positionMs, durationMs, grid: yield select(selectBeatGrid) })
  // In a short take the default loop is the whole take, which the next press must clear.
  yield put(setLoop(loop && isFullLoop(nextLoop, durationMs) ? null : nextLoop))
}

function * handleToggleFullLoop () {
  const durationMs = yield select(selectDurationMs)
  const isFull = isFullLoop(yield select(selectLoop), durationMs)
  yield put(setLoop(isFull ? null : createFullLoop(durationMs)))
}

function * handleSetDownbeat ({ payload: positionMs }) {
  const take = yield select(selectCurrentTake)
  const grid = yield select(selectBeatGrid)
  if (!grid) return
  const tappedOffsetFix = getTappedBeatOffsetFix(grid, positionMs)
  if (tappedOffsetFix === take.beatOffsetFix) return

  const createEdit = beatOffsetFix =>
    updateTake({ albumId: take.albumId, takeId: take.id, changes: { beatOffsetFix } })
  const undoAction = createEdit(take.beatOffsetFix)
  yield put(createEdit(tappedOffsetFix))
  yield put(showUndoToast({ messageKey: 'player.downbeatMoved', undoAction }))
}

function selectDetectingTakeId (state) {
  return selectClickStatus(state) === 'detecting' ? selectCurrentTakeId(state) : null
}

/** Android stops this timer in the background, where the beats arrive with the album's change. */
function * detectBeats (takeId) {
  if (!takeId) return
  const request = { method: 'POST', path: `/takes/${takeId}/beats`, body: {} }
  try {
    while (!(yield call(sendRequest, request)).beats) yield delay(BEAT_POLL_INTERVAL_MS)
    yield call(fetchTakeDetails, takeId)
  } catch (error) {
    yield put(setBeatError(getErrorCode(error)))
  }
}

function * decodeFinePeaks (takeId) {
  const { peaksPerSecond, peaks } = yield call(loadFinePeaks, takeId)
  return { peaksPerSecond, peaks: base64.toByteArray(peaks) }
}

export function * watchPractice () {
  yield all([
    takeEvery(toggleLoop.match, handleToggleLoop),
    takeEvery(toggleFullLoop.match, handleToggleFullLoop),
    takeEvery(setDownbeat.match, handleSetDownbeat),
    takeOperation(fetchFinePeaks, decodeFinePeaks),
    call(watchLatestState, selectDetectingTakeId, detectBeats)
  ])
}
