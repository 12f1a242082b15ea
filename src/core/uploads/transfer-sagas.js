// Sends kept takes one at a time: POST /takes, then the source in chunks.
import { MAX_TAKE_BYTE_COUNT } from '@takesheet/common/limits.js'
import { call, put, race, select, take as takeAction } from 'redux-saga/effects'

import { ApiError, getErrorCode, isRefusal } from '#core/api/index.js'
import { sendBytes, sendRequest, waitBeforeRetry } from '#core/api/sagas.js'
import { selectIsOnline } from '#core/device/index.js'
import { receiveRevisions, receiveTake, requestSync } from '#core/library/index.js'
import { getDefinition, selectMutations } from '#core/queue/index.js'
import { moveTake } from '#core/takes/index.js'
import { getService, waitForState } from '#core/utils/saga-effects.js'

import {
  clearUploadFailure, keepUpload, selectKeptRecords, selectUploadFailure, selectUploadRecord,
  setUploadFailure, setUploadProgress, updateUploadRecord
} from './slice.js'

const MAX_CHUNK_BYTE_COUNT = 1_000_000
/** After a failure, chunks start at this size and double, so that a poor link makes progress. */
const MIN_CHUNK_BYTE_COUNT = 62_500

function isDestinationPending (state, record) {
  return selectMutations(state).some(mutation =>
    getDefinition(mutation).createsDestination && mutation.payload.albumId === record.albumId
  )
}

/** Until the server has the move, finishing the upload would publish the take in its old album. */
function isMovePending (state, id) {
  return selectMutations(state)
    .some(({ type, payload }) => type === 'moveTake' && payload.takeId === id)
}

function selectSendableIds (state) {
  if (!selectIsOnline(state)) return null
  const records = selectKeptRecords(state).filter(record =>
    !selectUploadFailure(state, record.id)?.isRefused &&
    !isDestinationPending(state, record) &&
    !isMovePending(state, record.id)
  )
  return records.length > 0 ? records.map(record => record.id) : null
}

function buildCreateRequest (record) {
  const { id, trackId, name, sourceType, recordedAt, timeZone, trimStartMs } = record
  const body = { id, trackId, name, sourceType, recordedAt, timeZone, trimStartMs }
  if (record.durationMs) body.durationMs = record.durationMs
  if (record.tempoBpm) body.tempoBpm = record.tempoBpm
  return { method: 'POST', path: '/takes', body }
}

/** The phone's time zone database can be newer than the server's. */
function * postTake (record) {
  try {
    return yield call(sendRequest, buildCreateRequest(record))
  } catch (error) {
    if (error.details?.field !== 'timeZone') throw error
    return yield call(sendRequest, buildCreateRequest({ ...record, timeZone: 'UTC' }))
  }
}

function * sendCreateRequest (record) {
  const { id, isCreateSent } = record
  yield put(updateUploadRecord({ id, changes: { isCreateSent: true } }))
  try {
    return yield call(postTake, record)
  } catch (error) {
    if (isRefusal(error)) yield put(updateUploadRecord({ id, changes: { isCreateSent } }))
    throw error
  }
}

/** The request is idempotent, so it also tells a resumed upload its offset. */
function * createServerTake (id) {
  const { revisions, ...take } = yield call(sendCreateRequest, yield select(selectUploadRecord, id))
  yield put(receiveTake({ take, revision: revisions[take.albumId] }))

  const { albumId, trackId, isCreated } = yield select(selectUploadRecord, id)
  const isMovedSinceRequest = !isCreated && trackId !== take.trackId
  yield put(updateUploadRecord({ id, changes: { isCreated: true } }))
  if (isMovedSinceRequest) yield put(moveTake({ albumId, trackId, takeId: id, take }))
  return take
}

/** Returns the number of bytes that the server has afterwards. */
function * sendChunk ({ id, filePath }, { byteOffset, chunkByteCount, totalByteCount }) {
  const fileSystem = yield call(getService, 'fileSystem')
  const bytes = yield call(fileSystem.readBytes, filePath, byteOffset, chunkByteCount)
  const range = `bytes ${byteOffset}-${byteOffset + bytes.length - 1}/${totalByteCount}`
  const headers = { 'Content-Range': range }
  const request = { method: 'PUT', path: `/takes/${id}/source`, headers }
  try {
    const { receivedBytes, revisions = {} } = yield call(sendBytes, request, bytes)
    yield put(receiveRevisions(revisions))
    return receivedBytes
  } catch (error) {
    if (error.code !== 'offset_mismatch') throw error
    return error.details.receivedBytes
  }
}

function * uploadTakeSource (id) {
  const fileSystem = yield call(getService, 'fileSystem')
  const record = yield select(selectUploadRecord, id)
  const { byteCount } = yield call(fileSystem.statFile, record.filePath)
  if (byteCount > MAX_TAKE_BYTE_COUNT) {
    const message = `byteCount ${byteCount} exceeds ${MAX_TAKE_BYTE_COUNT}`
    throw new ApiError({ code: 'take_too_large', message, status: 413 })
  }

  const take = yield call(createServerTake, id)
  const hasFailed = Boolean(yield select(selectUploadFailure, id))
  let chunkByteCount = hasFailed ? MIN_CHUNK_BYTE_COUNT : MAX_CHUNK_BYTE_COUNT
  let { receivedBytes } = take
  while (take.status === 'uploading' && receivedBytes < byteCount) {
    yield put(setUploadProgress({ id, progress: receivedBytes / byteCount }))
    const chunk = { byteOffset: receivedBytes, chunkByteCount, totalByteCount: byteCount }
    receivedBytes = yield call(sendChunk, record, chunk)
    chunkByteCount = Math.min(2 * chunkByteCount, MAX_CHUNK_BYTE_COUNT)
  }
  yield put(clearUploadFailure(id))
  yield put(updateUploadRecord({ id, changes: { stage: 'sent' } }))
}

function isUploadCancelled (state, id) {
  const record = selectUploadRecord(state, id)
  return !record || record.deletedAt !== null || isMovePending(state, id)
}

/** Returns false after a failure that calls for a backoff. */
function * attemptUpload (id) {
  try {
    yield race([call(waitForState, isUploadCancelled, id), call(uploadTakeSource, id)])
    return true
  } catch (error) {
    if (!(error instanceof ApiError)) console.error(`upload of take ${id} failed`, error)
    const isRefused = isRefusal(error)
    if (isRefused) yield put(requestSync())
    yield put(setUploadFailure({ id, errorCode: getErrorCode(error), isRefused }))
    return isRefused
  } finally {
    yield put(setUploadProgress({ id, progress: undefined }))
  }
}

export function * sendKeptTakes () {
  let failureCount = 0
  while (true) {
    let hasFailed = false
    for (const id of yield call(waitForState, selectSendableIds)) {
      const sendableIds = yield select(selectSendableIds)
      if (sendableIds?.includes(id) && !(yield call(attemptUpload, id))) hasFailed = true
    }
    failureCount = hasFailed ? failureCount + 1 : 0
    if (hasFailed) yield race([call(waitBeforeRetry, failureCount), takeAction(keepUpload.match)])
  }
}
