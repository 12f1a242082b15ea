// The Loop, Full and Click controls, and the data behind the zoomed waveform.
import base64 from 'base64-js'
import { all, call, delay, put, select, takeEvery } from 'redux-saga/effects'

import { createDefaultLoop, createFullLoop, getTappedBeatOffsetFix } from '#audio/index.js'
import { getErrorCode } from '#core/api/index.js'
import { sendRequest } from '#core/api/sagas.js'
import { fetchTakeDetails, loadFinePeaks } from '#core/take-data/sagas.js'
import { updateTake } from '#core/takes/index.js'
import { showUndoToast } from '#core/toasts/index.js'
import { takeOperation } from '#core/utils/operations.js'
import { watchLatestState } from '#core/utils/saga-effects.js'

import { fetchFinePeaks, setDownbeat, setLoopAt, toggleFullLoop, toggleLoop } from './actions.js'
import { selectBeatGrid, selectClickStatus } from './click-selectors.js'
import { getPositionMs } from './engine-sagas.js'
import { selectCurrentTake, selectDurationMs } from './selectors.js'
import { selectCurrentTakeId, selectLoopMode, setBeatError, setLoop } from './slice.js'

const BEAT_POLL_INTERVAL_MS = 1000

function * handleSetLoopAt ({ payload: positionMs }) {
  const durationMs = yield select(selectDurationMs)
  const grid = yield select(selectBeatGrid)
  yield put(setLoop(createDefaultLoop({ positionMs, durationMs, grid })))
}

function * handleToggleLoop () {
  const hasLoop = (yield select(selectLoopMode)) === 'region'
  yield put(hasLoop ? setLoop(null) : setLoopAt(yield call(getPositionMs)))
}

function * handleToggleFullLoop () {
  const fullLoop = createFullLoop(yield select(selectDurationMs))
  yield put(setLoop((yield select(selectLoopMode)) === 'full' ? null : fullLoop))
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
    takeEvery(setLoopAt.match, handleSetLoopAt),
    takeEvery(toggleLoop.match, handleToggleLoop),
    takeEvery(toggleFullLoop.match, handleToggleFullLoop),
    takeEvery(setDownbeat.match, handleSetDownbeat),
    takeOperation(fetchFinePeaks, decodeFinePeaks),
    call(watchLatestState, selectDetectingTakeId, detectBeats)
  ])
}
