// Side effects of the current take: loading its data, caching it and marking it as opened.
import { all, call, put, select } from 'redux-saga/effects'

import { ApiError } from '#core/api/index.js'
import { sendRequest } from '#core/api/sagas.js'
import { selectIsOnline } from '#core/device/index.js'
import { requestDownloads } from '#core/downloads/index.js'
import { selectTrack } from '#core/library/index.js'
import { selectUser } from '#core/profile/index.js'
import { selectIsEntityPending } from '#core/queue/index.js'
import { setOpenTake } from '#core/take-data/index.js'
import { markTakeOpened } from '#core/takes/index.js'
import { showToast } from '#core/toasts/index.js'
import { waitForChange, watchLatestState } from '#core/utils/saga-effects.js'

import { selectIsCurrentTakeReady } from './click-selectors.js'
import { selectCurrentTake } from './selectors.js'
import { selectDraftId, selectIsPlaying } from './slice.js'

function selectPlayingTakeId (state) {
  const isTakePlaying = selectIsPlaying(state) && !selectDraftId(state)
  return isTakePlaying && selectIsCurrentTakeReady(state) ? selectCurrentTake(state).id : null
}

/** Recent listening describes the present, so a report that fails is not sent later. */
function * reportListening (takeId) {
  const { sharesListening } = yield select(selectUser)
  if (!sharesListening || !(yield select(selectIsOnline))) return
  try {
    yield call(sendRequest, { method: 'PUT', path: `/takes/${takeId}/listening`, body: {} })
  } catch (error) {
    if (!(error instanceof ApiError)) throw error
  }
}

function * registerPlay (takeId) {
  if (!takeId) return
  const { albumId, isOpened, seenCommentAt } = yield select(selectCurrentTake)
  yield put(requestDownloads({ takeIds: [takeId], reason: 'playback' }))
  if (!isOpened) yield put(markTakeOpened({ albumId, takeId, seenCommentAt }))
  yield call(reportListening, takeId)
}

/** Shows a toast when another member moves the current take. */
function * reportMoves (takeId) {
  const selectTrackId = state => selectCurrentTake(state).trackId
  while (true) {
    yield call(waitForChange, selectTrackId, yield select(selectTrackId))
    if (yield select(selectIsEntityPending, takeId)) continue
    const { name, trackId } = yield select(selectCurrentTake)
    const { title } = yield select(selectTrack, trackId)
    yield put(showToast({ messageKey: 'player.moved', values: { name, title } }))
  }
}

function * openCurrentTake (takeId) {
  yield put(setOpenTake(takeId))
  if (takeId) yield call(reportMoves, takeId)
}

export function * watchCurrentTake () {
  yield all([
    call(watchLatestState, state => selectCurrentTake(state)?.id ?? null, openCurrentTake),
    call(watchLatestState, selectPlayingTakeId, registerPlay)
  ])
}
