// Listening back, keep and discard. Only a discard whose Undo has expired deletes a take.
import { call, put, race, select, take as takeAction } from 'redux-saga/effects'

import { selectTrack } from '#core/library/index.js'
import { RECORDER_PATH, getTrackStack, pushPage, resetStack } from '#core/navigation/index.js'
import { closeDraft, openDraft, selectLoadedDurationMs } from '#core/player/index.js'
import { dismissToast, selectToast, showToast, showUndoToast } from '#core/toasts/index.js'
import { selectUploadRecord, updateUploadRecord } from '#core/uploads/index.js'
import { deleteUploadRecord } from '#core/uploads/record-sagas.js'
import { waitForChange, waitForState } from '#core/utils/saga-effects.js'

import { openRecorder, undoDiscard } from './actions.js'
import { attemptTask } from './device-sagas.js'
import { selectNextDraft, selectRecorderRecord } from './selectors.js'
import {
  closeRecorder, enterReadyPhase, enterReviewPhase, selectIsCapturing, selectIsRecorderOpen,
  selectRecorderPhase, setDraftDiscarded, setRecorderDestination, showRecorder
} from './slice.js'

export function selectReviewedDraftId (state) {
  const record = selectRecorderRecord(state)
  const isReviewing = selectIsRecorderOpen(state) && selectRecorderPhase(state) === 'review'
  return isReviewing && record?.stage === 'draft' ? record.id : null
}

/** Loads the draft `id` into the player, or unloads the previous one where `id` is null. */
export function * loadDraft (id) {
  if (!id) return yield put(closeDraft())
  const record = yield select(selectUploadRecord, id)
  // The app was killed around the downbeat, so the lead-in may be longer than the file.
  if (record.durationMs === 0) yield put(updateUploadRecord({ id, changes: { trimStartMs: 0 } }))
  yield put(openDraft(id))
  if (!record.isDurationPartial) return

  const durationMs = yield call(waitForState, selectLoadedDurationMs)
  yield put(updateUploadRecord({ id, changes: { durationMs, isDurationPartial: false } }))
}

/** Shows the oldest draft that awaits keep or discard, or else the record button. */
export function * offerNextDraft () {
  const draft = yield select(selectNextDraft)
  yield put(draft ? enterReviewPhase({ recordId: draft.id, notice: 'unkept' }) : enterReadyPhase())
}

/** Tells a user who has left the Recorder that its take still awaits keep or discard. */
export function * showDraftReminder () {
  const record = yield select(selectRecorderRecord)
  if (record?.stage !== 'draft' || (yield select(selectRecorderPhase)) === 'countIn') return
  const { payload: toast } = yield put(showToast({
    messageKey: 'recorder.leftUnkept',
    button: { labelKey: 'recorder.review', action: openRecorder() }
  }))
  yield call(waitForState, selectIsRecorderOpen)
  yield put(dismissToast(toast.id))
}

export function * leaveReview ({ payload: { albumId, trackId, name, shouldRecordAnother } }) {
  if ((yield select(selectRecorderPhase)) !== 'review') return
  const hasNextDraft = Boolean(yield select(selectNextDraft))
  if (!shouldRecordAnother && !hasNextDraft) {
    yield put(resetStack(getTrackStack({ id: trackId, albumId })))
    return yield put(closeRecorder())
  }
  const track = yield select(selectTrack, trackId)
  yield put(showToast({ messageKey: 'recorder.saved', values: { name, title: track?.title } }))
  yield put(setRecorderDestination({ albumId, trackId }))
  yield shouldRecordAnother ? put(enterReadyPhase()) : call(offerNextDraft)
}

/** Returns whether the user pressed Undo. If another toast replaces it, it shows again later. */
function * offerUndo (id) {
  while (true) {
    yield put(showUndoToast({ messageKey: 'recorder.discarded', undoAction: undoDiscard(id) }))
    const [undoAction] = yield race([
      takeAction(action => undoDiscard.match(action) && action.payload === id),
      call(waitForChange, selectToast, yield select(selectToast))
    ])
    if (undoAction) return true
    if (!(yield select(selectToast))) return false
    yield call(waitForState, state => !selectToast(state))
  }
}

/** During another recording, the draft waits until that one is kept or discarded. */
function * showRestoredDraft (recordId) {
  if (yield select(selectIsCapturing)) return
  yield put(enterReviewPhase({ recordId }))
  if (yield select(selectIsRecorderOpen)) return
  yield put(showRecorder())
  yield put(pushPage(RECORDER_PATH))
}

export function * discardReviewedDraft () {
  const id = yield select(selectReviewedDraftId)
  if (!id) return
  yield put(setDraftDiscarded({ id, isDiscarded: true }))
  yield call(offerNextDraft)
  const isUndone = yield call(offerUndo, id)
  if (!isUndone) yield call(attemptTask, deleteUploadRecord, id)
  yield put(setDraftDiscarded({ id, isDiscarded: false }))
  if (isUndone) yield call(showRestoredDraft, id)
}
