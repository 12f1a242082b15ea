// Follows each upload record's take on the server, and resumes uploads that were refused.
import { createSelector } from '@reduxjs/toolkit'
import { getRemainingMs } from '@takesheet/common/plans.js'
import { all, call, put, select, takeEvery } from 'redux-saga/effects'

import { selectIsDestinationRestored } from '#core/destination/index.js'
import { retryRequests, selectIsCellular } from '#core/device/index.js'
import {
  requestDownloads, selectCachedByteCounts, selectIsTakeCached
} from '#core/downloads/index.js'
import {
  findTake, selectConfirmedAlbums, selectIsLibraryCurrent, selectTake
} from '#core/library/index.js'
import { selectConfirmedUser } from '#core/session/index.js'
import { selectOpenTakeId } from '#core/take-data/index.js'
import { retryTake } from '#core/takes/index.js'
import { watchState } from '#core/utils/saga-effects.js'

import { deleteUploadRecord, keepUploadRecord } from './record-sagas.js'
import {
  clearUploadFailure, keepUpload, retryUpload, selectUploadFailure, selectUploadFailuresById,
  selectUploadRecord, selectUploadRecordsById, setUploadFailure, updateUploadRecord
} from './slice.js'
import { sendKeptTakes } from './transfer-sagas.js'
import { hasReservedQuota } from './upload-record.js'

function * resendRecord (id) {
  yield put(updateUploadRecord({ id, changes: { stage: 'kept' } }))
  yield put(clearUploadFailure(id))
}

function * resumeUploadWithinQuota (id) {
  const record = yield select(selectUploadRecord, id)
  const take = yield select(selectTake, id)
  const isRetryQueued = record.stage === 'sent' && take?.status !== 'failed'
  if (isRetryQueued) return

  const requiredMs = hasReservedQuota(record) ? 0 : (take ?? record).durationMs
  if (requiredMs <= (yield select(selectRemainingMs))) yield put(retryUpload(id))
}

function * reconcileSentRecord ({ id }, take) {
  // Sending again finds out whether the take is deleted, or restarts its upload after a retry.
  if (!take || take.status === 'uploading') {
    yield call(resendRecord, id)
  } else if (take.status === 'failed') {
    if (yield select(selectUploadFailure, id)) return
    yield put(setUploadFailure({ id, errorCode: take.failureCode, isRefused: true }))
    // Quota may have been freed while the app was closed.
    if (take.failureCode === 'quota_exceeded') yield call(resumeUploadWithinQuota, id)
  } else {
    yield put(clearUploadFailure(id))
    if (take.status === 'ready') yield put(updateUploadRecord({ id, changes: { stage: 'ready' } }))
  }
}

function * reconcileReadyRecord ({ id }, take) {
  if (!take || (yield select(selectIsTakeCached, id))) {
    // The stream player may be reading the file of the open take.
    if (id !== (yield select(selectOpenTakeId))) yield call(deleteUploadRecord, id)
  } else if (!(yield select(selectIsCellular))) {
    yield put(requestDownloads({ takeIds: [id], reason: 'upload' }))
  }
}

/** Resumes an upload whose deleted destination has been restored. */
function * reconcileKeptRecord (record) {
  const failure = yield select(selectUploadFailure, record.id)
  if (failure?.errorCode !== 'not_found') return
  if (yield select(selectIsDestinationRestored, record)) yield put(clearUploadFailure(record.id))
}

/** Another member can restore a take that the user deleted before its upload ended. */
function * reconcileDeletedRecord ({ id }) {
  const isRestored = Boolean(yield select(selectTake, id))
  if (isRestored) yield put(updateUploadRecord({ id, changes: { deletedAt: null } }))
}

const RECONCILE_SAGA_BY_STAGE = {
  kept: reconcileKeptRecord,
  sent: reconcileSentRecord,
  ready: reconcileReadyRecord
}

const selectReconcileInputs = createSelector(
  [
    selectIsLibraryCurrent, selectConfirmedAlbums, selectUploadRecordsById, selectCachedByteCounts,
    selectIsCellular, selectOpenTakeId
  ],
  (...inputs) => inputs
)

function * reconcileRecords () {
  for (const id of Object.keys(yield select(selectUploadRecordsById))) {
    if (!(yield select(selectIsLibraryCurrent))) return
    const record = yield select(selectUploadRecord, id)
    const reconcileRecord =
      record?.deletedAt ? reconcileDeletedRecord : RECONCILE_SAGA_BY_STAGE[record?.stage]
    if (!reconcileRecord) continue
    yield call(reconcileRecord, record, findTake(yield select(selectConfirmedAlbums), id))
  }
}

function * retryRefusedUpload ({ payload: takeId }) {
  const take = yield select(selectTake, takeId)
  if (take?.status === 'failed') yield put(retryTake({ albumId: take.albumId, takeId }))
  else yield put(clearUploadFailure(takeId))
  yield put(retryRequests())
}

function selectRemainingMs (state) {
  return getRemainingMs(selectConfirmedUser(state))
}

function * resumeUploadsWithinQuota () {
  for (const { id, errorCode } of Object.values(yield select(selectUploadFailuresById))) {
    if (errorCode === 'quota_exceeded') yield call(resumeUploadWithinQuota, id)
  }
}

export function * watchUploads () {
  yield all([
    takeEvery(keepUpload.match, keepUploadRecord),
    takeEvery(retryUpload.match, retryRefusedUpload),
    call(watchState, selectReconcileInputs, reconcileRecords),
    call(watchState, selectRemainingMs, resumeUploadsWithinQuota),
    call(sendKeptTakes)
  ])
}
