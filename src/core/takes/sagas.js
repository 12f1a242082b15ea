import { all, call, put, select, takeEvery } from 'redux-saga/effects'

import { selectTake, selectTrack } from '#core/library/index.js'
import { retargetTakeMutations } from '#core/queue/index.js'
import { enqueueDeletion, showDeletionToast } from '#core/queue/sagas.js'
import { createTrack } from '#core/tracks/index.js'
import { clearUploadFailure, selectUploadRecord, updateUploadRecord } from '#core/uploads/index.js'
import { deleteUploadRecord } from '#core/uploads/record-sagas.js'
import { takeOperation } from '#core/utils/operations.js'

import {
  deleteTakeWithUndo, eraseDeletedTake, exportTake, moveTakeToTrack, restoreDeletedTake, splitTake
} from './actions.js'
import { runExport } from './export-saga.js'
import { deleteTake, eraseTake, moveTake, restoreTake } from './mutations.js'

function * enqueueMove ({ payload: { takeId, trackId } }) {
  const take = yield select(selectTake, takeId)
  const track = yield select(selectTrack, trackId)
  if (!take || !track) return
  const destination = { albumId: track.albumId, trackId }
  const record = yield select(selectUploadRecord, takeId)
  yield put(updateUploadRecord({ id: takeId, changes: destination }))

  if (record && !record.isCreated) {
    yield put(retargetTakeMutations({ takeId, changes: destination }))
    yield put(clearUploadFailure(takeId))
  } else {
    yield put(moveTake({ ...destination, takeId, take }))
  }
}

function * enqueueSplit ({ payload: { takeId, trackId } }) {
  const take = yield select(selectTake, takeId)
  if (!take) return
  yield put(createTrack({ albumId: take.albumId, trackId, title: take.name }))
  yield put(moveTakeToTrack({ takeId, trackId }))
}

/** The file of a take that is not `ready` may be the only copy, so its record is only marked. */
function * enqueueTakeDeletion ({ payload }) {
  const { takeId, title } = payload
  const take = yield select(selectTake, takeId)
  const record = yield select(selectUploadRecord, takeId)
  if (!record || record.stage === 'ready') {
    yield call(enqueueDeletion, deleteTake(payload), restoreTake({ ...payload, take }))
    return
  }

  if (record.isCreateSent) yield put(deleteTake(payload))
  const changes = { name: title, deletedAt: new Date().toISOString() }
  yield put(updateUploadRecord({ id: takeId, changes }))
  yield put(clearUploadFailure(takeId))
  yield call(showDeletionToast, title, restoreDeletedTake({ ...payload, take }))
}

function * enqueueTakeRestoration ({ payload }) {
  const record = yield select(selectUploadRecord, payload.takeId)
  if (!record || record.isCreateSent) yield put(restoreTake(payload))
  yield put(updateUploadRecord({ id: payload.takeId, changes: { deletedAt: null } }))
}

function * enqueueTakeErasure ({ payload }) {
  const record = yield select(selectUploadRecord, payload.takeId)
  yield call(deleteUploadRecord, payload.takeId)
  if (!record || record.isCreateSent) yield put(eraseTake(payload))
}

export function * watchTakes () {
  yield all([
    takeEvery(moveTakeToTrack.match, enqueueMove),
    takeEvery(splitTake.match, enqueueSplit),
    takeEvery(deleteTakeWithUndo.match, enqueueTakeDeletion),
    takeEvery(restoreDeletedTake.match, enqueueTakeRestoration),
    takeEvery(eraseDeletedTake.match, enqueueTakeErasure),
    takeOperation(exportTake, runExport)
  ])
}
