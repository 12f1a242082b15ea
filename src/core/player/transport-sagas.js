// Turns the user's commands into player state: which take, where, and whether it plays.
import { clampNumber } from '@takesheet/common/numbers.js'
import { all, call, put, select, takeEvery } from 'redux-saga/effects'

import { selectTake } from '#core/library/index.js'
import { PLAYER_PATH, pushPage } from '#core/navigation/index.js'
import { showToast } from '#core/toasts/index.js'

import {
  finishTake, playAlbum, playNextTrack, playPreviousTrack, playTake, resumePlayback, seekBy,
  showTake, switchTake, togglePlayback
} from './actions.js'
import { getPositionMs, showBlockerToast } from './engine-sagas.js'
import {
  selectAdjacentTake, selectAlbumTakes, selectCurrentBlocker, selectDurationMs,
  selectPlaybackBlocker
} from './selectors.js'
import {
  pausePlayback, reportPosition, seekTo, seekToComment, selectCurrentTakeId, selectDraftId,
  selectIsAlbumPlayback, selectIsPlaying, setCurrentTake, startPlayback
} from './slice.js'

/** Play starts over from a position this close to the end. */
const END_TOLERANCE_MS = 100

function * resumeLoadedAudio () {
  const blocker = yield select(selectCurrentBlocker)
  if (blocker) return yield put(showBlockerToast(blocker))
  const durationMs = yield select(selectDurationMs)
  const isAtEnd = durationMs > 0 && (yield call(getPositionMs)) > durationMs - END_TOLERANCE_MS
  if (isAtEnd) yield put(seekTo(0))
  yield put(startPlayback())
}

function * toggleLoadedAudio () {
  yield (yield select(selectIsPlaying)) ? put(pausePlayback()) : call(resumeLoadedAudio)
}

/** Makes `take` current. It keeps the play state, unless that take cannot be played. */
function * moveToTake (take, { positionMs, isAlbumPlayback }) {
  const isPlaying = (yield select(selectIsPlaying)) && !(yield select(selectPlaybackBlocker, take))
  yield put(setCurrentTake({ takeId: take.id, positionMs, isPlaying, isAlbumPlayback }))
}

function * handlePlayTake ({ payload: { takeId, positionMs } }) {
  const isCurrent = takeId === (yield select(selectCurrentTakeId))
  if (isCurrent && positionMs === undefined) return yield call(toggleLoadedAudio)
  const take = yield select(selectTake, takeId)
  if (!take) return
  const blocker = yield select(selectPlaybackBlocker, take)
  if (blocker) return yield put(showBlockerToast(blocker))
  yield put(setCurrentTake({ takeId, positionMs, isPlaying: true, isAlbumPlayback: false }))
}

function * handleShowTake ({ payload: { takeId, positionMs } }) {
  const take = yield select(selectTake, takeId)
  if (!take) return
  if (takeId !== (yield select(selectCurrentTakeId))) {
    yield call(moveToTake, take, { isAlbumPlayback: false })
  }
  if (positionMs !== undefined) {
    yield put(seekToComment(clampNumber(positionMs, 0, take.durationMs)))
  }
  yield put(pushPage(PLAYER_PATH))
}

function * handleSwitchTake ({ payload: takeId }) {
  const take = yield select(selectTake, takeId)
  if (!take || takeId === (yield select(selectCurrentTakeId))) return
  const positionMs = yield call(getPositionMs)
  yield call(moveToTake, take, {
    positionMs: positionMs < take.durationMs ? positionMs : 0,
    isAlbumPlayback: yield select(selectIsAlbumPlayback)
  })
}

function * playAlbumTake (take) {
  yield put(setCurrentTake({
    takeId: take.id, isPlaying: true, isAlbumPlayback: true, isLoopBypassed: true
  }))
}

function * handlePlayAlbum ({ payload }) {
  const takes = yield select(selectAlbumTakes, payload)
  if (takes.length === 0) return yield put(showToast({ messageKey: 'player.nothingToPlay' }))
  const blockers = yield select(state => takes.map(take => selectPlaybackBlocker(state, take)))
  // Play skips the tracks that are unavailable, unless the user chose the first one.
  const firstIndex = payload.trackId ? 0 : Math.max(blockers.indexOf(null), 0)
  if (blockers[firstIndex]) return yield put(showBlockerToast(blockers[firstIndex]))
  yield call(playAlbumTake, takes[firstIndex])
}

function * moveToAdjacentTrack (direction) {
  const take = yield select(selectAdjacentTake, direction)
  if (take) yield call(moveToTake, take, { isAlbumPlayback: true })
  else if (direction === 'previous') yield put(seekTo(0))
}

function * handleFinishTake () {
  const continuesAlbum = (yield select(selectIsAlbumPlayback)) && !(yield select(selectDraftId))
  const nextTake = continuesAlbum && (yield select(selectAdjacentTake, 'next'))
  if (nextTake) return yield call(playAlbumTake, nextTake)
  yield put(pausePlayback())
  yield put(reportPosition(yield select(selectDurationMs)))
}

function * handleSeekBy ({ payload: distanceMs }) {
  const positionMs = yield call(getPositionMs)
  yield put(seekTo(clampNumber(positionMs + distanceMs, 0, yield select(selectDurationMs))))
}

export function * watchTransport () {
  yield all([
    takeEvery(playTake.match, handlePlayTake),
    takeEvery(showTake.match, handleShowTake),
    takeEvery(switchTake.match, handleSwitchTake),
    takeEvery(playAlbum.match, handlePlayAlbum),
    takeEvery(playNextTrack.match, moveToAdjacentTrack, 'next'),
    takeEvery(playPreviousTrack.match, moveToAdjacentTrack, 'previous'),
    takeEvery(resumePlayback.match, resumeLoadedAudio),
    takeEvery(togglePlayback.match, toggleLoadedAudio),
    takeEvery(seekBy.match, handleSeekBy),
    takeEvery(finishTake.match, handleFinishTake)
  ])
}
