// See docs/audio.md.
import { all, call, put, select, takeEvery, takeLatest, takeLeading } from 'redux-saga/effects'

import { selectIsAppActive } from '#core/device/index.js'
import { RECORDER_PATH, pushPage } from '#core/navigation/index.js'
import { pausePlayback } from '#core/player/index.js'
import { selectUser } from '#core/profile/index.js'
import { runWhileSelected, waitForState, watchLatestState } from '#core/utils/saga-effects.js'

import {
  discardDraft, finishReview, focusRecorder, openRecorder, startRecording
} from './actions.js'
import { recordTake } from './capture-sagas.js'
import { playPreview, selectIsPreviewAudible } from './click-sagas.js'
import { attemptTask, watchRecorderDevice } from './device-sagas.js'
import {
  discardReviewedDraft, leaveReview, loadDraft, offerNextDraft, selectReviewedDraftId,
  showDraftReminder
} from './review-sagas.js'
import { selectNextDraft } from './selectors.js'
import {
  closeRecorder, selectIsCapturing, selectIsRecorderOpen, setRecorderDestination, showRecorder
} from './slice.js'

function * activateRecorder () {
  if (yield select(selectIsRecorderOpen)) return
  if (!(yield select(selectIsCapturing))) yield call(offerNextDraft)
  yield put(showRecorder())
}

function * handleOpen ({ payload: { albumId, trackId, shouldStart } = {} }) {
  // A widget's link can arrive first, and neither system opens the microphone in the background.
  if (shouldStart) yield call(waitForState, selectIsAppActive)
  if (!(yield select(selectIsRecorderOpen))) {
    yield put(setRecorderDestination({ albumId, trackId }))
    yield call(activateRecorder)
    yield put(pushPage(RECORDER_PATH))
  }
  if (shouldStart) yield put(startRecording())
}

function * offerDraftsAtLaunch () {
  // A restart after an uncaught error has stopped the recorder, but not changed the phase.
  if (yield select(selectIsCapturing)) return yield call(offerNextDraft)
  const draft = yield select(selectNextDraft)
  if (!draft) return
  yield call(waitForState, state => selectUser(state).displayName)
  yield put(openRecorder({ albumId: draft.albumId, trackId: draft.trackId }))
}

function * acquireDevice () {
  yield all([put(pausePlayback()), call(watchRecorderDevice)])
}

export function * watchRecorder () {
  yield all([
    takeLatest(openRecorder.match, handleOpen),
    takeEvery(focusRecorder.match, activateRecorder),
    takeLatest(closeRecorder.match, showDraftReminder),
    takeLeading(startRecording.match, recordTake),
    takeEvery(finishReview.match, leaveReview),
    takeEvery(discardDraft.match, discardReviewedDraft),
    call(runWhileSelected, selectIsRecorderOpen, acquireDevice),
    call(runWhileSelected, selectIsPreviewAudible, attemptTask, playPreview),
    call(watchLatestState, selectReviewedDraftId, loadDraft),
    call(offerDraftsAtLaunch)
  ])
}
